import { act, fireEvent, screen } from '@testing-library/react-native';
import * as bubbleModule from '../../../src/components/messages/Bubble';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { CHAT_PATH, CONVERSATION_ID, createFakeChat, type FakeChat } from './fakeChat';

// A module's exports are read-only, so jest.spyOn needs a copy of them.
jest.mock('../../../src/components/messages/Bubble', () => ({
  __esModule: true,
  ...jest.requireActual('../../../src/components/messages/Bubble'),
}));

function renderChat({ services }: FakeChat) {
  return renderApp({ services, user: STUDENT, path: CHAT_PATH });
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendMessage(text: string) {
  typeMessage(text);
  await pressControl('Send');
}

async function setOnline(chat: FakeChat, isOnline: boolean) {
  act(() => chat.setOnline(isOnline));
  await advanceTime();
}

async function attachFile({ services }: FakeChat) {
  let uploadCount = 0;
  services.server.setResponse('POST /attachments', () => ({
    body: { id: `upload-${++uploadCount}` },
  }));
  services.pickers.queueFiles([{ fileName: 'notes.pdf' }]);
  await pressControl('Attach');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Add file' }));
  await screen.findByText('notes.pdf');
  await advanceTime();
}

function createRefusal(status: number, code: string, message: string) {
  return { error: { kind: 'server', status, code, message } };
}

test('typed text survives a restart', async () => {
  const chat = createFakeChat();
  await renderChat(chat);
  typeMessage('Half a thou');
  await advanceTime();
  screen.unmount();

  await renderApp({ services: chat.services, path: CHAT_PATH });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thou');
});

test('two presses of Send before a render send one message', async () => {
  const chat = createFakeChat();
  await renderChat(chat);
  typeMessage('Once');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await advanceTime();

  expect(chat.messages).toMatchObject([{ text: 'Once' }]);
});

test('a message is shown once when its event arrives before its ack', async () => {
  const chat = createFakeChat();
  chat.respondToSend.mockImplementationOnce((input) => {
    chat.emitChange(chat.storeOwnMessage(input));
    return new Promise(() => {});
  });
  await renderChat(chat);

  await sendMessage('Library at five?');

  expect(screen.getAllByText('Library at five?')).toHaveLength(1);
});

test('a delivered message leaves the outbox although its send was reported as failed', async () => {
  const chat = createFakeChat();
  chat.respondToSend.mockImplementation((input) => {
    chat.emitChange(chat.storeOwnMessage(input));
    return { error: { kind: 'timeout' } };
  });
  const { storage } = await renderChat(chat);

  await sendMessage('Library at five?');

  expect(screen.queryByText(/Not sent/)).toBeNull();
  expect([...storage.entries.keys()].join()).not.toContain('outbox:');
});

test('a failed message says "Not sent" until a tap sends it', async () => {
  const chat = createFakeChat();
  chat.respondToSend.mockReturnValueOnce(createRefusal(500, 'internalError', 'Try again later'));
  await renderChat(chat);
  await sendMessage('See you there');
  expect(screen.getByText('Try again later')).toBeVisible();

  await pressControl('Not sent · Tap to retry');

  expect(chat.messages).toMatchObject([{ text: 'See you there' }]);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('a refusal for lack of a shared forum disables sending', async () => {
  const chat = createFakeChat();
  const reason = 'You no longer share a forum';
  chat.respondToSend.mockReturnValueOnce(createRefusal(403, 'noLongerShareForum', reason));
  await renderChat(chat);

  await sendMessage('Hello');
  typeMessage('Hello again');

  // One alert is under the message, and the other above the input.
  expect(screen.getAllByRole('alert', { name: reason })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a file that is attached offline is uploaded and sent after reconnecting', async () => {
  const chat = createFakeChat();
  const { socketClient, localFiles } = await renderChat(chat);
  await setOnline(chat, false);
  await attachFile(chat);
  await pressControl('Send');
  expect(screen.getByText('Waiting to send')).toBeVisible();

  await setOnline(chat, true);

  expect(socketClient.getSentEvents('message:send')).toMatchObject([
    { attachmentIds: ['upload-1'] },
  ]);
  expect(localFiles.storedFiles.size).toBe(0);
});

test('a file that the server no longer has is uploaded again', async () => {
  const chat = createFakeChat();
  chat.respondToSend.mockReturnValueOnce(createRefusal(400, 'attachmentUnavailable', 'Missing'));
  const { socketClient } = await renderChat(chat);
  await attachFile(chat);

  await pressControl('Send');

  expect(socketClient.getSentEvents('message:send')).toMatchObject([
    { attachmentIds: ['upload-1'] },
    { attachmentIds: ['upload-2'] },
  ]);
});

test('an open chat reports each new message as read', async () => {
  const chat = createFakeChat();
  const { socketClient } = await renderChat(chat);

  act(() => chat.emitChange(chat.storeMessage('First'), 1));
  await advanceTime();
  act(() => chat.emitChange(chat.storeMessage('Second'), 1));
  await advanceTime();

  expect(socketClient.getSentEvents('conversation:read')).toMatchObject([
    { sequence: 1 },
    { sequence: 2 },
  ]);
});

test('a chat offers "Latest" only once it is scrolled up', async () => {
  await renderChat(createFakeChat());
  await sendMessage('Hello');
  expect(screen.queryByRole('button', { name: 'Latest' })).toBeNull();

  const nativeEvent = {
    contentOffset: { y: 500 },
    contentSize: { width: 390, height: 2000 },
    layoutMeasurement: { width: 390, height: 600 },
  };
  fireEvent.scroll(screen.getByText('Hello'), { nativeEvent });

  expect(screen.getByRole('button', { name: 'Latest' })).toBeOnTheScreen();
});

test('the last own message says when it has been read', async () => {
  const { socketClient } = await renderChat(createFakeChat());
  await sendMessage('Hello');
  expect(screen.getByText(/· Sent$/)).toBeVisible();

  const readState = { conversationId: CONVERSATION_ID, lastReadSequence: 1, unreadCount: 0 };
  act(() => socketClient.emit('conversation:read', { ...readState, userId: LECTURER.id }));

  expect(await screen.findByText(/· Read$/)).toBeVisible();
});

test('a new message updates the list and the tab badge without a request', async () => {
  const chat = createFakeChat();
  const { server } = await renderApp({ services: chat.services, user: STUDENT, path: 'messages' });
  const requestCount = server.getRequests('GET /conversations').length;

  act(() => chat.emitChange(chat.storeMessage('Office hour moved'), 2));
  await advanceTime();

  expect(screen.getByText('Office hour moved')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();
  expect(server.getRequests('GET /conversations')).toHaveLength(requestCount);
});

test('typing renders no row, and a new message only its own and its neighbour', async () => {
  const bubbleSpy = jest.spyOn(bubbleModule, 'Bubble');
  const chat = createFakeChat();
  chat.storeMessages(10);
  await renderChat(chat);
  bubbleSpy.mockClear();

  typeMessage('Typing');
  act(() => chat.emitChange(chat.storeMessage('New'), 1));
  await advanceTime();

  expect(bubbleSpy.mock.calls.map(([{ text }]) => text)).toEqual(['New', 'Message 10']);
  bubbleSpy.mockRestore();
});
