import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMembers,
  createClass,
  getForum,
  joinByCode,
  leaveForum,
  removeMember,
} from '../../support/forums';
import {
  acceptInvitation,
  declineInvitation,
  deleteFirstRosterEntry,
  importRoster,
  listInvitations,
  listRoster,
} from '../../support/roster';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent, createUser, generateEmail } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

let lecturer, student, forum;
const server = await setUpTestServer();

beforeEach(async () => {
  lecturer = await createLecturer(server);
  student = await createStudent(server);
  forum = await createClass(lecturer);
});

async function expectApprovalRequired(user) {
  expect(await listInvitations(user)).toEqual([]);
  expect((await user.post(`/forums/${forum.id}/invitation/accept`)).status).toBe(404);
  expect((await joinByCode(user, forum)).status).toBe('pending');
}

describe('an invited student', () => {
  beforeEach(async () => {
    await importRoster(lecturer, forum, [student]);
  });

  test('sees the invitation but not the class', async () => {
    expect(await listInvitations(student)).toEqual([
      {
        forumId: forum.id,
        forumName: 'Algorithms',
        courseCode: 'CS 201',
        teacherName: 'Mara Okafor',
      },
    ]);
    expect((await student.get(`/forums/${forum.id}`)).status).toBe(404);
  });

  test('becomes a member once, even by accepting twice at the same time', async () => {
    await Promise.all([acceptInvitation(student, forum), acceptInvitation(student, forum)]);

    expect((await getForum(student, forum)).memberCount).toBe(2);
    expect(await listInvitations(student)).toEqual([]);
  });

  test('also accepts by entering the join code', async () => {
    expect((await joinByCode(student, forum)).status).toBe('active');
  });

  test('does not waive approval for another address', async () => {
    await expectApprovalRequired(await createStudent(server));
  });

  test('needs approval after declining', async () => {
    await declineInvitation(student, forum);

    await expectApprovalRequired(student);
  });

  test('needs approval to return after leaving', async () => {
    await acceptInvitation(student, forum);
    await leaveForum(student, forum);

    await expectApprovalRequired(student);
  });

  test('stays removed when the roster is imported again', async () => {
    await acceptInvitation(student, forum);
    await removeMember(lecturer, forum, student);

    await importRoster(lecturer, forum, [student]);

    expect(await listRoster(lecturer, forum)).toMatchObject([{ status: 'removed' }]);
    await expectApprovalRequired(student);
  });

  test('needs approval after being taken off the roster', async () => {
    await deleteFirstRosterEntry(lecturer, forum);

    await expectApprovalRequired(student);
  });

  test('is not offered an archived class', async () => {
    await server.db.models.Forum.update({ archivedAt: new Date() }, { where: { id: forum.id } });

    expect(await listInvitations(student)).toEqual([]);
    expect((await student.post(`/forums/${forum.id}/invitation/accept`)).status).toBe(409);
  });
});

test('someone who was removed before the first import is not invited', async () => {
  await addMembers(lecturer, forum, student);
  await removeMember(lecturer, forum, student);

  const result = await importRoster(lecturer, forum, [student]);

  expect(result).toMatchObject({ invitedCount: 0, removedCount: 1 });
  await expectApprovalRequired(student);
});

test('an invitation waits for an account that is created later', async () => {
  const email = generateEmail();
  await importRoster(lecturer, forum, [{ email: email.toUpperCase() }]);

  const newUser = await createUser(server, { email });

  expect((await acceptInvitation(newUser, forum)).status).toBe('active');
});

test('accepting replaces an earlier request', async () => {
  await joinByCode(student, forum);
  await importRoster(lecturer, forum, [student]);

  await acceptInvitation(student, forum);

  expect(await getForum(lecturer, forum)).toMatchObject({ memberCount: 2, requestCount: 0 });
});

test('rejecting a request also ends the invitation', async () => {
  await joinByCode(student, forum);
  await importRoster(lecturer, forum, [student]);

  await removeMember(lecturer, forum, student);

  await expectApprovalRequired(student);
});

test('an invited lecturer does not teach until a teacher decides so', async () => {
  const colleague = await createLecturer(server);
  await importRoster(lecturer, forum, [colleague]);

  await acceptInvitation(colleague, forum);

  expect((await getForum(colleague, forum)).membership.teaches).toBe(false);
  expect((await getForum(lecturer, forum)).newLecturerCount).toBe(1);
});

test('an entry looks the same with no account, with one, and after a decline', async () => {
  const decliningStudent = await createStudent(server);
  const emails = [generateEmail(), student.email, decliningStudent.email];
  await importRoster(
    lecturer,
    forum,
    emails.map((email) => ({ email })),
  );
  await declineInvitation(decliningStudent, forum);
  await server.waitForJobs();

  const entries = await listRoster(lecturer, forum);

  expect(entries).toEqual(
    emails.sort().map((email) => ({
      id: expect.any(String),
      email,
      name: null,
      studentId: null,
      status: 'invited',
    })),
  );
});

test('a connected student is told of a new invitation', async () => {
  const socket = await connectSocket(server, student);

  await importRoster(lecturer, forum, [student]);

  expect(await socket.waitForEvent('invitation:changed')).toEqual({ forumId: forum.id });
});
