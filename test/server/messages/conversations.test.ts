import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@quadside/rules/common/durations';
import { beforeEach, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { addMembers, leaveForum } from '../../support/forums';
import {
  getConversation,
  openConversation,
  sendMessage,
  setUpConversation,
} from '../../support/messages';
import { listAllPages } from '../../support/pagination';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let sender, recipient, forum, conversation;
beforeEach(async () => {
  ({ sender, recipient, forum, conversation } = await setUpConversation(server));
});

async function addStudent() {
  const student = await createStudent(server, 'Noor Patel');
  await addMembers(sender, forum, student);
  return student;
}

async function listConversationIds(user) {
  return (await listAllPages(user, '/conversations?limit=2')).map(({ id }) => id);
}

test('a new conversation names the other member and the shared forums', () => {
  expect(conversation).toMatchObject({
    memberIds: [sender.id, recipient.id],
    otherMember: { id: recipient.id, name: recipient.name, avatarUrl: null },
    sharedForumNames: [forum.name],
    canSend: true,
    isBlocked: false,
    isOtherMemberDeleted: false,
    lastMessage: null,
    unreadCount: 0,
  });
});

test('two users who start a conversation concurrently get the same one', async () => {
  const student = await addStudent();
  const conversations = await Promise.all(
    [1, 2, 3].flatMap(() => [openConversation(sender, student), openConversation(student, sender)]),
  );
  expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
});

test('a user with no shared forum and an unknown id get the same refusal', async () => {
  const nonMember = await createStudent(server);
  for (const userId of [nonMember.id, randomUUID()]) {
    expect(await sender.post('/conversations', { userId })).toMatchObject({
      status: 403,
      body: { error: { code: 'noSharedForum' } },
    });
  }
});

test('a conversation with oneself is refused', async () => {
  expect(await sender.post('/conversations', { userId: sender.id.toUpperCase() })).toMatchObject({
    status: 400,
    body: { error: { code: 'conversationWithSelf' } },
  });
});

test('an empty conversation is listed only for the member who opened it', async () => {
  expect(await listConversationIds(sender)).toEqual([conversation.id]);
  expect(await listConversationIds(recipient)).toEqual([]);
});

test('a message moves its conversation to the top of the list', async () => {
  await openConversation(recipient, await addStudent());
  server.clock.freezeAt(new Date(Date.now() + 1_000));
  const message = await sendMessage(sender, conversation);
  const { body } = await recipient.get('/conversations');
  expect(body.items).toMatchObject([
    { id: conversation.id, lastMessage: message, lastMessageAt: message.createdAt },
    { lastMessage: null },
  ]);
});

test('a message in a later hour moves its conversation to the top for both members', async () => {
  const student = await addStudent();
  server.clock.freezeAt(new Date(Date.now() + HOUR_MS));
  const senderConversation = await openConversation(sender, student);
  const recipientConversation = await openConversation(recipient, student);
  server.clock.freezeAt(new Date(Date.now() + 2 * HOUR_MS));
  await sendMessage(sender, conversation);
  expect(await listConversationIds(sender)).toEqual([conversation.id, senderConversation.id]);
  expect(await listConversationIds(recipient)).toEqual([conversation.id, recipientConversation.id]);
});

test('paging lists each conversation once across hours', async () => {
  const ids = [conversation.id];
  while (ids.length < 5) {
    server.clock.freezeAt(new Date(Date.now() + (ids.length * HOUR_MS) / 3));
    ids.push((await openConversation(sender, await addStudent())).id);
  }
  expect(await listConversationIds(sender)).toEqual(ids.toReversed());
});

test('paging lists each conversation once when all share a millisecond', async () => {
  server.clock.freezeAt(new Date(conversation.lastMessageAt));
  const ids = [conversation.id];
  while (ids.length < 5) ids.push((await openConversation(sender, await addStudent())).id);
  expect(await listConversationIds(sender)).toEqual(ids.toSorted().toReversed());
});

test('a conversation stays readable after its members stop sharing a forum', async () => {
  const message = await sendMessage(sender, conversation);
  await leaveForum(recipient, forum);
  expect(await getConversation(recipient, conversation)).toMatchObject({
    canSend: false,
    sharedForumNames: [],
  });
  const { body } = await recipient.get(`/conversations/${conversation.id}/messages`);
  expect(body.items).toEqual([message]);
});

test.each([
  ['GET', '', undefined],
  ['GET', '/messages', undefined],
  ['GET', '/changes?after=0', undefined],
  ['POST', '/messages', { text: 'Hello' }],
  ['PUT', '/read', { sequence: 1 }],
])(
  '%s /conversations/:id%s is hidden from a third member of the forum',
  async (method, suffix, body) => {
    await sendMessage(sender, conversation);
    const student = await addStudent();
    const path = `/conversations/${conversation.id}${suffix}`;
    expect((await student.sendRequest(method, path, body)).status).toBe(404);
  },
);

test('a member who deletes their account is shown as "Deleted user" and cannot be messaged', async () => {
  await requireSuccess(recipient.delete('/me'));
  expect(await getConversation(sender, conversation)).toMatchObject({
    otherMember: { name: 'Deleted user' },
    canSend: false,
  });
  expect((await sender.get('/contacts')).body.items).toEqual([]);
});
