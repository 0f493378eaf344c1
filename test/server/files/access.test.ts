import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createClassWithAssignment, endAssignment, handInAnswer } from '../../support/assignments';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { joinByCode, removeMember } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const READABLE = { content: 200, thumbnail: 200, link: 201 };
const HIDDEN = { content: 404, thumbnail: 404, link: 404 };

const server = await setUpTestServer();
const photo = await createSamplePhoto({ width: 40, height: 30 });

async function getStatuses(user: TestUser, { id }: { id: string }) {
  return {
    content: (await user.get(`/attachments/${id}`)).status,
    thumbnail: (await user.get(`/attachments/${id}/thumbnail`)).status,
    link: (await user.post(`/attachments/${id}/link`)).status,
  };
}

async function createPostWithFile() {
  const { student, forum, ...members } = await createClassWithAssignment(server);
  const file = await uploadFile(student, photo);
  const post = await createPost(student, forum, { attachmentIds: [file.id] });
  return { ...members, student, forum, file, post };
}

async function createAnswerWithFile() {
  const { student, post, ...members } = await createClassWithAssignment(server);
  const file = await uploadFile(student, photo);
  await handInAnswer(student, post, { attachmentIds: [file.id] });
  return { ...members, student, post, file };
}

test('an unclaimed file is readable only by its uploader', async () => {
  const { student, lecturer } = await createClassWithAssignment(server);
  const file = await uploadFile(student, photo);
  expect(await getStatuses(student, file)).toEqual(READABLE);
  expect(await getStatuses(lecturer, file)).toEqual(HIDDEN);
});

test("a post's file is readable only by active members", async () => {
  const { classmate, forum, file } = await createPostWithFile();
  const applicant = await createStudent(server);
  await joinByCode(applicant, forum);
  expect(await getStatuses(classmate, file)).toEqual(READABLE);
  expect(await getStatuses(applicant, file)).toEqual(HIDDEN);
});

test("a post's file is hidden from its uploader after their removal", async () => {
  const { lecturer, student, forum, file } = await createPostWithFile();
  await removeMember(lecturer, forum, student);
  expect(await getStatuses(student, file)).toEqual(HIDDEN);
});

test("a removed post's file is no longer served, even through an unexpired link", async () => {
  const { student, post, file } = await createPostWithFile();
  const { url } = await requireSuccess(student.post(`/attachments/${file.id}/link`));
  await requireSuccess(student.delete(`/posts/${post.id}`));
  expect(await getStatuses(student, file)).toEqual(HIDDEN);
  expect((await server.signedOut.get(url)).status).toBe(404);
});

test("an answer's file is hidden from classmates while the assignment is open", async () => {
  const { lecturer, student, classmate, file } = await createAnswerWithFile();
  expect(await getStatuses(student, file)).toEqual(READABLE);
  expect(await getStatuses(lecturer, file)).toEqual(READABLE);
  expect(await getStatuses(classmate, file)).toEqual(HIDDEN);
});

test('a file kept from an earlier version is readable by classmates after the end', async () => {
  const { lecturer, student, classmate, post, file } = await createAnswerWithFile();
  await handInAnswer(student, post, { text: 'Corrected', attachmentIds: [file.id] });
  await endAssignment(lecturer, post);
  expect(await getStatuses(classmate, file)).toEqual(READABLE);
});

test('a file that only an earlier version has stays hidden from classmates', async () => {
  const { lecturer, student, classmate, post, file } = await createAnswerWithFile();
  await handInAnswer(student, post, { text: 'Corrected', attachmentIds: [] });
  await endAssignment(lecturer, post);
  expect(await getStatuses(lecturer, file)).toEqual(READABLE);
  expect(await getStatuses(classmate, file)).toEqual(HIDDEN);
});
