import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createStaffedClass, createStudentOwnedClass } from '../../support/classes';
import { createClass, createForum, getForum, joinByCode } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

describe('creating a forum', () => {
  test('a student cannot create a class', async () => {
    const student = await createStudent(server);
    const response = await student.post('/forums', { type: 'class', name: 'Algorithms' });
    expect(response.status).toBe(403);
    expect(await listAllPages(student, '/forums')).toEqual([]);
  });

  test('a class is private by default, and its creator owns and teaches it', async () => {
    const lecturer = await createLecturer(server);
    const response = await lecturer.post('/forums', { type: 'class', name: ' Algorithms ' });
    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: 'Algorithms',
      visibility: 'private',
      joinCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      ownerId: lecturer.id,
      memberCount: 1,
      membership: { role: 'owner', teaches: true },
    });
  });

  test('a lecturer does not teach a discussion forum', async () => {
    const forum = await createForum(await createLecturer(server));
    expect(forum.membership.teaches).toBe(false);
  });

  test.each(['😀'.repeat(80), `$1 $$ :name ? 'q' \\ <b>`])(
    'the name %s is stored as sent',
    async (name) => {
      const forum = await createForum(await createStudent(server), { name });
      expect(forum.name).toBe(name);
    },
  );

  test.each([
    ['name', { name: '😀'.repeat(2) }],
    ['name', { name: '😀'.repeat(81) }],
    ['name', { name: '     ' }],
    ['description', { description: 'x'.repeat(501) }],
    ['courseCode', { courseCode: 'x'.repeat(21) }],
    ['courseCode', { type: 'discussion', courseCode: 'CS 201' }],
    ['visibility', { visibility: 'secret' }],
    ['type', { type: 'club' }],
  ])('an invalid %s is named in the 400 (%#)', async (fieldName, fields) => {
    const lecturer = await createLecturer(server);
    const response = await lecturer.post('/forums', {
      type: 'class',
      name: 'Algorithms',
      ...fields,
    });
    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });

  test('concurrent retries with one clientId create one forum', async () => {
    const student = await createStudent(server);
    const clientId = randomUUID();
    const results = await Promise.all([1, 2, 3, 4].map(() => createForum(student, { clientId })));
    expect(new Set(results.map(({ id }) => id)).size).toBe(1);
    expect(await listAllPages(student, '/forums')).toHaveLength(1);
  });

  test('a clientId is scoped to its user', async () => {
    const clientId = randomUUID();
    const first = await createForum(await createStudent(server), { clientId });
    const second = await createForum(await createStudent(server), { clientId });
    expect(second.id).not.toBe(first.id);
  });
});

describe('reading a forum as a non-member', () => {
  test.each([
    ['public', 403],
    ['private', 404],
  ])('a %s forum gives %i', async (visibility, expectedStatus) => {
    const forum = await createForum(await createStudent(server), { visibility });
    const nonMember = await createStudent(server);
    for (const suffix of ['', '/members', '/new-lecturers', '/leave-preview']) {
      expect((await nonMember.get(`/forums/${forum.id}${suffix}`)).status).toBe(expectedStatus);
    }
  });

  test('the refusal of a public forum has its summary and nothing more', async () => {
    const forum = await createForum(await createStudent(server), { visibility: 'public' });
    const nonMember = await createStudent(server);
    const { body } = await nonMember.get(`/forums/${forum.id}`);
    const { id, type, name, description, courseCode, visibility, memberCount } = forum;
    const summary = { id, type, name, description, courseCode, visibility, memberCount };
    expect(body.error.details).toEqual(summary);
  });

  test('the refusal of a private forum does not name it', async () => {
    const forum = await createForum(await createStudent(server), { visibility: 'private' });
    const nonMember = await createStudent(server);
    const { body } = await nonMember.get(`/forums/${forum.id}`);
    expect(JSON.stringify(body)).not.toContain(forum.name);
  });

  test('a pending request gives no access', async () => {
    const forum = await createClass(await createLecturer(server));
    const student = await createStudent(server);
    await joinByCode(student, forum);
    const response = await student.get(`/forums/${forum.id}`);
    expect(response).toMatchObject({
      status: 403,
      body: { error: { message: 'Request pending' } },
    });
  });
});

describe('editing a forum', () => {
  test('only the given fields change', async () => {
    const owner = await createLecturer(server);
    const forum = await createClass(owner, { description: 'Graphs and sorting' });
    const { body } = await owner.patch(`/forums/${forum.id}`, {
      name: 'Costs in $1',
      type: 'discussion',
    });
    expect(body).toEqual({ ...forum, name: 'Costs in $1' });
  });

  test('an empty course code clears it', async () => {
    const owner = await createLecturer(server);
    const forum = await createClass(owner);
    const { body } = await owner.patch(`/forums/${forum.id}`, { courseCode: ' ' });
    expect(body.courseCode).toBeNull();
  });

  test('nobody but the owner edits it or renews its code', async () => {
    const { forum, student, coLecturer } = await createStaffedClass(server);
    for (const user of [student, coLecturer]) {
      expect((await user.patch(`/forums/${forum.id}`, { name: 'Renamed' })).status).toBe(403);
      expect((await user.post(`/forums/${forum.id}/join-code`)).status).toBe(403);
    }
  });

  test('an owner who does not teach cannot make a class public', async () => {
    const { forum, studentOwner } = await createStudentOwnedClass(server);
    const response = await studentOwner.patch(`/forums/${forum.id}`, { visibility: 'public' });
    expect(response.status).toBe(403);
    expect((await getForum(studentOwner, forum)).visibility).toBe('private');
  });

  test('renewing the join code invalidates the previous one', async () => {
    const owner = await createLecturer(server);
    const student = await createStudent(server);
    const forum = await createClass(owner);
    const { body: renewedForum } = await owner.post(`/forums/${forum.id}/join-code`);
    expect((await student.post('/memberships', { joinCode: forum.joinCode })).status).toBe(404);
    expect((await joinByCode(student, renewedForum)).status).toBe('pending');
  });
});
