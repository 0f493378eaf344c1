import { addMembers, createClass } from '../../support/forums';
import type { TestServer } from '../../support/testServer';
import { createLecturer, createStudent } from '../../support/users';

/** Creates a private class with its lecturer and two students. */
export async function setUpClass(server: TestServer) {
  const lecturer = await createLecturer(server);
  const student = await createStudent(server);
  const classmate = await createStudent(server, 'Amira Benali');
  const forum = await createClass(lecturer);
  await addMembers(lecturer, forum, student, classmate);
  return { lecturer, student, classmate, forum, feedPath: `/forums/${forum.id}/posts` };
}
