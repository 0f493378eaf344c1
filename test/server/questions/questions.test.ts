import { beforeEach, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { createClass } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createComment, createPost } from '../../support/posts';
import { createQuestion, createReply, markReply, markSameQuestion } from '../../support/questions';
import { connectSocket } from '../../support/sockets';
import { findCounterMismatches } from '../races/counters';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, classmate, forum, feedPath } = await setUpClass(server);

let question, reply;
beforeEach(async () => {
  question = await createQuestion(student, forum);
  reply = await createReply(classmate, question);
});

async function isListedAsUnanswered() {
  const posts = await listAllPages(classmate, `${feedPath}?filter=unanswered`);
  return posts.some(({ id }) => id === question.id);
}

async function listReplies() {
  const replies = [];
  let query = '';
  do {
    const { body } = await student.get(`/posts/${question.id}/comments?limit=1${query}`);
    replies.push(...body.items);
    query = body.nextCursor && `&cursor=${body.nextCursor}`;
  } while (query);
  return replies;
}

test('an empty question is refused', async () => {
  const { body } = await student.post(feedPath, { kind: 'question', body: ' ' });
  expect(body.error.fields).toHaveProperty('body');
});

test('"Same question" counts each member once, and can be taken back', async () => {
  await markSameQuestion(classmate, question);
  expect((await markSameQuestion(classmate, question)).question).toMatchObject({
    sameQuestionCount: 1,
    hasSameQuestion: true,
  });
  expect((await markSameQuestion(classmate, question, false)).question).toMatchObject({
    sameQuestionCount: 0,
    hasSameQuestion: false,
  });
});

test('other members see the count of helpful marks, but not as their own', async () => {
  await markReply(lecturer, reply, 'helpful');
  expect(await listReplies()).toMatchObject([{ reply: { helpfulCount: 1, isHelpful: false } }]);
});

test('a comment on another kind of post cannot be endorsed', async () => {
  const comment = await createComment(student, await createPost(student, forum));
  const { body } = await lecturer.put(`/comments/${comment.id}/endorsed`, { marked: true });
  expect(body.error.code).toBe('notQuestion');
});

test('endorsed and accepted replies are listed first, across pages', async () => {
  const acceptedReply = await markReply(
    student,
    await createReply(classmate, question),
    'accepted',
  );
  const endorsedReply = await markReply(
    lecturer,
    await createReply(classmate, question),
    'endorsed',
  );
  expect((await listReplies()).map(({ id }) => id)).toEqual([
    endorsedReply.id,
    acceptedReply.id,
    reply.id,
  ]);
});

test('concurrent acceptances leave one accepted reply', async () => {
  const replies = [reply, await createReply(lecturer, question)];
  await Promise.all(replies.map((candidate) => markReply(student, candidate, 'accepted')));
  expect((await listReplies()).filter((comment) => comment.reply.accepted)).toHaveLength(1);
});

test('a question is unanswered until a reply is approved', async () => {
  expect(await isListedAsUnanswered()).toBe(true);
  await markReply(lecturer, reply, 'endorsed');
  expect(await isListedAsUnanswered()).toBe(false);
});

test('deleting the accepted reply makes the question unanswered again', async () => {
  await markReply(student, reply, 'accepted');
  await classmate.delete(`/comments/${reply.id}`);
  expect(await isListedAsUnanswered()).toBe(true);
});

test('a removed question is not listed as unanswered', async () => {
  await student.delete(`/posts/${question.id}`);
  expect(await isListedAsUnanswered()).toBe(false);
});

test('members are told of an endorsement without the teacher’s own mark', async () => {
  await markReply(lecturer, reply, 'helpful');
  const client = await connectSocket(server, student);
  await markReply(lecturer, reply, 'endorsed');
  expect(await client.collectEvents('comment:updated')).toMatchObject([
    { comment: { reply: { endorsed: true, isHelpful: false } } },
  ]);
  client.close();
});

test('counts stay exact when marks race with a deletion', async () => {
  const requests = [true, false, true, false, true].flatMap((marked) => [
    lecturer.put(`/comments/${reply.id}/helpful`, { marked }),
    classmate.put(`/posts/${question.id}/same-question`, { marked }),
  ]);
  const responses = await Promise.all([...requests, classmate.delete(`/comments/${reply.id}`)]);
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findCounterMismatches(server)).toEqual([]);
});

test.each([
  ['Can DIJKSTRA handle negative edges?', 'Why does Dijkstra fail with negative weights?'],
  ['why does the amortise', 'What is amortised cost?'],
  ['最短路径怎么求', '什么是最短路径？'],
])('"%s" resembles only the question "%s"', async (text, expectedPreview) => {
  const otherForum = await createClass(lecturer);
  await createPost(lecturer, otherForum, { body: expectedPreview });
  await createQuestion(lecturer, otherForum, { body: 'Why does the lab close early?' });
  await createQuestion(lecturer, otherForum, { body: expectedPreview });
  const { body } = await lecturer.get(
    `/forums/${otherForum.id}/similar-questions?q=${encodeURIComponent(text)}`,
  );
  expect(body.items).toMatchObject([{ preview: expectedPreview }]);
});

test('text without words resembles nothing', async () => {
  const { body } = await student.get(`/forums/${forum.id}/similar-questions?q=%3F%27%26`);
  expect(body.items).toEqual([]);
});
