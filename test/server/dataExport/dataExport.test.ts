import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createClassWithAssignment, gradeAnswer, handInAnswer } from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { createForum, removeMember } from '../../support/forums';
import { createPost } from '../../support/posts';
import { castVote, createSurvey } from '../../support/surveys';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { downloadExport } from './downloadExport';

const server = await setUpTestServer();
const GRADE = { score: 60, feedback: 'Check the base case' };

async function createGradedAnswer(assignmentFields = {}) {
  const scene = await createClassWithAssignment(server, assignmentFields);
  const answer = await handInAnswer(scene.student, scene.post, { text: 'Решение 作业' });
  await gradeAnswer(scene.lecturer, answer, GRADE);
  return scene;
}

test('has every version of an answer with its own grade', async () => {
  const { student, post } = await createGradedAnswer();
  await handInAnswer(student, post, { text: 'Second try' });

  expect((await downloadExport(student)).readSection('answers')).toMatchObject([
    { forumName: 'Algorithms', title: 'Problem set 4', text: 'Решение 作业', ...GRADE },
    { versionNumber: 2, text: 'Second try', score: null },
  ]);
});

test('does not change when a held score is given', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server, { holdScores: true });
  const answer = await handInAnswer(student, post);
  await server.waitForJobs();
  const { allText } = await downloadExport(student);

  await gradeAnswer(lecturer, answer, GRADE);
  await server.waitForJobs();

  expect((await downloadExport(student)).allText).toBe(allText);
});

test('gives a removed member their answer, without the names of the class and assignment', async () => {
  const { lecturer, student, forum } = await createGradedAnswer();
  await removeMember(lecturer, forum, student);

  const archive = await downloadExport(student);

  expect(archive.readSection('answers')).toMatchObject([{ text: 'Решение 作业', ...GRADE }]);
  expect(archive.allText).not.toMatch(/Algorithms|Problem set 4/);
});

test('has nothing of a classmate’s answer', async () => {
  const { classmate } = await createGradedAnswer();

  expect((await downloadExport(classmate)).readSection('answers')).toEqual([]);
});

test('has the options of a survey, and the labels of a vote', async () => {
  const student = await createStudent(server);
  await castVote(student, await createSurvey(student, await createForum(student)), 'No');

  const { readSection } = await downloadExport(student);

  expect(readSection('posts')).toMatchObject([{ details: { options: ['Yes', 'No'] } }]);
  expect(readSection('votes')).toMatchObject([{ choices: ['No'] }]);
});

test('keeps two files of the same name apart', async () => {
  const student = await createStudent(server);
  const first = await uploadFile(student, { fileName: 'notes.txt', content: 'first' });
  const second = await uploadFile(student, { fileName: 'notes.txt', content: 'second' });
  await createPost(student, await createForum(student), { attachmentIds: [first.id, second.id] });

  const { readSection, readText } = await downloadExport(student);

  expect(readSection('posts')[0].files.map(readText)).toEqual(['first', 'second']);
});

test('lists the records of several batches once each, in order', async () => {
  const student = await createStudent(server);
  const post = await createPost(student, await createForum(student));
  await server.selectRows(
    `INSERT INTO comments (id, post_id, author_id, sequence, body, created_at)
     SELECT gen_random_uuid(), $1, $2, number, number, now() FROM generate_series(1, 450) AS number`,
    [post.id, student.id],
  );

  const comments = (await downloadExport(student)).readSection('comments');

  expect(comments.map(({ body }) => Number(body))).toEqual(
    Array.from({ length: 450 }, (_, index) => index + 1),
  );
});

test('a signed link stops working at sign-out', async () => {
  const student = await createStudent(server);
  const { url } = await requireSuccess(student.post('/me/export.zip/link'));
  await requireSuccess(server.signedOut.get(url));

  await requireSuccess(student.post('/auth/signout'));

  expect((await server.signedOut.get(url)).status).toBe(401);
});
