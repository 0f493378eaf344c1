import { selectUnreadMessageCount } from '../../../src/store/api/conversationsApi';
import { LECTURER, STUDENT } from '../support/users';
import { CONVERSATION_ID, createFakeChat, launchClient, runPendingWork } from './fakeChat';

async function connectClient() {
  const chat = createFakeChat();
  const { store } = await launchClient(chat, STUDENT);
  const { socketClient } = chat.services;
  return {
    emitMessage: (recipientUnreadRevision: number) =>
      socketClient.emit('message:new', {
        ...chat.storeMessage('Hello'),
        sender: LECTURER,
        recipientUnreadCount: 1,
        recipientUnreadRevision,
      }),
    emitRead: (unreadRevision: number) =>
      socketClient.emit('conversation:read', {
        conversationId: CONVERSATION_ID,
        userId: STUDENT.id,
        lastReadSequence: 1,
        unreadCount: 0,
        unreadRevision,
      }),
    getUnreadCount: () => selectUnreadMessageCount(store.getState()),
  };
}

test('a message whose event arrives after it was read is not counted as unread', async () => {
  const client = await connectClient();
  client.emitRead(2);
  client.emitMessage(1);
  await runPendingWork();
  expect(client.getUnreadCount()).toBe(0);
});

test('a read event that arrives after a newer message leaves that message unread', async () => {
  const client = await connectClient();
  client.emitMessage(1);
  client.emitMessage(3);
  client.emitRead(2);
  await runPendingWork();
  expect(client.getUnreadCount()).toBe(1);
});
