import { beforeEach, expect, test } from 'vitest';
import {
  deleteMessage,
  getConversation,
  markConversationRead,
  sendMessage,
  sendMessages,
  setUpConversation,
} from '../../support/messages';
import { listAllPages } from '../../support/pagination';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let sender, recipient, conversation, messages;
beforeEach(async () => {
  ({ sender, recipient, conversation } = await setUpConversation(server));
  messages = await sendMessages(sender, conversation, 3);
});

async function getUnreadCount(member = recipient) {
  return (await getConversation(member, conversation)).unreadCount;
}

test('only the other member’s messages count as unread', async () => {
  await sendMessage(recipient, conversation);
  expect(await getUnreadCount(recipient)).toBe(3);
  expect(await getUnreadCount(sender)).toBe(1);
});

test('the unread summary lists only conversations with unread messages', async () => {
  const { body } = await recipient.get('/conversations/unread');
  expect(body).toEqual({ unreadCounts: { [conversation.id]: 3 } });
  expect((await sender.get('/conversations/unread')).body).toEqual({ unreadCounts: {} });
});

test('reading up to a message leaves the other member’s later live messages unread', async () => {
  await sendMessage(recipient, conversation);
  await deleteMessage(sender, messages[2]);
  expect(await markConversationRead(recipient, conversation, 1)).toEqual({
    conversationId: conversation.id,
    userId: recipient.id,
    lastReadSequence: 1,
    unreadCount: 1,
    unreadRevision: 5,
  });
});

test('the sender sees how far the recipient has read', async () => {
  await markConversationRead(recipient, conversation);
  expect(await getConversation(sender, conversation)).toMatchObject({
    lastReadSequence: 0,
    otherLastReadSequence: 3,
  });
});

test('the read position never moves back', async () => {
  const readState = await markConversationRead(recipient, conversation, 2);
  expect(await markConversationRead(recipient, conversation, 1)).toEqual(readState);
});

test('a read position past the end does not cover later messages', async () => {
  await markConversationRead(recipient, conversation, 1_000);
  await sendMessage(sender, conversation);
  expect(await getConversation(recipient, conversation)).toMatchObject({
    lastReadSequence: 3,
    unreadCount: 1,
  });
});

test.each([
  ['a read', 0, 2],
  ['an unread', 1, 1],
])('deleting %s message leaves the unread count exact', async (_state, index, expectedCount) => {
  await markConversationRead(recipient, conversation, 1);
  await deleteMessage(sender, messages[index]);
  expect(await getUnreadCount()).toBe(expectedCount);
});

test('the unread count matches the messages after concurrent sends, deletions and reads', async () => {
  messages.push(...(await sendMessages(sender, conversation, 12)));
  await Promise.all(
    messages.flatMap((message) => [
      sendMessage(sender, conversation),
      sendMessage(recipient, conversation),
      deleteMessage(sender, message),
      markConversationRead(recipient, conversation, message.sequence * 2),
    ]),
  );
  const { lastReadSequence, unreadCount } = await getConversation(recipient, conversation);
  const history = await listAllPages(
    recipient,
    `/conversations/${conversation.id}/messages?limit=100`,
  );
  const unreadMessages = history.filter(
    ({ senderId, sequence, deleted }) =>
      senderId === sender.id && sequence > lastReadSequence && !deleted,
  );
  expect(unreadCount).toBe(unreadMessages.length);
});
