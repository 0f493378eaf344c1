import { describe, expect, test } from 'vitest';
import { createClassWithAssignment, gradeAnswer, handInAnswer } from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { addCoLecturer, getMemberPath } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createCoTaughtClass() {
  const course = await createClassWithAssignment(server);
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  await addCoLecturer(course.lecturer, course.forum, coLecturer);
  const file = await uploadFile(course.student);
  const answer = await handInAnswer(course.student, course.post, { attachmentIds: [file.id] });
  return { ...course, coLecturer, answer, file };
}

type Course = Awaited<ReturnType<typeof createCoTaughtClass>>;

describe('the answer of a demoted co-lecturer', () => {
  async function handInAfterDemotion({ lecturer, coLecturer, forum, post }: Course) {
    await lecturer.patch(getMemberPath(forum, coLecturer), { teaches: false });
    const { id } = await handInAnswer(coLecturer, post);
    return (await lecturer.get(`/answers/${id}`)).body;
  }

  test.each([
    ['the list', ({ post }: Course) => `/posts/${post.id}/answers`],
    ['one answer', ({ answer }: Course) => `/answers/${answer.id}`],
    ['earlier versions', ({ answer }: Course) => `/answers/${answer.id}/versions`],
    ['the ZIP', ({ post }: Course) => `/posts/${post.id}/answers.zip`],
    ['a file', ({ file }: Course) => `/attachments/${file.id}`],
  ])('is marked after they read %s', async (_description, getPath) => {
    const course = await createCoTaughtClass();
    await course.coLecturer.get(getPath(course));
    expect(await handInAfterDemotion(course)).toMatchObject({ writtenAfterSeeingOthers: true });
  });

  test('is marked after a grade conflict showed them an answer', async () => {
    const course = await createCoTaughtClass();
    await course.coLecturer.put(`/answers/${course.answer.id}/grade`, { score: 1, revision: 9 });
    expect(await handInAfterDemotion(course)).toMatchObject({ writtenAfterSeeingOthers: true });
  });

  test('is not marked if they read none', async () => {
    const answer = await handInAfterDemotion(await createCoTaughtClass());
    expect(answer).toMatchObject({ writtenAfterSeeingOthers: false });
  });
});

test.each([
  ['resubmission', ({ student, post }: Course) => handInAnswer(student, post)],
  ['grade', ({ lecturer, answer }: Course) => gradeAnswer(lecturer, answer, { score: 70 })],
])('a co-lecturer is told of a %s', async (_description, changeAnswer) => {
  const course = await createCoTaughtClass();
  const socket = await connectSocket(server, course.coLecturer);
  await changeAnswer(course);
  expect(await socket.collectEvents('answer:updated')).toEqual([
    { postId: course.post.id, answerId: course.answer.id, revision: 2 },
  ]);
});
