import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { listAllPages } from '../../support/pagination';
import { createComment, createPost } from '../../support/posts';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, classmate, forum } = await setUpClass(server);

let post, commentsPath;
beforeEach(async () => {
  post = await createPost(classmate, forum);
  commentsPath = `/posts/${post.id}/comments`;
});

function createComments(count: number) {
  return Promise.all(Array.from({ length: count }, () => createComment(student, post)));
}

async function getCommentCount() {
  return (await student.get(`/posts/${post.id}`)).body.commentCount;
}

test('a new comment is returned with its author and trimmed text', async () => {
  expect(await lecturer.post(commentsPath, { body: ' Yes, $1 each. ' })).toMatchObject({
    status: 201,
    body: { postId: post.id, body: 'Yes, $1 each.', author: { id: lecturer.id, teaches: true } },
  });
});

test.each([
  ['2,000 emoji', '😀'.repeat(2_000), 201],
  ['2,001 characters', 'a'.repeat(2_001), 400],
  ['blank text', ' \n', 400],
  ['a NUL character', 'a\0', 400],
])('a comment of %s is checked against the limits', async (_description, body, expectedStatus) => {
  expect((await student.post(commentsPath, { body })).status).toBe(expectedStatus);
});

test('paging lists each comment once, oldest first, when all share a millisecond', async () => {
  server.clock.freezeAt(new Date());
  const comments = await createComments(11);
  expect(await listAllPages(student, `${commentsPath}?limit=3`)).toEqual(
    comments.toSorted((first, second) => first.sequence - second.sequence),
  );
});

test('concurrent requests with one clientId make one comment', async () => {
  const input = { body: 'Once', clientId: randomUUID() };
  const responses = await Promise.all([1, 2, 3, 4].map(() => student.post(commentsPath, input)));
  const [comment] = (await student.get(commentsPath)).body.items;
  expect(responses.map(({ body }) => body)).toEqual([comment, comment, comment, comment]);
  expect(await getCommentCount()).toBe(1);
});

test('the count stays exact under concurrent additions and repeated deletions', async () => {
  const comments = await createComments(10);
  await Promise.all(
    comments.flatMap(({ id }) => [
      createComments(2),
      student.delete(`/comments/${id}`),
      lecturer.delete(`/comments/${id}`),
    ]),
  );
  expect(await getCommentCount()).toBe(20);
});

test('no comment survives a concurrent removal of its post', async () => {
  const sendComments = () => [1, 2, 3, 4].map(() => student.post(commentsPath, { body: 'Racing' }));
  await Promise.all([...sendComments(), lecturer.delete(`/posts/${post.id}`), ...sendComments()]);
  expect(await server.db.models.Comment.count({ where: { postId: post.id } })).toBe(0);
});

test('a removed post refuses comments', async () => {
  await lecturer.delete(`/posts/${post.id}`);
  expect(await student.post(commentsPath, { body: 'Too late' })).toMatchObject({
    status: 409,
    body: { error: { message: 'Post removed' } },
  });
});

test('the author edits a comment', async () => {
  const comment = await createComment(student, post);
  await student.patch(`/comments/${comment.id}`, { body: 'Corrected' });
  expect((await lecturer.get(commentsPath)).body.items).toEqual([
    { ...comment, body: 'Corrected', editedAt: expect.any(String) },
  ]);
});

test('a teacher cannot edit the comment of a student', async () => {
  const comment = await createComment(student, post);
  expect((await lecturer.patch(`/comments/${comment.id}`, { body: 'Changed' })).status).toBe(403);
});

test('a comment is deleted by its author or a teacher, not by the author of the post', async () => {
  const statuses = [];
  for (const user of [student, lecturer, classmate]) {
    const comment = await createComment(student, post);
    statuses.push((await user.delete(`/comments/${comment.id}`)).status);
  }
  expect(statuses).toEqual([204, 204, 403]);
});

test('adding a comment takes one statement after authentication and access', async () => {
  expect(await server.recordStatements(() => createComment(student, post))).toHaveLength(3);
});

test.each([1, 100])('a page of up to %i comments takes two statements', async (limit) => {
  await createComments(5);
  const listComments = () => student.get(`${commentsPath}?limit=${limit}`);
  expect(await server.recordStatements(listComments)).toHaveLength(2);
});

test('include=post adds the post to a page of its comments', async () => {
  const comment = await createComment(student, post);
  const { body } = await student.get(`${commentsPath}?include=post`);
  expect(body).toEqual({ post: { ...post, commentCount: 1 }, items: [comment], nextCursor: null });
});

test('include=post leaves the page as it is', async () => {
  await createComments(5);
  const { body: expectedPage } = await student.get(`${commentsPath}?limit=3`);
  const { body } = await student.get(`${commentsPath}?limit=3&include=post`);
  expect(body).toMatchObject(expectedPage);
});

test.each([0, 5])('a post with %i comments takes two statements', async (commentCount) => {
  await createComments(commentCount);
  const listComments = () => student.get(`${commentsPath}?include=post`);
  expect(await server.recordStatements(listComments)).toHaveLength(2);
});
