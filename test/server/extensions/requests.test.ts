import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createAssignment,
  createClassWithAssignment,
  getAssignment,
  getTimeInDays,
} from '../../support/assignments';
import { getStudentExtension, grantExtension, requestExtension } from '../../support/extensions';
import { addMembers, leaveForum } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

const REASON = 'I have broken my wrist.';

async function createCourseWithRequest(fields = {}) {
  const course = await createClassWithAssignment(server);
  const { student, post } = course;
  await requestExtension(student, post, { reason: REASON, ...fields });
  const listPath = `/posts/${post.id}/extensions`;
  return { ...course, listPath, declinePath: `${listPath}/${student.id}/decline` };
}

test('a teacher sees a request with its reason', async () => {
  const { lecturer, student, listPath } = await createCourseWithRequest();
  expect((await lecturer.get(listPath)).body.items).toMatchObject([
    { student: { id: student.id }, request: { reason: REASON, status: 'pending' } },
  ]);
});

test('an author who does not teach the class sees a request without its reason', async () => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  const author = await createLecturer(server);
  await addMembers(lecturer, forum, author);
  const post = await createAssignment(author, forum);
  await requestExtension(student, post);
  const { request } = await getStudentExtension(author, post, student);
  expect(Object.keys(request)).toEqual(['dueAt', 'status', 'requestedAt']);
});

test('a request is announced to the student’s other devices and to no classmate', async () => {
  const { student, classmate, post } = await createClassWithAssignment(server);
  const studentSocket = await connectSocket(server, student);
  const classmateSocket = await connectSocket(server, classmate);
  await requestExtension(student, post);
  expect(await studentSocket.collectEvents('assignment:extensions')).toEqual([{ postId: post.id }]);
  expect(await classmateSocket.collectEvents('assignment:extensions')).toEqual([]);
});

test('a request alone gives no time', async () => {
  const { student, post } = await createCourseWithRequest();
  expect((await getAssignment(student, post)).deadline).toBe(post.assignment.dueAt);
});

test('a granted request cannot be declined', async () => {
  const { lecturer, student, post, declinePath } = await createCourseWithRequest();
  expect((await grantExtension(lecturer, post, student)).request.status).toBe('granted');
  expect((await lecturer.post(declinePath)).status).toBe(409);
});

test('declining a second request keeps the first extension', async () => {
  const { lecturer, student, post, declinePath } = await createCourseWithRequest();
  await grantExtension(lecturer, post, student);
  await requestExtension(student, post);
  await lecturer.post(declinePath);
  expect(await getStudentExtension(student, post, student)).toMatchObject({
    isActive: true,
    request: { status: 'declined' },
  });
});

test('a retry does not reopen a declined request', async () => {
  const clientId = randomUUID();
  const { lecturer, student, post, declinePath } = await createCourseWithRequest({ clientId });
  await lecturer.post(declinePath);
  expect((await requestExtension(student, post, { clientId })).request.status).toBe('declined');
});

test('a request for an earlier time is refused', async () => {
  const { student, post } = await createClassWithAssignment(server);
  const input = { dueAt: getTimeInDays(1), reason: REASON };
  const response = await student.put(`/posts/${post.id}/extension-request`, input);
  expect(response.body.error.fields).toEqual({
    dueAt: 'Choose a time after your current due time',
  });
});

test('the list pages through pending requests first', async () => {
  const { lecturer, student, classmate, post, listPath } = await createCourseWithRequest();
  await grantExtension(lecturer, post, classmate);
  const firstPage = (await lecturer.get(`${listPath}?limit=1`)).body;
  const secondPage = (await lecturer.get(`${listPath}?cursor=${firstPage.nextCursor}`)).body;
  expect(firstPage.items).toMatchObject([{ student: { id: student.id } }]);
  expect(secondPage.items).toMatchObject([{ student: { id: classmate.id } }]);
});

test('the list is sorted by name, whatever the case and accents', async () => {
  const { lecturer, forum, post } = await createClassWithAssignment(server);
  const names = ['Åse Møller', 'bell hooks', 'Zoë Bérard'];
  const students = await Promise.all(names.map((name) => createStudent(server, name)));
  await addMembers(lecturer, forum, ...students);
  await Promise.all(students.map((student) => requestExtension(student, post)));
  const { items } = (await lecturer.get(`/posts/${post.id}/extensions`)).body;
  expect(items.map(({ student }) => student.name)).toEqual(names);
});

test('the request of a student who left is not listed', async () => {
  const { lecturer, student, forum, listPath } = await createCourseWithRequest();
  await leaveForum(student, forum);
  expect((await lecturer.get(listPath)).body.items).toEqual([]);
});
