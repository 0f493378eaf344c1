import { describe, expect, test } from 'vitest';
import {
  createClassWithAssignment,
  endAssignment,
  getAssignment,
  handInAnswer,
  listAnswers,
  updateAssignment,
} from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

const SUNDAY = '2027-03-28T12:00:00.000Z';
const MONDAY = '2027-03-29T12:00:00.000Z';
const TUESDAY = '2027-03-30T12:00:00.000Z';
const WEDNESDAY = '2027-03-31T12:00:00.000Z';
const THURSDAY = '2027-04-01T12:00:00.000Z';

/** It is Sunday, the assignment is due on Monday, and only the classmate has answered. */
async function createCourse() {
  server.clock.freezeAt(SUNDAY);
  const course = await createClassWithAssignment(server, { dueAt: MONDAY });
  await handInAnswer(course.classmate, course.post);
  return { ...course, extensionPath: `/posts/${course.post.id}/extensions/${course.student.id}` };
}

/** Also gives the student until Wednesday, and sets the clock to `now`. */
async function createExtendedCourse(now: string) {
  const course = await createCourse();
  await grantExtension(course.lecturer, course.post, course.student, { dueAt: WEDNESDAY });
  server.clock.freezeAt(now);
  return course;
}

async function listExtensionMails({ email }: { email: string }) {
  await server.waitForJobs();
  return server.mailbox.mails.filter(
    ({ recipients, subject }) => recipients.includes(email) && subject.includes('new due time'),
  );
}

describe('between the class’s due time and the student’s', () => {
  test('the student sees their own due time in the post and in the feed', async () => {
    const { student, forum, post } = await createExtendedCourse(TUESDAY);
    const expected = { state: 'open', deadline: WEDNESDAY };
    expect(await getAssignment(student, post)).toMatchObject(expected);
    const feed = await student.get(`/forums/${forum.id}/posts`);
    expect(feed.body.items[0].assignment).toMatchObject(expected);
  });

  test('the student hands in without being late', async () => {
    const { student, post } = await createExtendedCourse(TUESDAY);
    expect(await handInAnswer(student, post)).toMatchObject({ late: false });
  });

  test('the student cannot read others’ answers, even after handing in', async () => {
    const { student, post } = await createExtendedCourse(TUESDAY);
    expect((await student.get(`/posts/${post.id}/answers`)).status).toBe(403);
    await handInAnswer(student, post);
    expect((await student.get(`/posts/${post.id}/answers`)).status).toBe(403);
  });

  test('the assignment has ended for a classmate', async () => {
    const { classmate, post } = await createExtendedCourse(TUESDAY);
    expect(await getAssignment(classmate, post)).toMatchObject({
      state: 'ended',
      deadline: MONDAY,
      extension: null,
    });
  });
});

test('at the end of the extension the student stops handing in and reads the answers', async () => {
  const { student, post } = await createExtendedCourse(WEDNESDAY);
  expect((await student.put(`/posts/${post.id}/answer`, { text: 'Proof' })).status).toBe(409);
  expect(await listAnswers(student, post)).toHaveLength(1);
});

test('a later due time for the class supersedes an extension', async () => {
  const { lecturer, student, post } = await createExtendedCourse(SUNDAY);
  await updateAssignment(lecturer, post, { dueAt: THURSDAY });
  expect(await getAssignment(student, post)).toMatchObject({ deadline: THURSDAY, extension: null });
});

test('a withdrawal returns the student to the class’s due time', async () => {
  const { lecturer, student, post, extensionPath } = await createExtendedCourse(TUESDAY);
  await lecturer.delete(extensionPath);
  expect(await getAssignment(student, post)).toMatchObject({ state: 'ended', deadline: MONDAY });
});

describe('End now', () => {
  test.each([SUNDAY, TUESDAY])('at %s ends the extension', async (now) => {
    const { lecturer, student, post } = await createExtendedCourse(now);
    await endAssignment(lecturer, post);
    expect(await getAssignment(student, post)).toMatchObject({ state: 'ended', deadline: now });
    expect((await student.put(`/posts/${post.id}/answer`, { text: 'Proof' })).status).toBe(409);
  });

  test('keeps a class deadline that has already passed', async () => {
    const { lecturer, classmate, post } = await createExtendedCourse(TUESDAY);
    await endAssignment(lecturer, post);
    expect((await getAssignment(classmate, post)).deadline).toBe(MONDAY);
  });

  test('can be followed by a new extension', async () => {
    const { lecturer, student, post } = await createExtendedCourse(SUNDAY);
    await endAssignment(lecturer, post);
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
    expect(await handInAnswer(student, post)).toMatchObject({ late: false });
  });
});

test('the summary names a student only until their extension ends', async () => {
  const { lecturer, student, post } = await createExtendedCourse(TUESDAY);
  const path = `/posts/${post.id}/extension-summary`;
  expect((await lecturer.get(path)).body.extendedStudents).toMatchObject([{ name: student.name }]);
  server.clock.freezeAt(WEDNESDAY);
  expect((await lecturer.get(path)).body.extendedStudents).toEqual([]);
});

describe('for a student who has read the answers', () => {
  async function createCourseWithReader() {
    const course = await createCourse();
    server.clock.freezeAt(TUESDAY);
    await listAnswers(course.student, course.post);
    return course;
  }

  test('an unconfirmed extension names them and changes nothing', async () => {
    const { lecturer, student, post, extensionPath } = await createCourseWithReader();
    expect(await lecturer.put(extensionPath, { dueAt: WEDNESDAY })).toMatchObject({
      status: 409,
      body: { error: { details: { students: [{ name: student.name }] } } },
    });
    expect((await getAssignment(student, post)).state).toBe('ended');
  });

  test('the answer that follows a confirmed extension is marked', async () => {
    const { lecturer, student, post } = await createCourseWithReader();
    await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY, confirmReopening: true });
    const { id } = await handInAnswer(student, post);
    expect((await lecturer.get(`/answers/${id}`)).body.writtenAfterSeeingOthers).toBe(true);
  });
});

test.each([
  [SUNDAY, 'Choose a time in the future'],
  [MONDAY, 'Choose a time after the class’s due time'],
])('an extension to %s is refused', async (dueAt, message) => {
  const { lecturer, extensionPath } = await createCourse();
  expect(await lecturer.put(extensionPath, { dueAt })).toMatchObject({
    status: 400,
    body: { error: { fields: { dueAt: message } } },
  });
});

test('neither a teacher nor a stranger can be given an extension', async () => {
  const { lecturer, post } = await createCourse();
  for (const { id } of [lecturer, await createStudent(server)]) {
    const response = await lecturer.put(`/posts/${post.id}/extensions/${id}`, { dueAt: WEDNESDAY });
    expect(response.status).toBe(404);
  }
});

test('a repeated grant mails the student once', async () => {
  const { lecturer, student, post } = await createExtendedCourse(SUNDAY);
  await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
  expect(await listExtensionMails(student)).toMatchObject([
    { text: expect.stringContaining(`/app/posts/${post.id}`) },
  ]);
});

test('a grant is announced to its student and to no classmate', async () => {
  const { lecturer, student, classmate, post } = await createCourse();
  const studentSocket = await connectSocket(server, student);
  const classmateSocket = await connectSocket(server, classmate);
  await grantExtension(lecturer, post, student, { dueAt: WEDNESDAY });
  expect(await studentSocket.collectEvents('extension:decided')).toMatchObject([
    { postId: post.id, decision: 'granted' },
  ]);
  expect(await classmateSocket.collectEvents('extension:decided')).toEqual([]);
});
