import { randomUUID } from 'node:crypto';
import { formatMention } from '@quadside/rules/mentions/format';
import { expect, onTestFinished, test } from 'vitest';
import { listActivity } from '../../support/activity';
import { setUpClass } from '../../support/classes';
import { createComment, createPost } from '../../support/posts';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { lecturer, student, classmate, forum } = await setUpClass(server);
const mention = formatMention({ userId: classmate.id, name: 'Classmate' });

async function refuseActivityJobs() {
  const alterJobsSql = 'ALTER TABLE graphile_worker._private_jobs';
  await server.waitForJobs();
  await server.selectRows(`${alterJobsSql} ADD CONSTRAINT refusal CHECK (payload->'kind' IS NULL)`);
  onTestFinished(() => server.selectRows(`${alterJobsSql} DROP CONSTRAINT refusal`));
}

async function listCommentBodies(post) {
  const { body } = await student.get(`/posts/${post.id}/comments`);
  return body.items.map((comment) => comment.body);
}

async function listActivityKinds(user, comment) {
  const items = await listActivity(server, user);
  return items.filter(({ commentId }) => commentId === comment.id).map(({ kind }) => kind);
}

test('a connected participant receives a reply as it is listed', async () => {
  const post = await createPost(classmate, forum);
  const socket = await connectSocket(server, classmate);

  await createComment(student, post);

  const [reply] = await listActivity(server, classmate, 'reply');
  expect(await socket.collectEvents('notification:new')).toEqual([reply]);
});

test('a participant who is mentioned is told of the mention only', async () => {
  const comment = await createComment(student, await createPost(classmate, forum), mention);
  expect(await listActivityKinds(classmate, comment)).toEqual(['mention']);
});

test.each([
  [9, ['reply']],
  [10, []],
])('a commenter with %i comments in between is told of %j', async (commentCount, expectedKinds) => {
  const post = await createPost(lecturer, forum);
  await createComment(classmate, post);
  await Promise.all(Array.from({ length: commentCount }, () => createComment(student, post)));

  const comment = await createComment(student, post);

  expect(await listActivityKinds(classmate, comment)).toEqual(expectedKinds);
});

test('a comment is not stored when its mention cannot be queued', async () => {
  const post = await createPost(classmate, forum);
  await refuseActivityJobs();

  const response = await student.post(`/posts/${post.id}/comments`, { body: mention });

  expect(response.status).toBe(500);
  expect(await listCommentBodies(post)).toEqual([]);
});

test('an edit is not stored when its mention cannot be queued', async () => {
  const post = await createPost(classmate, forum);
  const comment = await createComment(student, post, 'Thank you!');
  await refuseActivityJobs();

  const response = await student.patch(`/comments/${comment.id}`, { body: mention });

  expect(response.status).toBe(500);
  expect(await listCommentBodies(post)).toEqual(['Thank you!']);
});

test('a repeated clientId queues no second mention', async () => {
  const post = await createPost(classmate, forum);
  const input = { body: mention, clientId: randomUUID() };
  await student.post(`/posts/${post.id}/comments`, input);
  await refuseActivityJobs();

  expect((await student.post(`/posts/${post.id}/comments`, input)).status).toBe(201);
});
