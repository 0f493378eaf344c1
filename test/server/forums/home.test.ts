import { describe, expect, test } from 'vitest';
import { addMembers, createClass, createForum, getForum, leaveForum } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createPost } from '../../support/posts';
import { createLecturer, createStudent, createStudents } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createForumWithReader() {
  const [author, reader] = await createStudents(server, 2);
  const forum = await createForum(author);
  await addMembers(author, forum, reader);
  return {
    forum,
    author,
    reader,
    markRead: (sequence: number) => reader.put(`/forums/${forum.id}/read`, { sequence }),
    getUnreadCount: async () => (await listAllPages(reader, '/forums'))[0].unreadCount,
  };
}

describe('the list of own forums', () => {
  test('pages through classes and then forums, each by name', async () => {
    const lecturer = await createLecturer(server);
    for (const name of ['Zoology', 'Écologie']) await createClass(lecturer, { name });
    for (const name of ['Thesis', 'archery', 'Thesis']) await createForum(lecturer, { name });
    const forums = await listAllPages(lecturer, '/forums', { limit: 1 });
    expect(forums.map(({ name }) => name)).toEqual([
      'Écologie',
      'Zoology',
      'archery',
      'Thesis',
      'Thesis',
    ]);
  });

  test('takes one statement after authentication', async () => {
    const student = await createStudent(server);
    for (const name of ['Chess', 'Choir'])
      await createPost(student, await createForum(student, { name }));
    expect(await server.recordStatements(() => student.get('/forums'))).toHaveLength(2);
  });

  test('previews the latest post that has not been removed', async () => {
    const { forum, author, reader } = await createForumWithReader();
    await createPost(author, forum, { body: 'Hack night moves to room 2.14' });
    const removedPost = await createPost(author, forum, { body: 'Wrong forum' });
    await author.delete(`/posts/${removedPost.id}`);
    expect((await getForum(reader, forum)).latestPostPreview).toBe('Hack night moves to room 2.14');
  });
});

describe('the unread count', () => {
  test('excludes own posts', async () => {
    const { forum, author, reader, getUnreadCount } = await createForumWithReader();
    await createPost(author, forum);
    await createPost(reader, forum);
    expect(await getUnreadCount()).toBe(1);
  });

  test('excludes removed posts, whoever wrote them', async () => {
    const { forum, author, reader, getUnreadCount } = await createForumWithReader();
    await createPost(author, forum);
    for (const user of [author, reader]) {
      await user.delete(`/posts/${(await createPost(user, forum)).id}`);
    }
    expect(await getUnreadCount()).toBe(1);
  });

  test('excludes posts from before the latest join', async () => {
    const { forum, author, reader, getUnreadCount } = await createForumWithReader();
    await createPost(author, forum);
    await leaveForum(reader, forum);
    await addMembers(author, forum, reader);
    expect(await getUnreadCount()).toBe(0);
  });

  test('keeps a post that arrived after the one marked as read', async () => {
    const { forum, author, markRead, getUnreadCount } = await createForumWithReader();
    const shownPost = await createPost(author, forum);
    await createPost(author, forum);
    await markRead(shownPost.sequence);
    expect(await getUnreadCount()).toBe(1);
  });

  test('does not rise when an older mark arrives late', async () => {
    const { forum, author, markRead, getUnreadCount } = await createForumWithReader();
    const olderPost = await createPost(author, forum);
    const newerPost = await createPost(author, forum);
    await markRead(newerPost.sequence);
    await markRead(olderPost.sequence);
    expect(await getUnreadCount()).toBe(0);
  });

  test('counts new posts after a mark beyond the last post', async () => {
    const { forum, author, markRead, getUnreadCount } = await createForumWithReader();
    await markRead(1_000);
    await createPost(author, forum);
    expect(await getUnreadCount()).toBe(1);
  });
});
