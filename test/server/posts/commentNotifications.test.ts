import { randomUUID } from 'node:crypto';
import { formatMention } from '@quadside/rules/mentions/format';
import { expect, onTestFinished, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { createComment, createPost } from '../../support/posts';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { student, classmate, forum } = await setUpClass(server);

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

test('a comment is not stored when its notification cannot be queued', async () => {
  const post = await createPost(classmate, forum);
  await refuseActivityJobs();

  const response = await student.post(`/posts/${post.id}/comments`, { body: 'Thank you!' });

  expect(response.status).toBe(500);
  expect(await listCommentBodies(post)).toEqual([]);
});

test('an edit is not stored when its mention cannot be queued', async () => {
  const post = await createPost(classmate, forum);
  const comment = await createComment(student, post, 'Thank you!');
  await refuseActivityJobs();

  const body = formatMention({ userId: classmate.id, name: 'Classmate' });
  const response = await student.patch(`/comments/${comment.id}`, { body });

  expect(response.status).toBe(500);
  expect(await listCommentBodies(post)).toEqual(['Thank you!']);
});

test('a repeated clientId queues no second notification', async () => {
  const post = await createPost(classmate, forum);
  const input = { body: 'Thank you!', clientId: randomUUID() };
  await student.post(`/posts/${post.id}/comments`, input);
  await refuseActivityJobs();

  expect((await student.post(`/posts/${post.id}/comments`, input)).status).toBe(201);
});
