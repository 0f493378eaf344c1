import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { setUpClass } from '../../support/classes';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { createForum, removeMember } from '../../support/forums';
import { createQuestion, createReply } from '../../support/questions';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { lecturer, student, classmate, forum, feedPath } = await setUpClass(server);

const ANONYMOUS_QUESTION = { kind: 'question', body: 'Is the exam open book?', anonymous: true };
const identifiedAuthor = { id: student.id, anonymous: true };

describe.each([
  ['a teacher', lecturer],
  ['the asker', student],
])('%s', (_role, viewer) => {
  test('reads who asked', async () => {
    const question = await createQuestion(student, forum, ANONYMOUS_QUESTION);
    expect((await viewer.get(`/posts/${question.id}`)).body.author).toMatchObject(identifiedAuthor);
  });

  test('receives one event, which says who asked', async () => {
    const client = await connectSocket(server, viewer);
    await createQuestion(student, forum, ANONYMOUS_QUESTION);
    expect(await client.collectEvents('post:created')).toMatchObject([
      { post: { author: identifiedAuthor } },
    ]);
    client.close();
  });
});

test('only the asker’s replies are anonymous by default', async () => {
  const question = await createQuestion(student, forum, ANONYMOUS_QUESTION);
  expect((await createReply(student, question)).author.anonymous).toBe(true);
  expect((await createReply(classmate, question)).author.anonymous).toBeUndefined();
});

test('an anonymous post of another kind is refused', async () => {
  const { body } = await student.post(feedPath, { ...ANONYMOUS_QUESTION, kind: 'info' });
  expect(body.error.fields).toHaveProperty('anonymous');
});

test('an anonymous question outside a class is refused', async () => {
  const { id } = await createForum(student);
  const { body } = await student.post(`/forums/${id}/posts`, ANONYMOUS_QUESTION);
  expect(body.error.code).toBe('anonymityOff');
});

describe('after a teacher turns anonymity off', async () => {
  const scene = await setUpClass(server);
  const question = await createQuestion(scene.student, scene.forum, ANONYMOUS_QUESTION);
  await requireSuccess(
    scene.lecturer.put(`/forums/${scene.forum.id}/anonymity`, { allowsAnonymous: false }),
  );

  test('a new anonymous question is refused', async () => {
    const { body } = await scene.student.post(scene.feedPath, ANONYMOUS_QUESTION);
    expect(body.error.code).toBe('anonymityOff');
  });

  test('a classmate’s anonymous reply is refused', async () => {
    const input = { body: 'No.', anonymous: true };
    const { body } = await scene.classmate.post(`/posts/${question.id}/comments`, input);
    expect(body.error.code).toBe('anonymityOff');
  });

  test('an earlier question stays anonymous', async () => {
    expect((await scene.classmate.get(`/posts/${question.id}`)).body.author.id).toBeNull();
  });

  test('its asker still replies anonymously', async () => {
    expect((await createReply(scene.student, question)).author.anonymous).toBe(true);
  });
});

test('a picture is served upright, without metadata, and with its new checksum', async () => {
  const { id } = await uploadFile(student, await createSamplePhoto({ orientation: 6 }));
  const question = await createQuestion(student, forum, { anonymous: true, attachmentIds: [id] });
  const { body: content } = await classmate.get(`/attachments/${id}`);

  const { format, width, height, exif } = await sharp(content).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 600, height: 800 });
  expect(question.attachments).toMatchObject([
    { sizeBytes: content.length, sha256: createHash('sha256').update(content).digest('hex') },
  ]);
});

test('a JPEG loses its comment segment', async () => {
  const photo = await createSamplePhoto();
  const jpeg = await sharp(photo.content).toBuffer();
  const commentSegment = Buffer.from('\xff\xfe\x00\x0bLindqvist', 'latin1');
  const content = Buffer.concat([jpeg.subarray(0, 2), commentSegment, jpeg.subarray(2)]);
  const { id } = await uploadFile(student, { ...photo, content });

  await createQuestion(student, forum, { anonymous: true, attachmentIds: [id] });

  expect((await classmate.get(`/attachments/${id}`)).body.includes('Lindqvist')).toBe(false);
});

test('a picture that is too large to re-encode is refused', async () => {
  const photo = await createSamplePhoto();
  const content = await sharp(photo.content)
    .resize(4000, 4000)
    .jpeg({ progressive: true })
    .toBuffer();
  const { id } = await uploadFile(student, { ...photo, content });

  const { body } = await student.post(feedPath, { ...ANONYMOUS_QUESTION, attachmentIds: [id] });

  expect(body.error.code).toBe('pictureNotAnonymous');
});

test('files that an edit adds are renamed too', async () => {
  const question = await createQuestion(student, forum, ANONYMOUS_QUESTION);
  const attachmentIds = [];
  for (const fileName of ['Jun.Lindqvist.PDF', 'notes.lindqvist']) {
    attachmentIds.push((await uploadFile(student, { fileName })).id);
  }
  const { body } = await student.patch(`/posts/${question.id}`, { attachmentIds });
  expect(body.attachments.map(({ fileName }) => fileName)).toEqual(['file-1.pdf', 'file-2']);
});

test('a refused question leaves its picture unchanged', async () => {
  const { id, sha256 } = await uploadFile(student, await createSamplePhoto({ orientation: 6 }));
  const input = { ...ANONYMOUS_QUESTION, attachmentIds: [id, randomUUID()] };
  expect((await student.post(feedPath, input)).status).toBe(400);

  const { body: content } = await student.get(`/attachments/${id}`);
  expect(createHash('sha256').update(content).digest('hex')).toBe(sha256);
});

test('a removed asker hears nothing more of their question', async () => {
  const scene = await setUpClass(server);
  const question = await createQuestion(scene.student, scene.forum, ANONYMOUS_QUESTION);
  await removeMember(scene.lecturer, scene.forum, scene.student);
  const client = await connectSocket(server, scene.student);
  await requireSuccess(scene.lecturer.delete(`/posts/${question.id}`));
  expect(await client.collectEvents()).toEqual([]);
  client.close();
});
