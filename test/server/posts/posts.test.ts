import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { uploadFile } from '../../support/files';
import { addCoLecturer, addMembers, createForum, getForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const ASSIGNMENT = { title: 'Problem set 4', dueAt: '2999-01-15T12:00:00Z', maxScore: 100 };

let lecturer, student, classmate, forum, feedPath;
beforeEach(async () => {
  ({ lecturer, student, classmate, forum, feedPath } = await setUpClass(server));
});

describe('creating a post', () => {
  test('returns the post with its author and trimmed text', async () => {
    const response = await lecturer.post(feedPath, { kind: 'info', body: ' Room 2.14 \n' });
    expect(response).toMatchObject({
      status: 201,
      body: {
        forumId: forum.id,
        body: 'Room 2.14',
        author: { id: lecturer.id, name: 'Mara Okafor', teaches: true },
        attachments: [],
        commentCount: 0,
        editedAt: null,
        deleted: false,
      },
    });
  });

  test.each([
    ['5,000 emoji', '😀'.repeat(5_000)],
    ['SQL and HTML', `$1 $$ :id ? '); DROP TABLE posts; -- <b>\\</b>`],
  ])('stores %s unchanged', async (_description, body) => {
    expect((await createPost(student, forum, { body })).body).toBe(body);
  });

  test.each([
    ['blank text', { kind: 'info', body: ' \n ' }, 'body'],
    ['no text', { kind: 'info' }, 'body'],
    ['5,001 characters', { kind: 'info', body: 'a'.repeat(5_001) }, 'body'],
    ['a number as text', { kind: 'info', body: 5 }, 'body'],
    ['an unknown kind', { kind: 'poem', body: 'a' }, 'kind'],
    ['a missing kind part', { kind: 'assignment', body: 'a' }, 'assignment'],
    ['the part of another kind', { kind: 'info', body: 'a', assignment: ASSIGNMENT }, 'assignment'],
  ])('refuses %s and names the field', async (_description, input, field) => {
    const { status, body } = await lecturer.post(feedPath, input);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('accepts files without text, in the given order', async () => {
    const files = [await uploadFile(student), await uploadFile(student, { fileName: 'b.pdf' })];
    const attachmentIds = [files[1].id, files[0].id];
    const post = await createPost(student, forum, { body: '', attachmentIds });
    expect(post.attachments).toEqual([files[1], files[0]]);
  });

  test('stores nothing if one file belongs to someone else', async () => {
    const attachmentIds = [(await uploadFile(student)).id, (await uploadFile(classmate)).id];
    expect((await student.post(feedPath, { kind: 'info', attachmentIds })).status).toBe(400);
    expect((await createPost(student, forum)).sequence).toBe(1);
  });

  test('makes one post from concurrent requests with one clientId', async () => {
    const fields = { clientId: randomUUID(), attachmentIds: [(await uploadFile(student)).id] };
    const posts = await Promise.all([1, 2, 3, 4].map(() => createPost(student, forum, fields)));
    expect(posts).toEqual([posts[0], posts[0], posts[0], posts[0]]);
    expect((await getForum(classmate, forum)).unreadCount).toBe(1);
  });

  test('does not match the clientId of another author', async () => {
    const clientId = randomUUID();
    await createPost(student, forum, { clientId });
    expect((await createPost(classmate, forum, { clientId })).author.id).toBe(classmate.id);
  });
});

describe('editing a post', () => {
  test('changes the text and keeps the files', async () => {
    const file = await uploadFile(student);
    const post = await createPost(student, forum, { attachmentIds: [file.id] });
    const { body } = await student.patch(`/posts/${post.id}`, { body: 'Costs $1 or $$2' });
    expect(body).toMatchObject({
      body: 'Costs $1 or $$2',
      attachments: [file],
      editedAt: expect.any(String),
    });
  });

  test('updates the preview in the list of forums', async () => {
    const post = await createPost(student, forum);
    await student.patch(`/posts/${post.id}`, { body: 'Moved to\nroom 3' });
    expect((await getForum(classmate, forum)).latestPostPreview).toBe('Moved to room 3');
  });

  test('takes the post out of the Files filter with its last file', async () => {
    const attachmentIds = [(await uploadFile(student)).id];
    const post = await createPost(student, forum, { attachmentIds });
    await student.patch(`/posts/${post.id}`, { attachmentIds: [] });
    expect((await student.get(`${feedPath}?filter=files`)).body.items).toEqual([]);
  });

  test.each([
    [{ body: '' }, 'body'],
    [{ assignment: { allowLate: true } }, 'assignment'],
  ])('refuses %j on a post that has only text', async (changes, field) => {
    const post = await createPost(lecturer, forum);
    const { status, body } = await lecturer.patch(`/posts/${post.id}`, changes);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('is refused to the owner of the forum', async () => {
    const post = await createPost(student, forum);
    expect((await lecturer.patch(`/posts/${post.id}`, { body: 'Changed' })).status).toBe(403);
  });

  test('is refused once the post is removed', async () => {
    const post = await createPost(student, forum);
    await lecturer.delete(`/posts/${post.id}`);
    expect(await student.patch(`/posts/${post.id}`, { body: 'Changed' })).toMatchObject({
      status: 409,
      body: { error: { message: 'Post removed' } },
    });
  });
});

describe('removing a post', () => {
  test('is allowed to the author and the teachers only', async () => {
    const coLecturer = await createLecturer(server);
    const visitingLecturer = await createLecturer(server);
    await addCoLecturer(lecturer, forum, coLecturer);
    await addMembers(lecturer, forum, visitingLecturer);

    const statuses = [];
    for (const user of [student, lecturer, coLecturer, classmate, visitingLecturer]) {
      const post = await createPost(student, forum);
      statuses.push((await user.delete(`/posts/${post.id}`)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 403, 403]);
  });

  test('is allowed to a student who owns the forum', async () => {
    const society = await createForum(student);
    await addMembers(student, society, lecturer);
    const post = await createPost(lecturer, society);
    expect((await student.delete(`/posts/${post.id}`)).body.deleted).toBe(true);
  });

  test('stops serving its text, files and comments', async () => {
    const file = await uploadFile(student);
    const post = await createPost(student, forum, { attachmentIds: [file.id] });
    await createComment(classmate, post);
    await student.delete(`/posts/${post.id}`);

    expect((await student.get(feedPath)).body.items).toMatchObject([
      { id: post.id, deleted: true, body: '', attachments: [], commentCount: 0 },
    ]);
    expect((await student.get(`/posts/${post.id}/comments`)).body.items).toEqual([]);
    expect((await student.get(`/attachments/${file.id}`)).status).toBe(404);
    expect((await getForum(student, forum)).latestPostPreview).toBeNull();
  });

  test('can be repeated', async () => {
    const post = await createPost(student, forum);
    const firstResponse = await student.delete(`/posts/${post.id}`);
    expect((await student.delete(`/posts/${post.id}`)).body).toEqual(firstResponse.body);
  });
});
