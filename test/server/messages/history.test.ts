import { beforeEach, expect, test } from 'vitest';
import { eraseSentMessages } from '../../../server/src/actions/messages/deleteMessages';
import { listStoredFiles, uploadFile } from '../../support/files';
import {
  deleteMessage,
  getConversation,
  sendMessage,
  sendMessages,
  setUpConversation,
} from '../../support/messages';
import { listAllPages } from '../../support/pagination';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let sender, recipient, conversation, conversationPath;
beforeEach(async () => {
  ({ sender, recipient, conversation } = await setUpConversation(server));
  conversationPath = `/conversations/${conversation.id}`;
});

function listChanges(after: number) {
  return listAllPages(recipient, `${conversationPath}/changes?after=${after}&limit=2`);
}

test('history pages through every message, newest first', async () => {
  const messages = await sendMessages(sender, conversation, 7);
  expect(await listAllPages(recipient, `${conversationPath}/messages?limit=3`)).toEqual(
    messages.toReversed(),
  );
});

test('history can start below a sequence number', async () => {
  const messages = await sendMessages(sender, conversation, 5);
  expect(await listAllPages(recipient, `${conversationPath}/messages?before=4&limit=2`)).toEqual(
    messages.slice(0, 3).toReversed(),
  );
});

test('catch-up lists new messages and deletions in the order they happened', async () => {
  const [oldMessage, lastSeenMessage] = await sendMessages(sender, conversation, 2);
  const expectedChanges = [
    ...(await sendMessages(sender, conversation, 3)),
    await deleteMessage(sender, oldMessage),
    ...(await sendMessages(sender, conversation, 3)),
  ];
  expect(await listChanges(lastSeenMessage.changeNumber)).toEqual(expectedChanges);
});

test.each(['', 'after=-1', 'after=1.5', 'after=99999999999', 'after=1&after=2'])(
  'catch-up refuses the query "%s"',
  async (query) => {
    expect(await recipient.get(`${conversationPath}/changes?${query}`)).toMatchObject({
      status: 400,
      body: { error: { fields: { after: expect.any(String) } } },
    });
  },
);

test('a deleted message is served only as a tombstone', async () => {
  const message = await sendMessage(sender, conversation);
  const tombstone = { ...message, text: '', deleted: true, changeNumber: 2 };
  expect(await deleteMessage(sender, message)).toEqual(tombstone);
  expect((await recipient.get(`${conversationPath}/messages`)).body.items).toEqual([tombstone]);
  expect(await listChanges(0)).toEqual([tombstone]);
  expect((await getConversation(recipient, conversation)).lastMessage).toEqual(tombstone);
});

test('deleting a message deletes its stored files', async () => {
  const { id } = await uploadFile(sender);
  await deleteMessage(sender, await sendMessage(sender, conversation, '', { attachmentIds: [id] }));
  expect((await recipient.get(`/attachments/${id}`)).status).toBe(404);
  await server.waitForJobs();
  expect(await listStoredFiles(server)).not.toContain(id);
});

test('only the sender can delete a message', async () => {
  const { id } = await sendMessage(sender, conversation);
  const nonMember = await createStudent(server);
  expect((await recipient.delete(`/messages/${id}`)).status).toBe(403);
  expect((await nonMember.delete(`/messages/${id}`)).status).toBe(404);
});

test('concurrent deletions of one message count as one change', async () => {
  const [message] = await sendMessages(sender, conversation, 2);
  await Promise.all([1, 2, 3].map(() => deleteMessage(sender, message)));
  expect(await getConversation(recipient, conversation)).toMatchObject({
    lastChangeNumber: 3,
    unreadCount: 1,
  });
});

test('erasure deletes one member’s messages as changes that the other can catch up on', async () => {
  const [firstMessage, secondMessage] = await sendMessages(sender, conversation, 2);
  const reply = await sendMessage(recipient, conversation);
  await eraseSentMessages(server.createContext(), sender.id);
  expect(await listChanges(0)).toMatchObject([
    reply,
    { id: firstMessage.id, text: '', deleted: true, changeNumber: 4 },
    { id: secondMessage.id, text: '', deleted: true, changeNumber: 5 },
  ]);
});
