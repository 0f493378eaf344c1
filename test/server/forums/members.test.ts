import { describe, expect, test } from 'vitest';
import { createStaffedClass, createStudentOwnedClass } from '../../support/classes';
import {
  addMembers,
  createForum,
  getMemberPath,
  listMembers,
  removeMember,
} from '../../support/forums';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function listMemberNames(...listArguments: Parameters<typeof listMembers>) {
  const members = await listMembers(...listArguments);
  return members.map(({ user }) => user.name);
}

describe('the member list', () => {
  test('has the owner, then teachers, then the others by name', async () => {
    const { forum, owner, student } = await createStaffedClass(server);
    await addMembers(owner, forum, await createStudent(server, 'Émile Zola'));
    expect(await listMemberNames(student, forum, { limit: 1 })).toEqual([
      'Mara Okafor',
      'Tom Whitaker',
      'Émile Zola',
      'Jun Lindqvist',
    ]);
  });

  test('is searched ignoring case, accents and word order', async () => {
    const { forum, owner } = await createStaffedClass(server);
    await addMembers(owner, forum, await createStudent(server, 'José Núñez'));
    expect(await listMemberNames(owner, forum, { q: 'NUNEZ jose' })).toEqual(['José Núñez']);
  });

  test('is searched by a member’s current name', async () => {
    const { forum, owner, student } = await createStaffedClass(server);
    await student.patch('/me', { name: 'Jun Berg' });
    expect(await listMemberNames(owner, forum, { q: 'berg' })).toEqual(['Jun Berg']);
    expect(await listMemberNames(owner, forum, { q: 'lindqvist' })).toEqual([]);
  });

  test('shows email addresses to teachers', async () => {
    const { forum, coLecturer, student } = await createStaffedClass(server);
    expect(await listMembers(coLecturer, forum, { q: 'jun' })).toMatchObject([
      { email: student.email },
    ]);
  });

  test('shows no email address to an owner who does not teach', async () => {
    const { forum, studentOwner } = await createStudentOwnedClass(server);
    const members = await listMembers(studentOwner, forum);
    expect(members).toHaveLength(2);
    expect(JSON.stringify(members)).not.toContain('@');
  });

  test('pages through 5,000 members with repeated names, each exactly once', async () => {
    const owner = await createStudent(server);
    const forum = await createForum(owner);
    await server.selectRows(
      `WITH new_users AS (
         INSERT INTO users (id, name, email, password_hash, role, created_at)
         SELECT gen_random_uuid(), 'Student ' || n % 7, n || '@uni.example', '', 'student', now()
         FROM generate_series(1, 4999) AS n RETURNING id
       )
       INSERT INTO memberships (forum_id, user_id, status, joined_at)
       SELECT $1, id, 'active', now() FROM new_users`,
      [forum.id],
    );
    const members = await listMembers(owner, forum, { limit: 100 });
    expect(members).toHaveLength(5_000);
    expect(new Set(members.map(({ userId }) => userId)).size).toBe(5_000);
  });
});

describe('removing a member', () => {
  test('a teacher’s removal ends access at once', async () => {
    const { forum, coLecturer, student } = await createStaffedClass(server);
    await removeMember(coLecturer, forum, student);
    expect((await student.get(`/forums/${forum.id}/posts`)).status).toBe(404);
    expect(await listMemberNames(coLecturer, forum)).toEqual(['Mara Okafor', 'Tom Whitaker']);
  });

  test('an ordinary member cannot remove another', async () => {
    const { forum, owner, student } = await createStaffedClass(server);
    const classmate = await createStudent(server);
    await addMembers(owner, forum, classmate);
    expect((await student.delete(getMemberPath(forum, classmate))).status).toBe(403);
  });

  test('a teacher cannot remove the owner', async () => {
    const { forum, studentOwner, teacher } = await createStudentOwnedClass(server);
    expect((await teacher.delete(getMemberPath(forum, studentOwner))).status).toBe(403);
  });
});
