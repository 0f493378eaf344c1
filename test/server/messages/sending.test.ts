import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { uploadFile } from '../../support/files';
import { addMembers, createForum, leaveForum } from '../../support/forums';
import {
  deleteMessage,
  getConversation,
  sendMessage,
  setUpConversation,
} from '../../support/messages';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let sender, recipient, forum, conversation, messagesPath;
beforeEach(async () => {
  ({ sender, recipient, forum, conversation } = await setUpConversation(server));
  messagesPath = `/conversations/${conversation.id}/messages`;
});

test('a new message is returned with its client id and trimmed text', async () => {
  const clientId = randomUUID();
  expect(await sender.post(messagesPath, { text: ' It’s $1 <b>\n', clientId })).toMatchObject({
    status: 201,
    body: { senderId: sender.id, clientId, text: 'It’s $1 <b>', sequence: 1, deleted: false },
  });
});

test.each([
  ['5,000 emoji', '😀'.repeat(5_000), 201],
  ['5,001 characters', 'a'.repeat(5_001), 400],
  ['blank text', ' \n', 400],
  ['no text', undefined, 400],
  ['a number', 7, 400],
  ['a NUL character', 'a\0', 400],
])('a message of %s is checked against the limits', async (_description, text, expectedStatus) => {
  expect((await sender.post(messagesPath, { text })).status).toBe(expectedStatus);
});

test('concurrent sends from both members take consecutive sequence numbers', async () => {
  const expectedSequences = Array.from({ length: 40 }, (_, index) => index + 1);
  const messages = await Promise.all(
    expectedSequences.map((sequence) =>
      sendMessage(sequence % 2 ? sender : recipient, conversation),
    ),
  );
  expect(new Set(messages.map(({ sequence }) => sequence))).toEqual(new Set(expectedSequences));
});

test('a message is never dated before its predecessor', async () => {
  const firstMessage = await sendMessage(sender, conversation);
  server.clock.freezeAt(new Date(Date.parse(firstMessage.createdAt) - 1_000));
  expect((await sendMessage(recipient, conversation)).createdAt).toBe(firstMessage.createdAt);
});

test.each([0, 1])(
  'concurrent sends with one clientId and %i files make one message',
  async (fileCount) => {
    const attachmentIds = fileCount ? [(await uploadFile(sender)).id] : [];
    const fields = { clientId: randomUUID(), attachmentIds };
    const messages = await Promise.all(
      [1, 2, 3, 4].map(() => sendMessage(sender, conversation, 'ok', fields)),
    );
    expect(messages).toEqual(Array(4).fill(messages[0]));
    expect(await getConversation(recipient, conversation)).toMatchObject({
      lastChangeNumber: 1,
      unreadCount: 1,
    });
  },
);

test('each member has their own namespace of client ids', async () => {
  const fields = { clientId: randomUUID() };
  await sendMessage(sender, conversation, 'First', fields);
  expect((await sendMessage(recipient, conversation, 'Second', fields)).text).toBe('Second');
});

test('a retry does not restore a deleted message', async () => {
  const fields = { clientId: randomUUID() };
  const message = await sendMessage(sender, conversation, 'ok', fields);
  const tombstone = await deleteMessage(sender, message);
  expect(await sendMessage(sender, conversation, 'ok', fields)).toEqual(tombstone);
});

test('both members are refused once they share no forum', async () => {
  await leaveForum(recipient, forum);
  for (const member of [sender, recipient]) {
    expect(await member.post(messagesPath, { text: 'Hello' })).toMatchObject({
      status: 403,
      body: { error: { message: 'You no longer share a forum' } },
    });
  }
});

test('a retry of a stored message succeeds after the members stop sharing a forum', async () => {
  const fields = { clientId: randomUUID() };
  const message = await sendMessage(sender, conversation, 'ok', fields);
  await leaveForum(recipient, forum);
  expect(await sendMessage(sender, conversation, 'ok', fields)).toEqual(message);
});

test('sending resumes when the members share another forum', async () => {
  await leaveForum(recipient, forum);
  await addMembers(recipient, await createForum(recipient), sender);
  expect((await sender.post(messagesPath, { text: 'Hello again' })).status).toBe(201);
});

test('a message may consist of files alone, which keep their order', async () => {
  const files = [await uploadFile(sender), await uploadFile(sender)].toReversed();
  await sendMessage(sender, conversation, '', { attachmentIds: files.map(({ id }) => id) });
  const { body } = await recipient.get(messagesPath);
  expect(body.items).toMatchObject([{ text: '', attachments: files }]);
});

test('only the members of the conversation can download its files', async () => {
  const student = await createStudent(server);
  await addMembers(sender, forum, student);
  const { id } = await uploadFile(sender);
  await sendMessage(sender, conversation, '', { attachmentIds: [id] });
  expect((await recipient.get(`/attachments/${id}`)).status).toBe(200);
  expect((await student.get(`/attachments/${id}`)).status).toBe(404);
});

test('one unavailable file refuses the whole message', async () => {
  const attachmentIds = [(await uploadFile(sender)).id, (await uploadFile(recipient)).id];
  const { body } = await sender.post(messagesPath, { text: 'Notes', attachmentIds });
  expect(body.error.code).toBe('attachmentUnavailable');
  expect(await getConversation(recipient, conversation)).toMatchObject({
    lastMessage: null,
    lastChangeNumber: 0,
    unreadCount: 0,
  });
});
