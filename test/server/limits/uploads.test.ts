import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, test } from 'vitest';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { buildUploadForm, listStoredFiles, uploadFile } from '../../support/files';
import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const QUOTA_BYTES = 1024 ** 2;
const server = await setUpTestServer({
  environment: { STORAGE_QUOTA_MB: '1' },
  limits: { uploadsByUser: 1, uploadsByProcess: 2 },
});

function sendUpload(user, sizeBytes = 1, fields = {}) {
  return user.post('/attachments', buildUploadForm({ content: Buffer.alloc(sizeBytes) }, fields));
}

describe('uploads under way', () => {
  /** Uses a connection without keep-alive, as a reverse proxy may. */
  function openUpload({ token }) {
    const request = createRequest(`${server.url}/attachments`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        connection: 'close',
        'content-type': 'multipart/form-data; boundary=boundary',
      },
    });
    request.write(
      '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\ncontent',
    );
    return request;
  }

  /** Runs `work` while an upload of `user` is incomplete, and then cuts that upload off. */
  async function runDuringUpload(user, work) {
    const fileCount = (await listStoredFiles(server)).length;
    const request = openUpload(user);
    await waitUntil(
      'the upload is staged',
      async () => (await listStoredFiles(server)).length > fileCount,
    );
    const result = await work();
    await once(request.destroy(), 'error');
    await waitUntil(
      'the user can upload again',
      async () => (await sendUpload(user)).status === 201,
    );
    return result;
  }

  test('are limited for one account', async () => {
    const student = await createStudent(server);
    const { status, body } = await runDuringUpload(student, () => sendUpload(student));
    expect([status, body.error.code]).toEqual([429, 'tooManyUploads']);
  });

  test('of one account do not limit another', async () => {
    const student = await createStudent(server);
    const { status } = await runDuringUpload(await createStudent(server), () =>
      sendUpload(student),
    );
    expect(status).toBe(201);
  });

  test('are limited for the process', async () => {
    const [first, second, third] = await Promise.all([1, 2, 3].map(() => createStudent(server)));
    const { status } = await runDuringUpload(first, () =>
      runDuringUpload(second, () => sendUpload(third)),
    );
    expect(status).toBe(429);
  });

  test('past the limit get a 429 rather than a broken pipe', async () => {
    const student = await createStudent(server);
    const [[response]] = await runDuringUpload(student, () => {
      const request = openUpload(student).end(Buffer.alloc(30 * 1024 ** 2));
      return Promise.all([once(request, 'response'), once(request, 'finish')]);
    });
    expect(response.resume().statusCode).toBe(429);
  });
});

describe('the storage quota', () => {
  test('refuses one byte too many, and stores nothing', async () => {
    const student = await createStudent(server);
    expect((await sendUpload(student, QUOTA_BYTES)).status).toBe(201);
    const storedFiles = await listStoredFiles(server);

    const { status, body } = await sendUpload(student);

    expect([status, body.error.code]).toEqual([413, 'storageQuotaExceeded']);
    expect(body.error.message).toContain('your 1 MB of storage');
    expect(await listStoredFiles(server)).toEqual(storedFiles);
  });

  test('accepts a retry of the upload that filled it', async () => {
    const student = await createStudent(server);
    const fields = { clientId: randomUUID() };
    const { body } = await sendUpload(student, QUOTA_BYTES, fields);
    expect(await sendUpload(student, QUOTA_BYTES, fields)).toMatchObject({ status: 201, body });
  });

  test('is freed by deleting a post', async () => {
    const student = await createStudent(server);
    const { id } = await uploadFile(student, { content: Buffer.alloc(QUOTA_BYTES) });
    const post = await createPost(student, await createForum(student), { attachmentIds: [id] });
    await student.delete(`/posts/${post.id}`);
    expect((await sendUpload(student)).status).toBe(201);
  });
});

describe('a student with an assignment and a full quota', () => {
  async function fillQuota() {
    const scene = await createClassWithAssignment(server);
    const { id } = await uploadFile(scene.student, { content: Buffer.alloc(QUOTA_BYTES) });
    const fullPost = await createPost(scene.student, scene.forum, { attachmentIds: [id] });
    const excessFile = await uploadFile(scene.student);
    return { ...scene, fullPost, attachmentIds: [excessFile.id] };
  }

  test('can hand in files', async () => {
    const { student, post, attachmentIds } = await fillQuota();
    expect((await handInAnswer(student, post, { attachmentIds })).attachments).toHaveLength(1);
  });

  test('cannot post files', async () => {
    const { student, forum, attachmentIds } = await fillQuota();
    const input = { kind: 'media', attachmentIds };
    const { status, body } = await student.post(`/forums/${forum.id}/posts`, input);
    expect([status, body.error.code]).toEqual([413, 'storageQuotaExceeded']);
  });

  test('can edit a post and keep its files', async () => {
    const { student, post, fullPost, attachmentIds } = await fillQuota();
    await handInAnswer(student, post, { attachmentIds });
    const input = { body: 'Corrected', attachmentIds: [fullPost.attachments[0].id] };
    expect((await student.patch(`/posts/${fullPost.id}`, input)).status).toBe(200);
  });

  test('cannot store more than twice the quota', async () => {
    const { student } = await fillQuota();
    expect((await sendUpload(student, QUOTA_BYTES)).status).toBe(413);
  });
});
