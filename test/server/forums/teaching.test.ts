import { describe, expect, test } from 'vitest';
import { createStaffedClass, createStudentOwnedClass } from '../../support/classes';
import { addCoLecturer, getForum, getMemberPath, joinByCode } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createClassWithJoiningLecturer(visibility: string) {
  const staffedClass = await createStaffedClass(server, { visibility });
  const lecturer = await createLecturer(server, 'Olena Koval');
  await joinByCode(lecturer, staffedClass.forum);
  return { ...staffedClass, lecturer, lecturerPath: getMemberPath(staffedClass.forum, lecturer) };
}

describe('appointing a co-lecturer', () => {
  test('a lecturer approved as a member does not teach', async () => {
    const { owner, lecturerPath } = await createClassWithJoiningLecturer('private');
    const { body } = await owner.patch(lecturerPath, { status: 'active' });
    expect(body).toMatchObject({ status: 'active', teaches: false });
  });

  test('any teacher can approve a lecturer as co-lecturer', async () => {
    const { coLecturer, lecturerPath } = await createClassWithJoiningLecturer('private');
    const { body } = await coLecturer.patch(lecturerPath, { status: 'active', teaches: true });
    expect(body).toMatchObject({ status: 'active', teaches: true });
  });

  test('a pending lecturer cannot teach without approval', async () => {
    const { owner, lecturerPath } = await createClassWithJoiningLecturer('private');
    expect((await owner.patch(lecturerPath, { teaches: true })).status).toBe(409);
  });

  test('a student is refused, and their request stays pending', async () => {
    const { forum, owner } = await createStaffedClass(server);
    const requester = await createStudent(server);
    await joinByCode(requester, forum);
    const response = await owner.patch(getMemberPath(forum, requester), {
      status: 'active',
      teaches: true,
    });
    expect(response.body.error.fields).toEqual({ teaches: 'Only a lecturer can be a co-lecturer' });
    expect((await getForum(owner, forum)).requestCount).toBe(1);
  });

  test('a lecturer cannot appoint themselves', async () => {
    const { lecturer, lecturerPath } = await createClassWithJoiningLecturer('public');
    expect((await lecturer.patch(lecturerPath, { teaches: true })).status).toBe(403);
  });

  test('a lecturer who inherits the class cannot appoint themselves', async () => {
    const { forum, owner, lecturer, lecturerPath } = await createClassWithJoiningLecturer('public');
    await owner.delete(`${getMemberPath(forum, owner)}?successorId=${lecturer.id}`);
    expect((await lecturer.patch(lecturerPath, { teaches: true })).status).toBe(403);
    expect((await getForum(lecturer, forum)).membership).toMatchObject({
      role: 'owner',
      teaches: false,
    });
  });
});

describe('a lecturer who joins a public class', () => {
  test('is shown to its teachers', async () => {
    const { forum, coLecturer, lecturer } = await createClassWithJoiningLecturer('public');
    expect((await getForum(coLecturer, forum)).newLecturerCount).toBe(1);
    expect(await listAllPages(coLecturer, `/forums/${forum.id}/new-lecturers`)).toMatchObject([
      { userId: lecturer.id, email: lecturer.email, teaches: false },
    ]);
  });

  test('is not reported to other members', async () => {
    const { forum, student } = await createClassWithJoiningLecturer('public');
    expect((await getForum(student, forum)).newLecturerCount).toBe(0);
    expect((await student.get(`/forums/${forum.id}/new-lecturers`)).status).toBe(403);
  });

  test.each([true, false])(
    'is no longer new once a teacher sets teaches to %s',
    async (teaches) => {
      const { forum, owner, lecturerPath } = await createClassWithJoiningLecturer('public');
      await owner.patch(lecturerPath, { teaches });
      expect((await getForum(owner, forum)).newLecturerCount).toBe(0);
    },
  );
});

describe('ending a co-lecturer’s teaching', () => {
  test('a teaching owner can revoke it', async () => {
    const { forum, owner, coLecturer } = await createStaffedClass(server);
    await owner.patch(getMemberPath(forum, coLecturer), { teaches: false });
    expect((await getForum(coLecturer, forum)).membership.teaches).toBe(false);
  });

  test('a co-lecturer can neither demote nor remove another teacher', async () => {
    const { forum, owner, coLecturer } = await createStaffedClass(server);
    const otherCoLecturer = await createLecturer(server);
    await addCoLecturer(owner, forum, otherCoLecturer);
    for (const teacher of [owner, otherCoLecturer]) {
      const teacherPath = getMemberPath(forum, teacher);
      expect((await coLecturer.patch(teacherPath, { teaches: false })).status).toBe(403);
      expect((await coLecturer.delete(teacherPath)).status).toBe(403);
    }
  });

  test('an owner who does not teach can neither demote nor remove a teacher', async () => {
    const { forum, studentOwner, teacher } = await createStudentOwnedClass(server);
    const teacherPath = getMemberPath(forum, teacher);
    expect((await studentOwner.patch(teacherPath, { teaches: false })).status).toBe(403);
    expect((await studentOwner.delete(teacherPath)).status).toBe(403);
  });
});
