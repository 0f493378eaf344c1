import { addCoLecturer, addMembers, createClass, leaveForum } from './forums';
import type { TestServer } from './testServer';
import { createLecturer, createStudent } from './users';

/** Creates a private class with its lecturer and two students. */
export async function setUpClass(server: TestServer) {
  const lecturer = await createLecturer(server);
  const student = await createStudent(server);
  const classmate = await createStudent(server, 'Amira Benali');
  const forum = await createClass(lecturer);
  await addMembers(lecturer, forum, student, classmate);
  return { lecturer, student, classmate, forum, feedPath: `/forums/${forum.id}/posts` };
}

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
