import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createClassWithAssignment,
  endAssignment,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
  updateAssignment,
} from '../../support/assignments';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const GRADE = { score: 87, feedback: 'Check the bound in 2b.' };
const NO_GRADE = { score: null, feedback: null, gradedBy: null, gradedAt: null };

async function createHeldAnswer() {
  const course = await createClassWithAssignment(server, { holdScores: true });
  return { ...course, answer: await handInAnswer(course.student, course.post) };
}

function releaseScores(lecturer, post) {
  return requireSuccess(lecturer.delete(`/posts/${post.id}/score-hold`));
}

test('a held grade changes no response that its student can request', async () => {
  const { lecturer, student, forum, post, answer } = await createHeldAnswer();
  await endAssignment(lecturer, post);
  const paths = [
    '/forums',
    `/forums/${forum.id}/posts`,
    `/posts/${post.id}`,
    `/posts/${post.id}/answer`,
    `/posts/${post.id}/answers`,
    `/answers/${answer.id}`,
  ];
  const readResponses = () => Promise.all(paths.map((path) => requireSuccess(student.get(path))));
  const responsesBefore = await readResponses();
  await gradeAnswer(lecturer, answer, GRADE);
  expect(await readResponses()).toEqual(responsesBefore);
});

test('a held grade sends its student no event', async () => {
  const { lecturer, student, answer } = await createHeldAnswer();
  await server.services.events.flush();
  const socket = await connectSocket(server, student);
  await gradeAnswer(lecturer, answer, GRADE);
  await server.services.events.flush();
  expect(await socket.collectEvents()).toEqual([]);
});

test('a held grade sends no mail', async () => {
  const { lecturer, answer } = await createHeldAnswer();
  await server.waitForJobs();
  const mailCount = server.mailbox.mails.length;
  await gradeAnswer(lecturer, answer, GRADE);
  await server.waitForJobs();
  expect(server.mailbox.mails).toHaveLength(mailCount);
});

test('an earlier version hides its held grade', async () => {
  const { lecturer, student, post, answer } = await createHeldAnswer();
  await gradeAnswer(lecturer, answer, GRADE);
  await handInAnswer(student, post);
  expect((await student.get(`/answers/${answer.id}/versions`)).body.items).toMatchObject([
    NO_GRADE,
  ]);
});

test('a teacher sees a held grade', async () => {
  const { lecturer, answer } = await createHeldAnswer();
  expect(await gradeAnswer(lecturer, answer, GRADE)).toMatchObject(GRADE);
});

test('editing the assignment cannot release its scores', async () => {
  const { lecturer, post } = await createHeldAnswer();
  const { assignment } = await updateAssignment(lecturer, post, {
    title: 'Set 5',
    holdScores: false,
  });
  expect(assignment.holdScores).toBe(true);
});

test('a release shows the student their grade', async () => {
  const { lecturer, student, post, answer } = await createHeldAnswer();
  await gradeAnswer(lecturer, answer, GRADE);
  await releaseScores(lecturer, post);
  expect(await getOwnAnswer(student, post)).toMatchObject(GRADE);
});

test('two concurrent releases send one event, to graded students only', async () => {
  const { lecturer, student, classmate, post, answer } = await createHeldAnswer();
  await handInAnswer(classmate, post);
  await gradeAnswer(lecturer, answer, { score: 0 });
  const studentSocket = await connectSocket(server, student);
  const classmateSocket = await connectSocket(server, classmate);
  await Promise.all([releaseScores(lecturer, post), releaseScores(lecturer, post)]);
  expect(await studentSocket.collectEvents('answer:graded')).toMatchObject([
    { answer: { id: answer.id, score: 0 } },
  ]);
  expect(await classmateSocket.collectEvents('answer:graded')).toEqual([]);
});

test('the scores of a removed assignment can be released', async () => {
  const { lecturer, student, post, answer } = await createHeldAnswer();
  await gradeAnswer(lecturer, answer, GRADE);
  await requireSuccess(lecturer.delete(`/posts/${post.id}`));
  await releaseScores(lecturer, post);
  expect(await getOwnAnswer(student, post)).toMatchObject(GRADE);
});

test('a hold that starts after grading hides the grade', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), GRADE);
  await requireSuccess(lecturer.put(`/posts/${post.id}/score-hold`));
  expect(await getOwnAnswer(student, post)).toMatchObject(NO_GRADE);
});
