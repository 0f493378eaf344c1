import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  getAnswerStatistics,
  getTimeInDays,
  gradeAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { addCoLecturer, addMembers, createClass, leaveForum } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** Amira has 99, Diego resubmitted after a grade, Élodie has 0, Noor was late, two are missing. */
async function createGradedClass() {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const names = ['Tom', 'Noor', 'Élodie', 'Diego', 'ben', 'Amira'];
  const students = await Promise.all(names.map((name) => createStudent(server, name)));
  const [, noor, elodie, diego, , amira] = students;
  await addMembers(lecturer, forum, ...students);
  const post = await createAssignment(lecturer, forum, { allowLate: true });
  await gradeAnswer(lecturer, await handInAnswer(amira, post), { score: 99 });
  await gradeAnswer(lecturer, await handInAnswer(elodie, post), { score: 0 });
  await gradeAnswer(lecturer, await handInAnswer(diego, post), { score: 60 });
  await handInAnswer(diego, post);
  await endAssignment(lecturer, post);
  await handInAnswer(noor, post);
  return { lecturer, student: amira, post };
}

const gradedClass = await createGradedClass();

function listMissingStudents({ lecturer, post }) {
  return listAllPages(lecturer, `/posts/${post.id}/missing-students?limit=1`);
}

test.each([
  ['all', ['Amira', 'Diego', 'Élodie', 'Noor']],
  ['toGrade', ['Diego', 'Noor']],
  ['graded', ['Amira', 'Élodie']],
  ['late', ['Noor']],
])('the filter %s pages through its answers by name', async (filter, expectedNames) => {
  const { lecturer, post } = gradedClass;
  const answers = await listAllPages(
    lecturer,
    `/posts/${post.id}/answers?limit=1&filter=${filter}`,
  );
  expect(answers.map(({ student }) => student.name)).toEqual(expectedNames);
});

test.each(['toGrade', 'graded', 'late'])('a student cannot use the filter %s', async (filter) => {
  const { student, post } = gradedClass;
  expect((await student.get(`/posts/${post.id}/answers?filter=${filter}`)).status).toBe(403);
});

test.each([
  ['q=ELOD', ['Élodie']],
  ['q=die', ['Diego', 'Élodie']],
  ['q=go+die', ['Diego']],
  ['q=die&filter=graded', ['Élodie']],
  ['q=%25', []],
  ['q=', ['Amira', 'Diego', 'Élodie', 'Noor']],
])('the search %s pages through the answers of %j', async (query, expectedNames) => {
  const { lecturer, post } = gradedClass;
  const answers = await listAllPages(lecturer, `/posts/${post.id}/answers?limit=1&${query}`);
  expect(answers.map(({ student }) => student.name)).toEqual(expectedNames);
});

test('a search of the missing students omits matches who have answered', async () => {
  const { lecturer, post } = gradedClass;
  const students = await listAllPages(lecturer, `/posts/${post.id}/missing-students?q=O`);
  expect(students).toMatchObject([{ name: 'Tom' }]);
});

test.each(['answers', 'missing-students'])('a student cannot search the %s', async (list) => {
  const { student, post } = gradedClass;
  expect((await student.get(`/posts/${post.id}/${list}?q=Tom`)).status).toBe(403);
});

test('an answer moves in the list when its student changes name', async () => {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  await handInAnswer(student, post);
  await handInAnswer(classmate, post);
  await requireSuccess(student.patch('/me', { name: 'Aaron Lindqvist' }));
  expect((await listAnswers(lecturer, post))[0].student.id).toBe(student.id);
});

test('the statistics count only the scores of latest versions', async () => {
  expect(await getAnswerStatistics(gradedClass.lecturer, gradedClass.post)).toMatchObject({
    studentCount: 6,
    answerCount: 4,
    gradedCount: 2,
    lateCount: 1,
    medianScore: 49.5,
    histogram: [1, 0, 0, 0, 0, 0, 0, 0, 0, 1].map((count) => ({ count })),
  });
});

test('the missing students are paged by name', async () => {
  expect(await listMissingStudents(gradedClass)).toMatchObject([{ name: 'ben' }, { name: 'Tom' }]);
});

test('teachers and former members are not missing', async () => {
  const course = await createClassWithAssignment(server);
  await addCoLecturer(course.lecturer, course.forum, await createLecturer(server));
  await leaveForum(course.classmate, course.forum);
  expect(await listMissingStudents(course)).toMatchObject([{ id: course.student.id }]);
});

test('a missing student is listed with the end of their extension', async () => {
  const course = await createClassWithAssignment(server);
  const dueAt = getTimeInDays(9);
  await grantExtension(course.lecturer, course.post, course.student, { dueAt });
  expect(await listMissingStudents(course)).toMatchObject([
    { extendedUntil: null },
    { extendedUntil: dueAt },
  ]);
});

test('the grade history names who gave each grade of each version, newest first', async () => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  await addCoLecturer(lecturer, forum, coLecturer);
  const answer = await handInAnswer(student, post);
  await gradeAnswer(lecturer, answer, { score: 60 });
  await gradeAnswer(coLecturer, answer, { score: 55, feedback: 'Check 2b.' });
  await handInAnswer(student, post);
  await gradeAnswer(lecturer, answer, { score: 80 });

  expect(await listAllPages(lecturer, `/answers/${answer.id}/grades?limit=2`)).toMatchObject([
    { versionNumber: 2, score: 80, gradedBy: { id: lecturer.id } },
    { versionNumber: 1, score: 55, gradedBy: { id: coLecturer.id }, feedback: 'Check 2b.' },
    { versionNumber: 1, score: 60, gradedBy: { id: lecturer.id } },
  ]);
});
