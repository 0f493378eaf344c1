import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { uploadFile } from '../../support/files';
import { addMembers, leaveForum } from '../../support/forums';
import {
  deleteMessage,
  markConversationRead,
  sendMessage,
  sendMessages,
  setUpConversation,
} from '../../support/messages';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let sender, recipient, forum, conversation, senderSocket, recipientSocket;
beforeEach(async () => {
  ({ sender, recipient, forum, conversation } = await setUpConversation(server));
  senderSocket = await connectSocket(server, sender);
  recipientSocket = await connectSocket(server, recipient);
});

function sendOverSocket(fields = {}) {
  const defaults = { conversationId: conversation.id, clientId: randomUUID(), text: 'ok' };
  return senderSocket.send('message:send', { ...defaults, ...fields });
}

test('a send is acknowledged and delivered to both members, with its files', async () => {
  const file = await uploadFile(sender);
  const { message } = await sendOverSocket({ attachmentIds: [file.id] });
  expect(message).toMatchObject({ text: 'ok', attachments: [file] });
  const expectedDelivery = {
    ...message,
    sender: { id: sender.id, name: sender.name, avatarUrl: null },
    recipientUnreadCount: 1,
    recipientUnreadRevision: 1,
  };
  expect(await recipientSocket.collectEvents('message:new')).toEqual([expectedDelivery]);
  expect(await senderSocket.collectEvents('message:new')).toEqual([expectedDelivery]);
});

test('a message sent over HTTP and retried over the socket is delivered once', async () => {
  const clientId = randomUUID();
  const message = await sendMessage(sender, conversation, 'ok', { clientId });
  expect(await sendOverSocket({ clientId })).toEqual({ message });
  expect(await recipientSocket.collectEvents('message:new')).toMatchObject([message]);
});

test('sends that do not wait for an acknowledgement keep their order', async () => {
  const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
  await Promise.all(texts.map((text) => sendOverSocket({ text })));
  const deliveries = await recipientSocket.collectEvents('message:new');
  expect(deliveries.map(({ text }) => text)).toEqual(texts);
});

test('the acknowledgement says when the members no longer share a forum', async () => {
  await leaveForum(recipient, forum);
  expect(await sendOverSocket()).toMatchObject({
    error: { code: 'noLongerShareForum', message: 'You no longer share a forum' },
  });
  expect(await recipientSocket.collectEvents('message:new')).toEqual([]);
});

test('a send that is rolled back emits nothing', async () => {
  const { error } = await sendOverSocket({ attachmentIds: [randomUUID()] });
  expect(error.code).toBe('attachmentUnavailable');
  expect(await recipientSocket.collectEvents('message:new')).toEqual([]);
});

test.each([
  ['conversationId', 'general'],
  ['clientId', 7],
  ['text', ' '],
  ['attachmentIds', 'notes.pdf'],
])('the acknowledgement names an invalid %s', async (fieldName, value) => {
  const { error } = await sendOverSocket({ [fieldName]: value });
  expect(Object.keys(error.fields)).toEqual([fieldName]);
});

test('a repeated deletion is announced once, with the recipient’s unread count', async () => {
  const [message] = await sendMessages(sender, conversation, 2);
  const tombstone = await deleteMessage(sender, message);
  await deleteMessage(sender, message);
  expect(await recipientSocket.collectEvents('message:deleted')).toEqual([
    { ...tombstone, recipientUnreadCount: 1, recipientUnreadRevision: 3 },
  ]);
});

test('reading is acknowledged and announced to both members', async () => {
  await sendMessages(sender, conversation, 2);
  const input = { conversationId: conversation.id, sequence: 1 };
  const { readState } = await recipientSocket.send('conversation:read', input);
  expect(readState).toMatchObject({ userId: recipient.id, lastReadSequence: 1, unreadCount: 1 });
  expect(await senderSocket.collectEvents('conversation:read')).toEqual([readState]);
  expect(await recipientSocket.collectEvents('conversation:read')).toEqual([readState]);
});

test('a read position that does not advance is not announced', async () => {
  await markConversationRead(recipient, conversation);
  expect(await senderSocket.collectEvents('conversation:read')).toEqual([]);
});

test('a third member of the forum receives nothing of the conversation', async () => {
  const student = await createStudent(server);
  await addMembers(sender, forum, student);
  const studentSocket = await connectSocket(server, student);
  const message = await sendMessage(sender, conversation);
  await markConversationRead(recipient, conversation);
  await deleteMessage(sender, message);
  expect(JSON.stringify(await studentSocket.collectEvents())).not.toContain(conversation.id);
});

test('sends and reads take their unread revisions from one series', async () => {
  await sendMessage(sender, conversation, 'First');
  await markConversationRead(recipient, conversation);
  await sendMessage(sender, conversation, 'Second');
  expect(await recipientSocket.collectEvents('message:new')).toMatchObject([
    { recipientUnreadRevision: 1 },
    { recipientUnreadRevision: 3 },
  ]);
  expect(await recipientSocket.collectEvents('conversation:read')).toMatchObject([
    { unreadRevision: 2 },
  ]);
});
