import { describe, expect, test } from 'vitest';
import { createClassWithAssignment, handInAnswer, listAnswers } from '../../support/assignments';
import { createClass, createForum, getForum } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { runAdmin } from './runAdmin';

const server = await setUpTestServer();

test('find-forum lists a private class with its owner and teachers', async () => {
  const lecturer = await createLecturer(server);
  const { id, joinCode } = await createClass(lecturer, { name: 'Optics', courseCode: 'PH 310' });
  const { stdout } = await runAdmin(server, ['find-forum', 'ph310']);
  const expectedFields = [
    id,
    'class',
    joinCode,
    1,
    'PH 310',
    'Optics',
    lecturer.email,
    lecturer.email,
  ];
  expect(stdout).toContain(expectedFields.join('\t'));
});

describe('appoint-teacher', () => {
  test('lets a lecturer who never joined read the answers', async () => {
    const { student, forum, post } = await createClassWithAssignment(server);
    await handInAnswer(student, post);
    const substitute = await createLecturer(server);
    await runAdmin(server, ['appoint-teacher', forum.joinCode.toLowerCase(), substitute.email]);
    expect(await listAnswers(substitute, post)).toHaveLength(1);
  });

  test('reaches the open socket of the new teacher', async () => {
    const forum = await createClass(await createLecturer(server));
    const substitute = await createLecturer(server);
    const socket = await connectSocket(server, substitute);
    await runAdmin(server, ['appoint-teacher', forum.id, substitute.email]);
    expect(await socket.waitForEvent('membership:changed')).toMatchObject({
      forumId: forum.id,
      status: 'active',
    });
  });

  test('refuses a student without adding them', async () => {
    const lecturer = await createLecturer(server);
    const forum = await createClass(lecturer);
    const { email } = await createStudent(server);
    const { stderr } = await runAdmin(server, ['appoint-teacher', forum.id, email]);
    expect(stderr).toContain('is not a lecturer');
    expect(await getForum(lecturer, forum)).toMatchObject({ memberCount: 1 });
  });

  test('refuses a discussion forum', async () => {
    const lecturer = await createLecturer(server);
    const forum = await createForum(lecturer);
    const { stderr } = await runAdmin(server, ['appoint-teacher', forum.id, lecturer.email]);
    expect(stderr).toContain('is not a class');
  });
});

describe('appoint-owner', () => {
  test('moves the ownership but not the teaching', async () => {
    const { lecturer, student, forum } = await createClassWithAssignment(server);
    await runAdmin(server, ['appoint-owner', forum.id, student.email]);
    expect((await getForum(student, forum)).membership).toMatchObject({
      role: 'owner',
      teaches: false,
    });
    expect((await getForum(lecturer, forum)).membership).toMatchObject({
      role: 'member',
      teaches: true,
    });
  });

  test('counts a new member once when repeated', async () => {
    const forum = await createForum(await createStudent(server));
    const owner = await createStudent(server);
    await runAdmin(server, ['appoint-owner', forum.id, owner.email]);
    await runAdmin(server, ['appoint-owner', forum.id, owner.email]);
    expect(await getForum(owner, forum)).toMatchObject({
      ownerId: owner.id,
      memberCount: 2,
      membership: { role: 'owner' },
    });
  });

  test('refuses a suspended account', async () => {
    const { student, forum } = await createClassWithAssignment(server);
    await runAdmin(server, ['suspend', student.email]);
    const { stderr } = await runAdmin(server, ['appoint-owner', forum.id, student.email]);
    expect(stderr).toContain('is suspended');
  });
});
