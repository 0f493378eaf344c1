import { describe, expect, test } from 'vitest';
import { createStaffedClass } from '../../support/classes';
import {
  addMembers,
  createClass,
  createForum,
  getForum,
  getMemberPath,
  joinByCode,
  leaveForum,
  listMembers,
  removeMember,
} from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent, createStudents } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createClassWithRequest() {
  const staffedClass = await createStaffedClass(server);
  const requester = await createStudent(server, 'Noor Patel');
  await joinByCode(requester, staffedClass.forum);
  return { ...staffedClass, requester, requestPath: getMemberPath(staffedClass.forum, requester) };
}

describe('joining', () => {
  test('a public forum admits a user at once', async () => {
    const [owner, student] = await createStudents(server, 2);
    const forum = await createForum(owner);
    const response = await student.post('/memberships', { forumId: forum.id });
    expect(response).toMatchObject({ status: 201, body: { forumId: forum.id, status: 'active' } });
    expect((await getForum(student, forum)).memberCount).toBe(2);
  });

  test('a code typed twice with spaces and in lower case makes one request', async () => {
    const lecturer = await createLecturer(server);
    const student = await createStudent(server);
    const forum = await createClass(lecturer);
    await server.db.models.Forum.update({ joinCode: 'K7MP4X' }, { where: { id: forum.id } });
    const first = await student.post('/memberships', { joinCode: ' k7m p4x' });
    const second = await student.post('/memberships', { joinCode: ' k7m p4x' });
    expect([first.body.status, second.body.status]).toEqual(['pending', 'pending']);
    expect(await listMembers(lecturer, forum, { status: 'pending' })).toHaveLength(1);
    expect((await getForum(lecturer, forum)).requestCount).toBe(1);
  });

  test('a private forum cannot be requested by its id', async () => {
    const forum = await createClass(await createLecturer(server));
    const student = await createStudent(server);
    expect((await student.post('/memberships', { forumId: forum.id })).status).toBe(404);
  });

  test('an unknown code is reported on its field', async () => {
    const student = await createStudent(server);
    const response = await student.post('/memberships', { joinCode: 'ZZZZZZ' });
    expect(response.status).toBe(404);
    expect(response.body.error.fields.joinCode).toMatch('No class or forum has this code');
  });

  test('an owner who enters their own code keeps their rights', async () => {
    const lecturer = await createLecturer(server);
    const forum = await createClass(lecturer);
    await joinByCode(lecturer, forum);
    expect(await getForum(lecturer, forum)).toEqual(forum);
  });

  test('concurrent duplicate requests and approvals leave exact counters', async () => {
    const { forum, owner, coLecturer } = await createStaffedClass(server);
    const students = await createStudents(server, 8);
    await Promise.all([...students, ...students].map((student) => joinByCode(student, forum)));
    const approvals = students
      .slice(0, 5)
      .flatMap((student) =>
        [owner, coLecturer].map((teacher) =>
          teacher.patch(getMemberPath(forum, student), { status: 'active' }),
        ),
      );
    await Promise.all(approvals);
    expect(await getForum(owner, forum)).toMatchObject({ memberCount: 3 + 5, requestCount: 3 });
  });
});

describe('a join request', () => {
  test('is listed apart from the requester’s forums', async () => {
    const { forum, requester } = await createClassWithRequest();
    expect(await listAllPages(requester, '/forums')).toEqual([]);
    expect(await listAllPages(requester, '/memberships/pending')).toEqual([
      { forumId: forum.id, forumName: 'Algorithms', status: 'pending' },
    ]);
  });

  test('can be approved by a co-lecturer', async () => {
    const { forum, coLecturer, requester, requestPath } = await createClassWithRequest();
    await coLecturer.patch(requestPath, { status: 'active' });
    expect(await listAllPages(requester, '/forums')).toMatchObject([{ id: forum.id }]);
  });

  test('cannot be approved by the requester or an ordinary member', async () => {
    const { student, requester, requestPath } = await createClassWithRequest();
    expect((await requester.patch(requestPath, { status: 'active' })).status).toBe(403);
    expect((await student.patch(requestPath, { status: 'active' })).status).toBe(403);
  });

  test('is hidden from ordinary members', async () => {
    const { forum, student } = await createClassWithRequest();
    expect((await student.get(`/forums/${forum.id}/members?status=pending`)).status).toBe(403);
    expect((await getForum(student, forum)).requestCount).toBe(0);
  });

  test('ends when it is rejected', async () => {
    const { owner, requester, requestPath } = await createClassWithRequest();
    expect((await owner.delete(requestPath)).status).toBe(204);
    expect(await listAllPages(requester, '/memberships/pending')).toEqual([]);
  });

  test('cannot be approved after it is withdrawn', async () => {
    const { forum, owner, requester, requestPath } = await createClassWithRequest();
    await requester.delete(`${requestPath}?status=pending`);
    expect((await owner.patch(requestPath, { status: 'active' })).status).toBe(404);
    expect(await getForum(owner, forum)).toMatchObject({ memberCount: 3, requestCount: 0 });
  });

  test('cannot be rejected after another teacher approved it', async () => {
    const { forum, owner, coLecturer, requester, requestPath } = await createClassWithRequest();
    await coLecturer.patch(requestPath, { status: 'active' });
    expect((await owner.delete(`${requestPath}?status=pending`)).status).toBe(409);
    expect((await getForum(requester, forum)).memberCount).toBe(4);
  });
});

describe('rejoining a public class', () => {
  const createPublicClass = () => createStaffedClass(server, { visibility: 'public' });

  test('after leaving is immediate, resets joinedAt and does not restore teaching', async () => {
    const { forum, owner, coLecturer } = await createPublicClass();
    await leaveForum(coLecturer, forum);
    const rejoinedAt = new Date(Date.now() + 60_000).toISOString();
    server.clock.freezeAt(rejoinedAt);
    await joinByCode(coLecturer, forum);
    expect(await listMembers(owner, forum, { q: coLecturer.name })).toMatchObject([
      { status: 'active', teaches: false, joinedAt: rejoinedAt },
    ]);
  });

  test('after removal needs approval', async () => {
    const { forum, owner, student } = await createPublicClass();
    await removeMember(owner, forum, student);
    expect((await joinByCode(student, forum)).status).toBe('pending');
  });

  test('after removal still needs approval once a request was withdrawn', async () => {
    const { forum, owner, student } = await createPublicClass();
    await removeMember(owner, forum, student);
    await joinByCode(student, forum);
    await leaveForum(student, forum);
    expect((await joinByCode(student, forum)).status).toBe('pending');
  });

  test('is immediate again once a removed member was approved', async () => {
    const { forum, owner, student } = await createPublicClass();
    await removeMember(owner, forum, student);
    await addMembers(owner, forum, student);
    await leaveForum(student, forum);
    expect((await joinByCode(student, forum)).status).toBe('active');
  });
});
