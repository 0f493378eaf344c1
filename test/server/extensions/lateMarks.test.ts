import { describe, expect, test } from 'vitest';
import {
  createClassWithAssignment,
  getAnswerStatistics,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
  listAnswers,
  updateAssignment,
} from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

const SUNDAY = '2027-03-28T12:00:00.000Z';
const MONDAY = '2027-03-29T12:00:00.000Z';
const TUESDAY = '2027-03-30T12:00:00.000Z';
const WEDNESDAY = '2027-03-31T12:00:00.000Z';

/** The assignment was due on Monday, and both students hand in late on Tuesday. */
async function createCourseWithLateAnswers() {
  server.clock.freezeAt(SUNDAY);
  const course = await createClassWithAssignment(server, { dueAt: MONDAY, allowLate: true });
  server.clock.freezeAt(TUESDAY);
  const answer = await handInAnswer(course.student, course.post);
  await handInAnswer(course.classmate, course.post);
  return { ...course, answer };
}

describe('an extension that covers a late answer', () => {
  test('clears the late mark of that student only', async () => {
    const { lecturer, student, classmate, post } = await createCourseWithLateAnswers();
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
    expect(await getOwnAnswer(student, post)).toMatchObject({ late: false });
    expect(await getOwnAnswer(classmate, post)).toMatchObject({ late: true });
    expect(await getAnswerStatistics(lecturer, post)).toMatchObject({ lateCount: 1 });
  });

  test('keeps the score', async () => {
    const { lecturer, student, post, answer } = await createCourseWithLateAnswers();
    await gradeAnswer(lecturer, answer, { score: 70 });
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
    expect(await getOwnAnswer(student, post)).toMatchObject({ score: 70 });
  });

  test('is announced to the graders and to no classmate', async () => {
    const { lecturer, student, classmate, post, answer } = await createCourseWithLateAnswers();
    const lecturerSocket = await connectSocket(server, lecturer);
    const classmateSocket = await connectSocket(server, classmate);
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
    expect(await lecturerSocket.collectEvents('lateMarks:cleared')).toEqual([
      { postId: post.id, answerIds: [answer.id] },
    ]);
    expect(await classmateSocket.collectEvents()).toEqual([]);
  });

  test('is announced to the student’s devices', async () => {
    const { lecturer, student, post } = await createCourseWithLateAnswers();
    const socket = await connectSocket(server, student);
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
    expect(await socket.collectEvents('ownAnswer:changed')).toEqual([{ postId: post.id }]);
  });
});

test('a later due time for the class clears every late mark', async () => {
  const { lecturer, post } = await createCourseWithLateAnswers();
  await updateAssignment(lecturer, post, { dueAt: WEDNESDAY });
  expect(await listAnswers(lecturer, post)).toMatchObject([{ late: false }, { late: false }]);
});

test('a due time that is refused for lack of confirmation keeps the late marks', async () => {
  const { lecturer, student, post } = await createCourseWithLateAnswers();
  await listAnswers(student, post);
  const response = await lecturer.patch(`/posts/${post.id}`, { assignment: { dueAt: WEDNESDAY } });
  expect(response.status).toBe(409);
  expect(await getAnswerStatistics(lecturer, post)).toMatchObject({ lateCount: 2 });
});

test('an edit that keeps the due time keeps the late marks', async () => {
  const { lecturer, post } = await createCourseWithLateAnswers();
  await updateAssignment(lecturer, post, { title: 'Problem set 5', dueAt: MONDAY });
  expect(await getAnswerStatistics(lecturer, post)).toMatchObject({ lateCount: 2 });
});
