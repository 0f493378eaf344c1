import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createClassWithAssignment,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { createStaffedClass } from '../../support/classes';
import { listStoredFiles, uploadFile } from '../../support/files';
import {
  addMembers,
  createForum,
  getForum,
  getMemberPath,
  joinByCode,
  leaveForum,
} from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { connectSocket } from '../../support/sockets';
import { createStudent, createStudents, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

function getLeavePreview(member: TestUser, forum: { id: string }) {
  return requireSuccess(member.get(`/forums/${forum.id}/leave-preview`));
}

describe('when the owner leaves', () => {
  test('the preview names the earliest-joined member', async () => {
    const { forum, owner, student } = await createStaffedClass(server);
    expect(await getLeavePreview(owner, forum)).toEqual({
      successor: { id: student.id, name: student.name, avatarUrl: null },
      isLastMember: false,
      isLastTeacher: false,
      deletedAnswerCount: 0,
    });
  });

  test('the preview warns the only teacher', async () => {
    const { forum, owner, coLecturer } = await createStaffedClass(server);
    await leaveForum(coLecturer, forum);
    expect((await getLeavePreview(owner, forum)).isLastTeacher).toBe(true);
  });

  test('the earliest-joined member becomes the owner, without teaching', async () => {
    const { forum, owner, student } = await createStaffedClass(server);
    await leaveForum(owner, forum);
    expect(await getForum(student, forum)).toMatchObject({
      ownerId: student.id,
      memberCount: 2,
      membership: { role: 'owner', teaches: false },
    });
  });

  test('an earlier request that is still pending is skipped', async () => {
    const [owner, requester, member] = await createStudents(server, 3);
    const forum = await createForum(owner, { visibility: 'private' });
    await joinByCode(requester, forum);
    await addMembers(owner, forum, member);
    await leaveForum(owner, forum);
    expect((await getForum(member, forum)).ownerId).toBe(member.id);
  });

  test('they can choose another successor', async () => {
    const { forum, owner, coLecturer } = await createStaffedClass(server);
    await owner.delete(`${getMemberPath(forum, owner)}?successorId=${coLecturer.id}`);
    expect((await getForum(coLecturer, forum)).membership).toMatchObject({
      role: 'owner',
      teaches: true,
    });
  });

  test('a successor who has left is refused, and the forum is kept', async () => {
    const [owner, member] = await createStudents(server, 2);
    const forum = await createForum(owner);
    await addMembers(owner, forum, member);
    await leaveForum(member, forum);
    const response = await owner.delete(`${getMemberPath(forum, owner)}?successorId=${member.id}`);
    expect(response).toMatchObject({
      status: 400,
      body: { error: { code: 'successorUnavailable' } },
    });
    expect(await getForum(owner, forum)).toEqual(forum);
  });

  test('simultaneous departures leave the remaining member as the owner', async () => {
    const [owner, remainingMember, ...leavers] = await createStudents(server, 6);
    const forum = await createForum(owner);
    await addMembers(owner, forum, ...leavers, remainingMember);
    await Promise.all([owner, ...leavers].map((user) => leaveForum(user, forum)));
    expect(await getForum(remainingMember, forum)).toMatchObject({
      ownerId: remainingMember.id,
      memberCount: 1,
      membership: { role: 'owner' },
    });
  });
});

test('a student who leaves and rejoins keeps their answer and score', async () => {
  const { forum, post, lecturer, student } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 87 });
  await leaveForum(student, forum);
  await addMembers(lecturer, forum, student);
  expect((await getOwnAnswer(student, post)).score).toBe(87);
});

describe('the last member', () => {
  async function createClassWithOneMemberLeft() {
    const { forum, post, lecturer, student, classmate } = await createClassWithAssignment(server);
    for (const user of [student, classmate]) {
      await handInAnswer(user, post, { attachmentIds: [(await uploadFile(user)).id] });
      await leaveForum(user, forum);
    }
    return { forum, lecturer };
  }

  test('is told how many answers would be deleted', async () => {
    const { forum, lecturer } = await createClassWithOneMemberLeft();
    expect(await getLeavePreview(lecturer, forum)).toMatchObject({
      successor: null,
      isLastMember: true,
      deletedAnswerCount: 2,
    });
  });

  test('cannot leave with keepForum', async () => {
    const { forum, lecturer } = await createClassWithOneMemberLeft();
    const response = await lecturer.delete(`${getMemberPath(forum, lecturer)}?keepForum=true`);
    expect(response.status).toBe(409);
    expect((await getForum(lecturer, forum)).memberCount).toBe(1);
  });

  test('deletes the forum and its requests by leaving', async () => {
    const { forum, lecturer } = await createClassWithOneMemberLeft();
    const requester = await createStudent(server);
    await joinByCode(requester, forum);
    await leaveForum(lecturer, forum);
    expect(await server.db.models.Forum.findByPk(forum.id)).toBeNull();
    expect(await listAllPages(requester, '/memberships/pending')).toEqual([]);
  });

  test('deletes the forum’s stored files by leaving', async () => {
    await server.waitForJobs();
    const filesBefore = await listStoredFiles(server);
    const { forum, lecturer } = await createClassWithOneMemberLeft();
    await leaveForum(lecturer, forum);
    await server.waitForJobs();
    expect(await listStoredFiles(server)).toEqual(filesBefore);
  });
});

test('a requester is told when the last member deletes the forum', async () => {
  const [owner, requester] = await createStudents(server, 2);
  const forum = await createForum(owner, { visibility: 'private' });
  await joinByCode(requester, forum);
  const socket = await connectSocket(server, requester);

  await leaveForum(owner, forum);

  expect(await socket.collectEvents('membership:changed')).toMatchObject([
    { forumId: forum.id, status: 'removed' },
  ]);
});
