import { requireSuccess } from '../../support/apiClient';
import { addCoLecturer, addMembers, createClass, leaveForum } from '../../support/forums';
import type { TestServer } from '../../support/testServer';
import { createLecturer, createStudent, type TestUser } from '../../support/users';

/** Creates a private class. The student joins before the co-lecturer. */
export async function createStaffedClass(server: TestServer, fields = {}) {
  const owner = await createLecturer(server, 'Mara Okafor');
  const student = await createStudent(server, 'Jun Lindqvist');
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  const forum = await createClass(owner, fields);
  await addMembers(owner, forum, student);
  server.clock.advanceBy(1_000);
  await addCoLecturer(owner, forum, coLecturer);
  return { forum, owner, student, coLecturer };
}

/** Creates a class that has passed to a student and still has a teacher. */
export async function createStudentOwnedClass(server: TestServer) {
  const { forum, owner, student, coLecturer } = await createStaffedClass(server);
  await leaveForum(owner, forum);
  return { forum, studentOwner: student, teacher: coLecturer };
}

export function createStudents(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => createStudent(server)));
}

/** Follows nextCursor to the end of a list. */
export async function listAllItems(user: TestUser, path: string, params = {}) {
  const items = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({ ...params, cursor });
    const page = await requireSuccess(user.get(`${path}?${query}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function listMembers(user: TestUser, forum: { id: string }, params = {}) {
  return listAllItems(user, `/forums/${forum.id}/members`, params);
}
