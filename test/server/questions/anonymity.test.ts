import { formatMention } from '@quadside/rules/mentions/format';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { addCoLecturer, addMembers, createClass, leaveForum } from '../../support/forums';
import { deleteAccount, setAvatar } from '../../support/profile';
import { createQuestion, createReply, markReply, markSameQuestion } from '../../support/questions';
import { sendReport } from '../../support/safety';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const MASKED_AUTHOR = {
  id: null,
  name: 'Anonymous',
  avatarUrl: null,
  teaches: false,
  anonymous: true,
};
const NAMED_TEXT = 'Bellman-Ford is in chapter 24.';

const server = await setUpTestServer();
const founder = await createLecturer(server, 'Farah Idris');
const teacher = await createLecturer(server, 'Mara Okafor');
const owner = await createLecturer(server, 'Omar Haddad');
const classmate = await createStudent(server, 'Amira Benali');
const asker = await createStudent(server, 'Jun Lindqvist');
const avatar = await setAvatar(asker);
const forum = await createClass(founder);
await addMembers(founder, forum, owner, classmate, asker);
await addCoLecturer(founder, forum, teacher);
await leaveForum(founder, forum);
await server.waitForJobs();

const observers = [classmate, owner];
const sockets = await Promise.all(observers.map((observer) => connectSocket(server, observer)));
const identityPattern = new RegExp([asker.id, asker.email, avatar.id, 'Lindqvist'].join('|'), 'i');

async function uploadSignedPhoto() {
  const photo = await createSamplePhoto({ width: 16, height: 16 });
  const content = await sharp(photo.content)
    .withExif({ IFD0: { Artist: 'Lindqvist' } })
    .toBuffer();
  return uploadFile(asker, { ...photo, content, fileName: 'lindqvist-graph.jpg' });
}

const mentions = observers
  .map(({ id, user }) => formatMention({ userId: id, name: user.name }))
  .join(' ');
const photo = await uploadSignedPhoto();
const question = await createQuestion(asker, forum, {
  anonymous: true,
  body: `Does Dijkstra work here? ${mentions}`,
  attachmentIds: [photo.id],
});
const followUp = await createReply(asker, question, { body: `Dijkstra, anyone? ${mentions}` });
await markSameQuestion(classmate, question);
await markReply(asker, await createReply(classmate, question), 'accepted');
await markReply(teacher, followUp, 'endorsed');
await requireSuccess(asker.patch(`/posts/${question.id}`, { body: `${question.body}!` }));
await requireSuccess(asker.patch(`/comments/${followUp.id}`, { body: `${followUp.body}!` }));
await requireSuccess(teacher.put(`/posts/${question.id}/pin`));
await sendReport(classmate, 'post', question);
await sendReport(classmate, 'comment', followUp);

/** Returns each item that `observer` has received, as text, by channel. */
async function collectReceivedItems(observer: TestUser, observerIndex: number) {
  const readItems = async (path: string) => (await requireSuccess(observer.get(path))).items;
  const file = await observer.get(`/attachments/${photo.id}`);
  const channels = {
    feed: await readItems(`/forums/${forum.id}/posts`),
    replies: await readItems(`/posts/${question.id}/comments`),
    search: [...(await readItems('/search?q=dijkstra')), ...(await readItems('/search?q=bellman'))],
    similarQuestions: await readItems(`/forums/${forum.id}/similar-questions?q=dijkstra`),
    activity: await readItems('/activity'),
    notifications: await readItems(`/notifications?after=${forum.createdAt}`),
    ...(observer === owner && { reports: await readItems(`/forums/${forum.id}/reports`) }),
    socket: await sockets[observerIndex].collectEvents(),
    // A digest holds one paragraph for each item.
    mail: server.mailbox.mails
      .filter(({ recipients }) => recipients.includes(observer.email))
      .flatMap(({ headerLines, text }) => [...headerLines, ...text.split('\n\n')]),
  };
  return {
    file: `${file.headers.get('Content-Disposition')} ${file.body.toString('latin1')}`,
    channels: Object.entries(channels).map(([name, items]) => ({
      name,
      items: items.map((item) => JSON.stringify(item)),
    })),
    authors: [channels.feed[0].author, channels.replies[0].author],
    replies: channels.replies,
    nameSearchResults: await readItems('/search?q=lindqvist'),
  };
}

async function observeClass() {
  await server.waitForJobs();
  for (const { id } of observers) await server.runJob('mailDigest', { userId: id });
  await server.waitForJobs();
  return Promise.all(observers.map(collectReceivedItems));
}

const afterAsking = await observeClass();
await createReply(asker, question, { body: NAMED_TEXT, anonymous: false });
await createReply(classmate, question, { body: NAMED_TEXT });
const afterNamedReply = await observeClass();
await deleteAccount(server, asker);
const afterDeletion = await observeClass();
for (const socket of sockets) socket.close();

function findItems({ channels }: (typeof afterAsking)[0], pattern: RegExp) {
  return channels.flatMap(({ items }) => items).filter((item) => pattern.test(item));
}

describe.each([
  ['a classmate', 0],
  ['an owner who does not teach', 1],
])('%s', (_role, observerIndex) => {
  test('receives the anonymous content on every channel', () => {
    const silentChannels = afterAsking[observerIndex].channels.filter(
      ({ items }) => !items.some((item) => item.includes('Dijkstra')),
    );
    expect(silentChannels).toEqual([]);
  });

  test('receives nothing that identifies the asker', () => {
    expect(findItems(afterAsking[observerIndex], identityPattern)).toEqual([]);
  });

  test('downloads the picture without the asker’s name', () => {
    expect(afterAsking[observerIndex].file).toContain('file-1.jpg');
    expect(afterAsking[observerIndex].file).not.toMatch(identityPattern);
  });

  test('finds nothing by searching for the asker’s name', () => {
    expect(afterAsking[observerIndex].nameSearchResults).toEqual([]);
  });

  test('sees the asker’s identity only on the reply written under their name', () => {
    const items = findItems(afterNamedReply[observerIndex], identityPattern);
    expect(items).not.toEqual([]);
    expect(items.filter((item) => !item.includes('is in chapter 24'))).toEqual([]);
  });

  test('cannot tell the asker’s named reply from another member’s', () => {
    const [askerReply, otherReply] = afterNamedReply[observerIndex].replies.slice(-2);
    const { id, sequence, createdAt } = askerReply;
    const author = {
      ...otherReply.author,
      id: asker.id,
      name: asker.user.name,
      avatarUrl: avatar.avatarUrl,
    };
    expect(askerReply).toEqual({ ...otherReply, id, sequence, createdAt, author });
  });

  test('sees the same masked author throughout', () => {
    const stages = [afterAsking, afterNamedReply, afterDeletion];
    expect(stages.flatMap((stage) => stage[observerIndex].authors)).toEqual(
      Array(6).fill(MASKED_AUTHOR),
    );
  });

  test('sees "Deleted user" only on the named reply once the asker’s account is gone', () => {
    const items = findItems(afterDeletion[observerIndex], /Deleted user/);
    expect(items).not.toEqual([]);
    expect(items.filter((item) => !item.includes('is in chapter 24'))).toEqual([]);
  });
});
