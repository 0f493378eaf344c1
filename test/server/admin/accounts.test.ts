import { describe, expect, test } from 'vitest';
import { suspendAccount } from '../../../server/src/actions/admin/accounts';
import { requestPasswordReset, requestSignIn } from '../../support/accounts';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { createApiClient } from '../../support/apiClient';
import { createStaffedClass } from '../../support/classes';
import { createClass, getForum } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createStudent, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';
import { runAdmin } from './runAdmin';

const server = await setUpTestServer();
const SUSPENSION_REFUSAL = { status: 403, body: { error: { code: 'accountSuspended' } } };

async function createSuspendedStudent() {
  const student = await createStudent(server);
  await runAdmin(server, ['suspend', ` ${student.email.toUpperCase()} `]);
  return student;
}

async function signInWithRole({ email }: TestUser, role: string) {
  await runAdmin(server, ['set-role', email, role]);
  return createApiClient(server.url, (await requestSignIn(server, email)).body.token) as TestUser;
}

describe('find-account', () => {
  test('matches a name without its case and accents', async () => {
    const { id, email } = await createStudent(server, 'Zoë Müller');
    const { stdout } = await runAdmin(server, ['find-account', 'MULLER zoe']);
    expect(stdout).toBe(
      `id\trole\tstatus\temail\tname\n${id}\tstudent\tactive\t${email}\tZoë Müller\n`,
    );
  });

  test('shows a suspension', async () => {
    const { email } = await createSuspendedStudent();
    expect((await runAdmin(server, ['find-account', email])).stdout).toContain('\tsuspended\t');
  });

  test('prints the control characters of a name as spaces', async () => {
    const { id } = await createStudent(server, 'Eve\u001b[2J\nrow');
    expect((await runAdmin(server, ['find-account', id])).stdout).toContain('Eve [2J row\n');
  });
});

describe('suspend', () => {
  test('revokes the sessions', async () => {
    const student = await createSuspendedStudent();
    expect((await student.get('/me')).status).toBe(401);
  });

  test('closes the sockets of the running server', async () => {
    const student = await createStudent(server);
    const connection = await connectSocket(server, student);
    await runAdmin(server, ['suspend', student.email]);
    expect(await connection.waitForDisconnect()).toBe(true);
  });

  test('is explained after the right password', async () => {
    const { email } = await createSuspendedStudent();
    expect(await requestSignIn(server, email)).toMatchObject(SUSPENSION_REFUSAL);
  });

  test('is not revealed by a wrong password', async () => {
    const { email } = await createSuspendedStudent();
    const { status, body } = await requestSignIn(server, 'nobody@uni.example');
    expect(await requestSignIn(server, email, 'wrong password')).toMatchObject({ status, body });
  });

  test('is not bypassed by a password reset', async () => {
    const { email } = await createSuspendedStudent();
    const input = { ...(await requestPasswordReset(server, email)), password: 'another password' };
    expect(await server.signedOut.post('/auth/password/reset', input)).toMatchObject(
      SUSPENSION_REFUSAL,
    );
  });

  test('refuses a sign-in that verified its password before the suspension committed', async () => {
    const { email } = await createStudent(server);
    const { pendingSignIn } = await server.db.runTransaction(async () => {
      await suspendAccount(server.createContext(), email);
      const request = { pendingSignIn: requestSignIn(server, email) };
      await waitUntil('the sign-in waits for this transaction', async () => {
        const sql =
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
        return (await server.selectRows(sql)).length > 0;
      });
      return request;
    });
    expect(await pendingSignIn).toMatchObject(SUSPENSION_REFUSAL);
  });
});

test('restore allows a new sign-in', async () => {
  const { email } = await createSuspendedStudent();
  await runAdmin(server, ['restore', email]);
  expect((await requestSignIn(server, email)).status).toBe(200);
});

describe('set-role', () => {
  test('lets a new lecturer create a class', async () => {
    const lecturer = await signInWithRole(await createStudent(server), 'Lecturer');
    expect(await createClass(lecturer)).toMatchObject({ type: 'class' });
  });

  test.each([
    ['lecturer', 401],
    ['student', 200],
  ])('from student to %s leaves the old token with status %d', async (role, expectedStatus) => {
    const student = await createStudent(server);
    await runAdmin(server, ['set-role', student.email, role]);
    expect((await student.get('/me')).status).toBe(expectedStatus);
  });

  test('ends the teaching of a former lecturer, but not their ownership', async () => {
    const { lecturer, forum } = await createClassWithAssignment(server);
    const { membership } = await getForum(await signInWithRole(lecturer, 'student'), forum);
    expect(membership).toMatchObject({ role: 'owner', teaches: false });
  });

  test('closes the answers of their own assignment to a former lecturer', async () => {
    const { lecturer, post } = await createClassWithAssignment(server);
    const formerLecturer = await signInWithRole(lecturer, 'student');
    expect((await formerLecturer.get(`/posts/${post.id}/answers`)).status).toBe(403);
  });

  test('marks the answer of a former lecturer to their own answered assignment', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    await handInAnswer(student, post);
    const { id } = await handInAnswer(await signInWithRole(lecturer, 'student'), post);
    const version = await server.db.models.AnswerVersion.findOne({ where: { answerId: id } });
    expect(version?.writtenAfterSeeingOthers).toBe(true);
  });
});

describe('delete-account', () => {
  test('names the next owner of each forum', async () => {
    const { owner, forum } = await createStaffedClass(server);
    const { stdout } = await runAdmin(server, ['delete-account', owner.email]);
    expect(stdout).toContain(`Algorithms (${forum.id}) passes to Jun Lindqvist\n`);
  });

  test('keeps the account without --confirm', async () => {
    const student = await createStudent(server);
    await runAdmin(server, ['delete-account', student.email]);
    expect((await student.get('/me')).status).toBe(200);
  });

  test('erases a suspended account with --confirm', async () => {
    const { id, email } = await createSuspendedStudent();
    await runAdmin(server, ['delete-account', email, '--confirm']);
    await server.waitForJobs();
    expect(await server.db.models.User.findByPk(id)).toMatchObject({ name: '', email: '' });
  });
});
