import { describe, expect, test } from 'vitest';
import {
  createClassWithAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { addMembers, leaveForum, removeMember } from '../../support/forums';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** The classmate has handed in an answer with one file. */
async function createAnsweredAssignment(assignmentFields = {}) {
  const course = await createClassWithAssignment(server, assignmentFields);
  const file = await uploadFile(course.classmate);
  const answer = await handInAnswer(course.classmate, course.post, { attachmentIds: [file.id] });
  return { ...course, answer, filePath: `/attachments/${file.id}` };
}

describe('while the assignment is open', () => {
  test('a student is refused the list and a single answer', async () => {
    const { student, post, answer } = await createAnsweredAssignment();
    const refusal = { status: 403, body: { error: { message: 'Available after the deadline' } } };
    expect(await student.get(`/posts/${post.id}/answers`)).toMatchObject(refusal);
    expect(await student.get(`/answers/${answer.id}`)).toMatchObject(refusal);
  });

  test('an answer’s file opens only for its student and the graders', async () => {
    const { lecturer, student, classmate, filePath } = await createAnsweredAssignment();
    expect((await classmate.get(filePath)).status).toBe(200);
    expect((await lecturer.get(filePath)).status).toBe(200);
    expect((await student.get(filePath)).status).toBe(404);
  });
});

describe('after the end', () => {
  test('a student receives only the name, text and files of a classmate’s answer', async () => {
    const { lecturer, student, post, answer } = await createAnsweredAssignment();
    await gradeAnswer(lecturer, answer, { score: 87, feedback: 'Elegant proof' });
    await endAssignment(lecturer, post);

    const { id, postId, text, attachments } = answer;
    const expectedAnswer = { id, postId, student: answer.student, text, attachments };
    expect(await listAnswers(student, post)).toEqual([expectedAnswer]);
    expect((await student.get(`/answers/${id}`)).body).toEqual(expectedAnswer);
  });

  test('a student’s own answer is listed with its score', async () => {
    const { lecturer, classmate, post, answer } = await createAnsweredAssignment();
    await gradeAnswer(lecturer, answer, { score: 87 });
    await endAssignment(lecturer, post);
    const [ownAnswer] = await listAnswers(classmate, post);
    expect(ownAnswer.score).toBe(87);
    expect(ownAnswer).not.toHaveProperty('revision');
  });

  test('opening a classmate’s file counts as having seen their answer', async () => {
    const { lecturer, student, post, filePath } = await createAnsweredAssignment();
    await endAssignment(lecturer, post);
    expect((await student.get(filePath)).status).toBe(200);
    const response = await lecturer.patch(`/posts/${post.id}`, { assignment: { allowLate: true } });
    expect(response.body.error.details.students).toMatchObject([{ id: student.id }]);
  });

  test('earlier versions and their files stay hidden from classmates', async () => {
    const { lecturer, student, classmate, post, answer, filePath } =
      await createAnsweredAssignment();
    await handInAnswer(classmate, post, { text: 'Without the file' });
    await endAssignment(lecturer, post);
    expect((await student.get(`/answers/${answer.id}/versions`)).status).toBe(403);
    expect((await student.get(filePath)).status).toBe(404);
    expect((await lecturer.get(filePath)).status).toBe(200);
  });

  test('a student who may answer late sees the others only after doing so', async () => {
    const { lecturer, student, post, filePath } = await createAnsweredAssignment({
      allowLate: true,
    });
    await endAssignment(lecturer, post);
    expect((await student.get(`/posts/${post.id}/answers`)).status).toBe(403);
    expect((await student.get(filePath)).status).toBe(404);
    await handInAnswer(student, post);
    expect(await listAnswers(student, post)).toHaveLength(2);
  });

  test('a removed member loses access, and their answer stays', async () => {
    const { lecturer, classmate, forum, post, filePath } = await createAnsweredAssignment();
    await endAssignment(lecturer, post);
    await removeMember(lecturer, forum, classmate);
    expect((await classmate.get(`/posts/${post.id}/answers`)).status).toBe(404);
    expect((await classmate.get(filePath)).status).toBe(404);
    expect(await listAnswers(lecturer, post)).toHaveLength(1);
  });
});

test('a deleted class takes its answers and their files with it', async () => {
  const { lecturer, student, classmate, forum, answer } = await createAnsweredAssignment();
  await gradeAnswer(lecturer, answer, { score: 87 });
  for (const member of [student, classmate, lecturer]) await leaveForum(member, forum);

  const { Answer, Attachment } = server.db.models;
  expect(await Answer.findByPk(answer.id)).toBeNull();
  expect(await Attachment.findByPk(answer.attachments[0].id)).toBeNull();
});

test('answers are paged by name, ignoring case and accents', async () => {
  const { lecturer, forum, post } = await createClassWithAssignment(server);
  const expectedNames = ['ada Byron', 'Élodie Roy', 'Lee Kim', 'Lee Kim', 'Zoe Park'];
  for (const name of expectedNames.toReversed()) {
    const student = await createStudent(server, name);
    await addMembers(lecturer, forum, student);
    await handInAnswer(student, post);
  }
  const path = `/posts/${post.id}/answers?limit=3`;
  const firstPage = (await lecturer.get(path)).body;
  const lastPage = (await lecturer.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

  const names = [...firstPage.items, ...lastPage.items].map(({ student }) => student.name);
  expect(names).toEqual(expectedNames);
  expect(lastPage.nextCursor).toBeNull();
});

test('a page of answers takes three statements', async () => {
  const { lecturer, post } = await createAnsweredAssignment();
  expect(await server.recordStatements(() => listAnswers(lecturer, post))).toHaveLength(3);
});
