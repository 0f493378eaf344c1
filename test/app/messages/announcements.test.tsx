import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { CHAT_PATH, createFakeChat, type FakeChat } from './fakeChat';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

async function openChatWithHistory() {
  const chat = createFakeChat();
  chat.storeMessages(3);
  announceSpy.mockClear();
  await renderApp({ services: chat.services, user: STUDENT, path: CHAT_PATH });
  return chat;
}

async function receiveMessage(chat: FakeChat, text: string, senderId = LECTURER.id) {
  act(() => chat.emitChange(chat.storeMessage(text, { senderId })));
  await advanceTime();
}

test('each incoming message is announced with its sender, even if its text repeats', async () => {
  const chat = await openChatWithHistory();

  await receiveMessage(chat, 'Yes');
  await receiveMessage(chat, 'Yes');

  expect(announceSpy.mock.calls).toEqual([[`${LECTURER.name}: Yes`], [`${LECTURER.name}: Yes`]]);
});

test('the history is not announced', async () => {
  await openChatWithHistory();

  expect(announceSpy).not.toHaveBeenCalled();
});

test('the viewer’s own message is not announced', async () => {
  const chat = await openChatWithHistory();

  await receiveMessage(chat, 'Yes', STUDENT.id);

  expect(announceSpy).not.toHaveBeenCalled();
});
