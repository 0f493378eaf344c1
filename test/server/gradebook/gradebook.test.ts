import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  createClassWithAssignment,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { addMembers, leaveForum } from '../../support/forums';
import { setStudentId } from '../../support/gradebook';
import { createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** Jun has a score of 0, and Amira's answer is not graded. */
async function createGradedClass(assignmentFields = {}) {
  const course = await createClassWithAssignment(server, assignmentFields);
  const answer = await handInAnswer(course.student, course.post);
  await gradeAnswer(course.lecturer, answer, { score: 0 });
  await handInAnswer(course.classmate, course.post);
  await setStudentId(server, course.forum, course.student, '00417');
  return { ...course, answer };
}

type Course = Awaited<ReturnType<typeof createClassWithAssignment>>;

function getGradebook({ lecturer, forum }: Course, suffix = '') {
  return requireSuccess(lecturer.get(`/forums/${forum.id}/gradebook${suffix}`));
}

async function getCsvRows(course: Course) {
  return Papa.parse<string[]>(String(await getGradebook(course, '.csv')), {
    skipEmptyLines: true,
    delimiter: ',',
  }).data;
}

async function listOwnGrades(user: TestUser, { forum }: Course) {
  return (await requireSuccess(user.get(`/forums/${forum.id}/grades`))).grades;
}

describe('the gradebook', () => {
  test('pages students by name, with their cells and total', async () => {
    const course = await createGradedClass();
    const firstPage = await getGradebook(course, '?limit=1');
    const lastPage = await getGradebook(course, `?limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([
      { student: { name: 'Amira Benali' }, totalScore: null },
    ]);
    expect(lastPage).toMatchObject({
      assignments: [{ postId: course.post.id, title: 'Problem set 4', maxScore: 100 }],
      items: [
        { studentId: '00417', cells: [{ answerId: course.answer.id, score: 0 }], totalScore: 0 },
      ],
      nextCursor: null,
    });
  });

  test('finds a student by part of their name', async () => {
    const { items } = await getGradebook(await createGradedClass(), '?q=LIND');
    expect(items).toMatchObject([{ student: { name: 'Jun Lindqvist' } }]);
  });

  test('has no score for an answer that was resubmitted after grading', async () => {
    const course = await createGradedClass();
    await handInAnswer(course.student, course.post, { text: 'Second attempt' });
    expect((await getGradebook(course)).items[1].cells).toMatchObject([{ score: null }]);
  });

  test('keeps a former member only if they answered, and without their address', async () => {
    const course = await createClassWithAssignment(server);
    await handInAnswer(course.student, course.post);
    await leaveForum(course.student, course.forum);
    await leaveForum(course.classmate, course.forum);

    expect((await getGradebook(course)).items).toMatchObject([
      { student: { id: course.student.id }, isMember: false, email: null },
    ]);
  });

  test('keeps the scores of a removed assignment out of the total', async () => {
    const course = await createGradedClass();
    await course.lecturer.delete(`/posts/${course.post.id}`);
    const { assignments, items } = await getGradebook(course);

    expect(assignments).toMatchObject([{ title: 'Removed assignment', isRemoved: true }]);
    expect(items[1]).toMatchObject({ cells: [{ score: 0 }], totalScore: null });
  });

  test.each(['', '.csv', '.xlsx'])(
    'gradebook%s takes no more statements as the class grows',
    async (suffix) => {
      const course = await createGradedClass();
      await server.waitForJobs();
      const statementsBefore = await server.recordStatements(() => getGradebook(course, suffix));
      const newStudent = await createStudent(server);
      await addMembers(course.lecturer, course.forum, newStudent);
      await handInAnswer(newStudent, await createAssignment(course.lecturer, course.forum));
      await server.waitForJobs();

      const statementsAfter = await server.recordStatements(() => getGradebook(course, suffix));
      expect(statementsAfter).toHaveLength(statementsBefore.length);
    },
  );
});

describe('the exports', () => {
  test('a CSV has a row for everyone, empty for ungraded and 0 for zero', async () => {
    const course = await createGradedClass();
    const absentStudent = await createStudent(server, 'Ólena "Lena" Koval, Jr');
    await addMembers(course.lecturer, course.forum, absentStudent);

    expect(await getCsvRows(course)).toEqual([
      ['Name', 'Email', 'Student ID', 'Problem set 4 (out of 100)', 'Total'],
      ['Amira Benali', course.classmate.email, '', '', ''],
      ['Jun Lindqvist', course.student.email, '00417', '0', '0'],
      [absentStudent.name, absentStudent.email, '', '', ''],
    ]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Jun;=1+1', "Jun;'=1+1"],
  ])('a CSV writes the name or title %s as text', async (text, expected) => {
    const course = await createClassWithAssignment(server, { title: text });
    await addMembers(course.lecturer, course.forum, await createStudent(server, text));

    expect((await getCsvRows(course)).flat()).toEqual(
      expect.arrayContaining([expected, `${expected} (out of 100)`]),
    );
  });

  test('an XLSX has scores as numbers and student IDs as text', async () => {
    const course = await createGradedClass();
    const [, ...rows] = await readSheet(await getGradebook(course, '.xlsx'));

    expect(rows).toEqual([
      ['Amira Benali', course.classmate.email, null, null, null],
      ['Jun Lindqvist', course.student.email, '00417', 0, 0],
    ]);
  });

  test('an XLSX keeps a name with formula and markup characters as text', async () => {
    const course = await createClassWithAssignment(server);
    await addMembers(course.lecturer, course.forum, await createStudent(server, '=1&"<f>"'));
    const workbook = await getGradebook(course, '.xlsx');

    expect((await readSheet(workbook)).flat()).toContain('=1&"<f>"');
    expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });
});

describe('my grades', () => {
  test('list every assignment with only my own score', async () => {
    const course = await createGradedClass();
    await createAssignment(course.lecturer, course.forum, { title: 'Essay' });

    expect(await listOwnGrades(course.student, course)).toMatchObject([
      { assignment: { title: 'Essay', myAnswer: null } },
      { postId: course.post.id, assignment: { myAnswer: { score: 0 } } },
    ]);
    expect((await listOwnGrades(course.classmate, course))[1].assignment.myAnswer.score).toBeNull();
  });

  test('do not change when a held score is given', async () => {
    const course = await createClassWithAssignment(server, { holdScores: true });
    const answer = await handInAnswer(course.student, course.post);
    const gradesBefore = await listOwnGrades(course.student, course);
    await gradeAnswer(course.lecturer, answer, { score: 87 });

    expect(await listOwnGrades(course.student, course)).toEqual(gradesBefore);
  });
});
