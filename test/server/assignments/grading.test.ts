import { expect, test } from 'vitest';
import {
  createClassWithAssignment,
  getAnswerStatistics,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { addCoLecturer } from '../../support/forums';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createAnswerToGrade() {
  const course = await createClassWithAssignment(server);
  await handInAnswer(course.student, course.post);
  const [answer] = await listAnswers(course.lecturer, course.post);
  /** Sends a grade for the revision that was current before any grading. */
  const sendGrade = (user, grade) =>
    user.put(`/answers/${answer.id}/grade`, { revision: answer.revision, ...grade });
  return { ...course, answer, sendGrade };
}

test('the student sees the score, the feedback, and who gave them and when', async () => {
  const { lecturer, student, post, answer } = await createAnswerToGrade();
  const gradedAt = new Date().toISOString();
  server.clock.freezeAt(gradedAt);
  await gradeAnswer(lecturer, answer, { score: 100, feedback: ' Check 2b. ' });
  expect(await getOwnAnswer(student, post)).toMatchObject({
    score: 100,
    feedback: 'Check 2b.',
    gradedBy: { id: lecturer.id },
    gradedAt,
  });
});

test('a score of 0 counts as graded', async () => {
  const { lecturer, post, answer } = await createAnswerToGrade();
  expect((await gradeAnswer(lecturer, answer, { score: 0 })).score).toBe(0);
  expect(await getAnswerStatistics(lecturer, post)).toMatchObject({
    studentCount: 2,
    answerCount: 1,
    gradedCount: 1,
  });
});

test('a null score makes the answer ungraded again', async () => {
  const { lecturer, post, answer } = await createAnswerToGrade();
  await gradeAnswer(lecturer, answer, { score: 40 });
  expect((await gradeAnswer(lecturer, answer, { score: null })).score).toBeNull();
  expect((await getAnswerStatistics(lecturer, post)).gradedCount).toBe(0);
});

test.each([
  [120, 'Score must be 0–100'],
  [-1, 'Score must be 0–100'],
  [1e21, 'Score must be 0–100'],
  [7.5, 'Score must be a whole number, in digits only'],
  ['7,5', 'Score must be a whole number, in digits only'],
  ['1e2', 'Score must be a whole number, in digits only'],
  [undefined, 'This is required'],
])('the score %j is refused with "%s"', async (score, message) => {
  const { lecturer, student, post, sendGrade } = await createAnswerToGrade();
  expect(await sendGrade(lecturer, { score })).toMatchObject({
    status: 400,
    body: { error: { message, fields: { score: message } } },
  });
  expect((await getOwnAnswer(student, post)).gradedAt).toBeNull();
});

test('a student cannot grade their own answer', async () => {
  const { student, sendGrade } = await createAnswerToGrade();
  expect((await sendGrade(student, { score: 100 })).status).toBe(403);
});

test('of two teachers who save the same revision, the second is shown the first’s grade', async () => {
  const { lecturer, student, forum, post, sendGrade } = await createAnswerToGrade();
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  await addCoLecturer(lecturer, forum, coLecturer);

  const responses = await Promise.all([
    sendGrade(lecturer, { score: 70 }),
    sendGrade(coLecturer, { score: 55 }),
  ]);
  const [accepted, refused] = responses.toSorted((left, right) => left.status - right.status);
  expect([accepted.status, refused.status]).toEqual([200, 409]);
  expect(refused.body.error.details.answer).toEqual(accepted.body);
  expect((await getOwnAnswer(student, post)).score).toBe(accepted.body.score);
});

test('a grade for a version that has been replaced is refused', async () => {
  const { lecturer, student, post, sendGrade } = await createAnswerToGrade();
  await handInAnswer(student, post, { text: 'Rewritten' });
  expect((await sendGrade(lecturer, { score: 60 })).status).toBe(409);
});

test('a resubmitted answer needs grading again, and the score stays with its version', async () => {
  const { lecturer, student, post, answer } = await createAnswerToGrade();
  await gradeAnswer(lecturer, answer, { score: 60, feedback: 'Incomplete' });
  await handInAnswer(student, post, { text: 'Rewritten' });

  expect(await listAnswers(lecturer, post)).toMatchObject([
    { id: answer.id, text: 'Rewritten', score: null, feedback: null },
  ]);
  expect((await lecturer.get(`/answers/${answer.id}/versions`)).body.items).toMatchObject([
    { text: answer.text, score: 60, feedback: 'Incomplete' },
  ]);
});

test('a changed grade keeps the record of the one before', async () => {
  const { lecturer, answer } = await createAnswerToGrade();
  await gradeAnswer(lecturer, answer, { score: 70 });
  await gradeAnswer(lecturer, answer, { score: 55 });
  const grades = await server.db.models.Grade.findAll({
    where: { graderId: lecturer.id },
    order: ['revision'],
  });
  expect(grades.map(({ score }) => score)).toEqual([70, 55]);
});
