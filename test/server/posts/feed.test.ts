import { beforeEach, expect, test } from 'vitest';
import { createAssignment } from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { uploadFile } from '../../support/files';
import { addMembers, createForum, joinByCode, removeMember } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createComment, createPost } from '../../support/posts';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let lecturer, student, forum, feedPath;
beforeEach(async () => {
  ({ lecturer, student, forum, feedPath } = await setUpClass(server));
});

async function createOnePostPerFilter() {
  await createPost(student, forum, { body: 'text' });
  await createPost(student, forum, {
    body: 'file',
    attachmentIds: [(await uploadFile(student)).id],
  });
  const { id } = await createAssignment(lecturer, forum);
  const attachmentIds = [(await uploadFile(lecturer)).id];
  await lecturer.patch(`/posts/${id}`, { body: 'assignment', attachmentIds });
}

/** Calls every route of a post and its comment as `user`, and returns the distinct statuses. */
async function callEveryRoute(user, post, comment) {
  const input = { kind: 'info', body: 'Changed' };
  const responses = await Promise.all([
    user.get(`/forums/${post.forumId}/posts`),
    user.post(`/forums/${post.forumId}/posts`, input),
    user.get(`/posts/${post.id}`),
    user.patch(`/posts/${post.id}`, input),
    user.delete(`/posts/${post.id}`),
    user.get(`/posts/${post.id}/comments`),
    user.post(`/posts/${post.id}/comments`, input),
    user.patch(`/comments/${comment.id}`, input),
    user.delete(`/comments/${comment.id}`),
  ]);
  return [...new Set(responses.map(({ status }) => status))];
}

test.each([
  ['all', ['assignment', 'file', 'text']],
  ['info', ['file', 'text']],
  ['assignment', ['assignment']],
  ['files', ['assignment', 'file']],
])('the %s filter lists its posts, newest first', async (filter, expectedBodies) => {
  await createOnePostPerFilter();
  const { body: page } = await student.get(`${feedPath}?filter=${filter}`);
  expect(page.items.map(({ body }) => body)).toEqual(expectedBodies);
});

test.each([
  ['filter=poems', 'filter'],
  ['cursor=abc', 'cursor'],
  ['limit=0', 'limit'],
])('the query %s is refused', async (query, field) => {
  const { status, body } = await student.get(`${feedPath}?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test('paging lists each post once when all share a millisecond', async () => {
  server.clock.freezeAt(new Date());
  const posts = await Promise.all(Array.from({ length: 11 }, () => createPost(student, forum)));
  const listedPosts = await listAllPages(student, `${feedPath}?limit=3`);
  expect(listedPosts).toEqual(posts.toSorted((first, second) => second.sequence - first.sequence));
});

test('a new post does not shift the next page', async () => {
  const oldestPost = await createPost(student, forum);
  await createPost(student, forum);
  const { nextCursor } = (await student.get(`${feedPath}?limit=1`)).body;
  await createPost(student, forum);
  const { body } = await student.get(`${feedPath}?limit=1&cursor=${nextCursor}`);
  expect(body).toEqual({ items: [oldestPost], nextCursor: null });
});

test.each([1, 100])('a page of up to %i posts takes two statements', async (limit) => {
  await createOnePostPerFilter();
  const statements = await server.recordStatements(() => student.get(`${feedPath}?limit=${limit}`));
  expect(statements).toHaveLength(2);
});

test('a single post takes two statements', async () => {
  const post = await createAssignment(lecturer, forum);
  expect(await server.recordStatements(() => student.get(`/posts/${post.id}`))).toHaveLength(2);
});

test('a lecturer who does not teach the class is not marked as teaching', async () => {
  const visitingLecturer = await createLecturer(server);
  await addMembers(lecturer, forum, visitingLecturer);
  expect((await createPost(visitingLecturer, forum)).author.teaches).toBe(false);
});

test('a deleted account is shown as "Deleted user"', async () => {
  await createPost(student, forum);
  const deletionRequestedAt = new Date();
  await server.db.models.User.update({ deletionRequestedAt }, { where: { id: student.id } });
  expect((await lecturer.get(feedPath)).body.items[0].author.name).toBe('Deleted user');
});

test('a removed member gets 404 even for their own post and comment', async () => {
  const post = await createPost(student, forum);
  const comment = await createComment(student, post);
  await removeMember(lecturer, forum, student);
  expect(await callEveryRoute(student, post, comment)).toEqual([404]);
});

test('a pending member gets 403 from every route', async () => {
  const post = await createPost(student, forum);
  const applicant = await createStudent(server);
  await joinByCode(applicant, forum);
  expect(await callEveryRoute(applicant, post, await createComment(student, post))).toEqual([403]);
});

test('a non-member of a public forum gets 403 from every route', async () => {
  const post = await createPost(lecturer, await createForum(lecturer));
  expect(await callEveryRoute(student, post, await createComment(lecturer, post))).toEqual([403]);
});
