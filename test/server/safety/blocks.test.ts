import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { addMembers } from '../../support/forums';
import {
  getConversation,
  openConversation,
  sendMessage,
  setUpConversation,
} from '../../support/messages';
import { blockUser } from '../../support/safety';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function setUpBlock() {
  const chat = await setUpConversation(server);
  await blockUser(chat.recipient, chat.sender);
  return { ...chat, messagesPath: `/conversations/${chat.conversation.id}/messages` };
}

test('a blocked person’s message is refused and not stored', async () => {
  const { sender, recipient, conversation, messagesPath } = await setUpBlock();
  expect(await sender.post(messagesPath, { text: 'Hello?' })).toMatchObject({
    status: 403,
    body: { error: { code: 'messagesNotAccepted' } },
  });
  expect(await getConversation(recipient, conversation)).toMatchObject({
    isBlocked: true,
    lastMessage: null,
    unreadCount: 0,
  });
});

test('a block holds on a socket that was already open', async () => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  const socket = await connectSocket(server, sender);
  await blockUser(recipient, sender);
  const ack = await socket.send('message:send', { conversationId: conversation.id, text: 'Hi' });
  expect(ack.error.code).toBe('messagesNotAccepted');
});

test('the blocker must unblock before sending', async () => {
  const { recipient, messagesPath } = await setUpBlock();
  const { body } = await recipient.post(messagesPath, { text: 'And another thing' });
  expect(body.error.code).toBe('recipientBlocked');
});

test('unblocking lets messages through again', async () => {
  const { sender, recipient, messagesPath } = await setUpBlock();
  await requireSuccess(recipient.delete(`/blocks/${sender.id}`));
  expect((await sender.post(messagesPath, { text: 'Hello' })).status).toBe(201);
});

test('a blocked person cannot lift the block', async () => {
  const { sender, recipient, messagesPath } = await setUpBlock();
  await sender.delete(`/blocks/${recipient.id}`);
  expect((await sender.post(messagesPath, { text: 'Hello' })).status).toBe(403);
});

test('a block applies to a conversation that starts later', async () => {
  const { sender, forum } = await setUpConversation(server);
  const blocker = await createStudent(server);
  await addMembers(sender, forum, blocker);
  await blockUser(blocker, sender);
  const { id } = await openConversation(sender, blocker);
  expect((await sender.post(`/conversations/${id}/messages`, { text: 'Hi' })).status).toBe(403);
  expect((await blocker.get('/conversations')).body.items).toEqual([]);
});

test('a retry of a message stored before the block still succeeds', async () => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  const fields = { clientId: randomUUID() };
  const message = await sendMessage(sender, conversation, 'Hello', fields);
  await blockUser(recipient, sender);
  expect(await sendMessage(sender, conversation, 'Hello', fields)).toEqual(message);
});

test('only the blocker’s devices hear of a block', async () => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  const senderSocket = await connectSocket(server, sender);
  const recipientSocket = await connectSocket(server, recipient);
  await blockUser(recipient, sender);
  expect(await recipientSocket.waitForEvent('block:changed')).toEqual({
    userId: sender.id,
    conversationId: conversation.id,
    isBlocked: true,
  });
  expect(await senderSocket.collectEvents('block:changed')).toEqual([]);
  expect(await getConversation(sender, conversation)).toEqual(conversation);
});

test('a person blocked twice is listed once, for the blocker only', async () => {
  const { sender, recipient } = await setUpBlock();
  await blockUser(recipient, sender);
  expect((await recipient.get('/blocks')).body.items).toMatchObject([{ name: sender.name }]);
  expect((await sender.get('/blocks')).body.items).toEqual([]);
});

test('blocking oneself is refused', async () => {
  const user = await createStudent(server);
  expect((await user.put(`/blocks/${user.id}`)).body.error.code).toBe('blockingSelf');
});
