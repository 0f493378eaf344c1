import { DAY_MS } from '@quadside/rules/common/durations';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createSamplePhoto, listStoredFiles, uploadFile } from '../../support/files';
import { addMembers, createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { setAvatar } from '../../support/profile';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('another member loads the avatar from the URL on its owner’s post', async () => {
  const [author, reader] = [await createStudent(server), await createStudent(server)];
  const forum = await createForum(author);
  await addMembers(author, forum, reader);
  const post = await createPost(author, forum);
  await setAvatar(author);

  const { body } = await reader.get(`/posts/${post.id}`);
  const { headers } = await reader.get(body.author.avatarUrl);

  expect(headers.get('content-type')).toBe('image/webp');
});

test('an avatar is served as a small square', async () => {
  const student = await createStudent(server);
  const { avatarUrl } = await setAvatar(student);

  const content = await requireSuccess(student.get(avatarUrl));

  expect(await sharp(content).metadata()).toMatchObject({
    format: 'webp',
    width: 288,
    height: 288,
  });
});

test('an avatar requires a token', async () => {
  const { avatarUrl } = await setAvatar(await createStudent(server));

  expect((await server.signedOut.get(avatarUrl)).status).toBe(401);
});

test('an avatar is hidden from the moment of deletion, before its erasure', async () => {
  const [student, reader] = [await createStudent(server), await createStudent(server)];
  const { avatarUrl } = await setAvatar(student);

  await server.db.models.User.update(
    { deletionRequestedAt: new Date() },
    { where: { id: student.id } },
  );

  expect((await reader.get(avatarUrl)).status).toBe(404);
});

test('an avatar outlasts the sweep of unclaimed uploads', async () => {
  const student = await createStudent(server);
  const { avatarUrl } = await setAvatar(student);

  server.clock.advanceBy(2 * DAY_MS);
  await server.runJob('deleteAbandonedUploads');

  expect((await student.get(avatarUrl)).status).toBe(200);
});

test('editing the name keeps the avatar', async () => {
  const student = await createStudent(server);
  const { avatarUrl } = await setAvatar(student);

  expect((await student.patch('/me', { name: 'Jun Berg' })).body.avatarUrl).toBe(avatarUrl);
});

test('saving the same avatar again keeps its file', async () => {
  const student = await createStudent(server);
  const { id, avatarUrl } = await setAvatar(student);

  expect((await student.patch('/me', { avatarId: id })).status).toBe(200);
  expect((await student.get(avatarUrl)).status).toBe(200);
});

test.each([
  ['replacing', setAvatar],
  ['removing', (student) => student.patch('/me', { avatarId: null })],
])('%s an avatar deletes its file', async (_action, changeAvatar) => {
  const student = await createStudent(server);
  const { id, avatarUrl } = await setAvatar(student);

  await changeAvatar(student);
  await server.waitForJobs();

  expect((await student.get('/me')).body.avatarUrl).not.toBe(avatarUrl);
  expect((await listStoredFiles(server)).join()).not.toContain(id);
});

test('a file that is not a picture is refused, and the previous avatar stays', async () => {
  const student = await createStudent(server);
  const { avatarUrl } = await setAvatar(student);
  const pdf = await uploadFile(student);

  const { body } = await student.patch('/me', { avatarId: pdf.id });

  expect(body.error.fields).toEqual({ avatarId: 'Choose a JPEG, PNG or WebP picture' });
  expect((await student.get(avatarUrl)).status).toBe(200);
});

test('another user’s upload is refused', async () => {
  const [student, uploader] = [await createStudent(server), await createStudent(server)];
  const photo = await uploadFile(uploader, await createSamplePhoto());

  const { body } = await student.patch('/me', { avatarId: photo.id });

  expect(body.error.code).toBe('attachmentUnavailable');
});
