import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { IncomingMessage, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildUploadForm, listStoredFiles, SAMPLE_PDF, uploadFile } from '../../support/files';
import { describeFile } from '../../support/seals';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const MAX_BYTES = 52_428_800;
const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="data.bin"\r\n\r\n';
const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

const server = await setUpTestServer();
const student = await createStudent(server);

afterEach(() => {
  vi.restoreAllMocks();
});

/** Sends the headers of a `sizeBytes` upload, and leaves the content to the caller. */
function startUpload(sizeBytes: number, headers = {}) {
  const request = createRequest(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${student.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': PART_HEADER.length + sizeBytes + CLOSING_BOUNDARY.length,
      ...headers,
    },
  });
  request.write(PART_HEADER);
  return request;
}

async function getStoredState() {
  return {
    rowCount: await server.db.models.Attachment.count(),
    fileCount: (await listStoredFiles(server)).length,
  };
}

function waitForFileCount(expectedCount: number) {
  return waitUntil(`${expectedCount} files are stored`, async () => {
    // The listing fails if the server deletes a directory during it.
    const fileNames = await listStoredFiles(server).catch(() => undefined);
    return fileNames?.length === expectedCount;
  });
}

describe('an accepted upload', () => {
  test('returns its metadata', async () => {
    const { status, body } = await student.post('/attachments', buildUploadForm());
    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      fileName: 'problem-set-4.pdf',
      sha256: describeFile(SAMPLE_PDF).sha256,
      mimeType: 'application/pdf',
      sizeBytes: SAMPLE_PDF.content.length,
      image: null,
    });
  });

  test('has the Date header of its end, however long it took', async () => {
    const { fileCount } = await getStoredState();
    const request = startUpload(2_000);
    request.write(Buffer.alloc(1_000));
    await waitForFileCount(fileCount + 1);
    const endTime = new Date(Date.now() + 600_000);
    server.clock.freezeAt(endTime);
    request.write(Buffer.alloc(1_000));
    const [response] = await once(request.end(CLOSING_BOUNDARY), 'response');
    expect(response.resume().headers.date).toBe(endTime.toUTCString());
  });

  test('stores the SHA-256 of the content', async () => {
    const { id } = await uploadFile(student);
    const record = await server.db.models.Attachment.findByPk(id);
    expect(record?.sha256).toBe(createHash('sha256').update(SAMPLE_PDF.content).digest('hex'));
  });

  test('may be empty', async () => {
    const { id, sizeBytes } = await uploadFile(student, { fileName: '__init__.py', content: '' });
    const download = await student.get(`/attachments/${id}`);
    expect([sizeBytes, download.status, download.body.length]).toEqual([0, 200, 0]);
  });

  test('may be exactly 50 MB', async () => {
    const { sizeBytes } = await uploadFile(student, { content: Buffer.alloc(MAX_BYTES) });
    expect(sizeBytes).toBe(MAX_BYTES);
  });

  test('prefers the fileName field to a percent-encoded part name', async () => {
    const fileName = 'Решение 作业 №2.pdf';
    const form = buildUploadForm({ fileName: encodeURIComponent(fileName) }, { fileName });
    expect((await student.post('/attachments', form)).body.fileName).toBe(fileName);
  });

  test.each([
    ['../../notes.txt', '.._.._notes.txt'],
    ['notes\u202Efdp.js', 'notesfdp.js'],
    ['line\r\nbreak.txt', 'linebreak.txt'],
    ['..', '_'],
    ["50% of $1 isn't $$.txt", "50% of $1 isn't $$.txt"],
  ])('stores the name %j as %j', async (fileName, expectedName) => {
    const { body } = await student.post('/attachments', buildUploadForm({}, { fileName }));
    expect(body.fileName).toBe(expectedName);
  });

  test('is stored once when concurrent retries repeat its clientId', async () => {
    const form = buildUploadForm({}, { clientId: randomUUID() });
    const responses = await Promise.all([1, 2, 3].map(() => student.post('/attachments', form)));
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  test("does not share a clientId with another user's upload", async () => {
    const form = buildUploadForm({}, { clientId: randomUUID() });
    const first = await student.post('/attachments', form);
    const second = await (await createStudent(server)).post('/attachments', form);
    expect(second.status).toBe(201);
    expect(second.body.id).not.toBe(first.body.id);
  });
});

describe('an oversize upload', () => {
  test('gets 413 at one byte over the limit, and stores nothing', async () => {
    const initialState = await getStoredState();
    const form = buildUploadForm({ content: Buffer.alloc(MAX_BYTES + 1) });
    const { status, body } = await student.post('/attachments', form);
    expect(status).toBe(413);
    expect(body.error.fields).toEqual({ file: 'Files can be at most 50 MB' });
    expect(await getStoredState()).toEqual(initialState);
  });

  test('gets 413 from its Content-Length, before it sends the content', async () => {
    const request = startUpload(100 * MAX_BYTES);
    const [response] = await once(request, 'response');
    expect(await json(response)).toMatchObject({ error: { code: 'fileTooLarge' } });
    request.destroy();
  });

  test('gets 413 rather than a broken pipe on a connection without keep-alive', async () => {
    const content = Buffer.alloc(60 * 1024 * 1024);
    const request = startUpload(content.length, { connection: 'close' });
    request.write(content);
    request.end(CLOSING_BOUNDARY);
    const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
    expect(response.resume().statusCode).toBe(413);
  });
});

describe('an incomplete upload', () => {
  test('is refused when fewer bytes arrive than the client expected to send', async () => {
    const form = buildUploadForm({ content: '' }, { sizeBytes: '240000' });
    const { status, body } = await student.post('/attachments', form);
    expect([status, body.error.code]).toEqual([400, 'fileIncomplete']);
  });

  test('leaves nothing when it is cut off at 60%', async () => {
    const initialState = await getStoredState();
    const request = startUpload(3_000_000);
    request.write(Buffer.alloc(1_800_000));
    await waitForFileCount(initialState.fileCount + 1);
    await once(request.destroy(), 'error');
    await waitForFileCount(initialState.fileCount);
    expect(await server.db.models.Attachment.count()).toBe(initialState.rowCount);
  });

  test('frees its concurrency slot when it is cut off before the parser starts', async () => {
    const { limiter } = server.services;
    const { runUpload } = limiter;
    const request = startUpload(3_000_000).on('error', () => undefined);
    const uploadSpy = vi.spyOn(limiter, 'runUpload').mockImplementation(async (userId, work) => {
      // The socket closes only after the server has closed its side.
      await once(request.socket.end(), 'close');
      return runUpload(userId, work);
    });

    await expect
      .poll(() => uploadSpy.mock.settledResults, { timeout: 30_000 })
      .toMatchObject([{ type: 'rejected', value: { code: 'malformedRequest' } }]);
  });

  test('is disconnected when it stops making progress', async () => {
    const { fileCount } = await getStoredState();
    const setIdleTimeout = vi.spyOn(IncomingMessage.prototype, 'setTimeout');
    setIdleTimeout.mockImplementationOnce(function (this: IncomingMessage) {
      return this.setTimeout(20);
    });
    const [error] = await once(startUpload(3_000_000), 'error');
    expect(error.code).toBe('ECONNRESET');
    expect(setIdleTimeout).toHaveBeenNthCalledWith(1, 15_000);
    await waitForFileCount(fileCount);
  });
});

describe('a refused upload', () => {
  test('gets 401 without a token', async () => {
    expect((await server.signedOut.post('/attachments', buildUploadForm())).status).toBe(401);
  });

  const formWithTwoFiles = buildUploadForm();
  formWithTwoFiles.append('file', new Blob(['second']), 'second.txt');

  test.each([
    ['a JSON body', 'file', { file: 'notes.pdf' }],
    ['no file part', 'file', new FormData()],
    ['two files', 'file', formWithTwoFiles],
    ['a blank name', 'fileName', buildUploadForm({}, { fileName: ' ' })],
    ['a name of 256 characters', 'fileName', buildUploadForm({}, { fileName: 'a'.repeat(256) })],
    ['a name of 5,000 characters', 'fileName', buildUploadForm({}, { fileName: 'a'.repeat(5000) })],
    ['NUL in its name', 'fileName', buildUploadForm({}, { fileName: 'a\0.pdf' })],
    ['a nested field', 'fileName[0]', buildUploadForm({}, { 'fileName[0]': 'a.pdf' })],
    ['a malformed clientId', 'clientId', buildUploadForm({}, { clientId: '7' })],
    ['a malformed size', 'sizeBytes', buildUploadForm({}, { sizeBytes: '1e3' })],
  ])('with %s names the field %s', async (_description, fieldName, requestBody) => {
    const { status, body } = await student.post('/attachments', requestBody);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [fieldName]]);
  });

  test('gets 400 for a malformed multipart body', async () => {
    const headers = { 'content-type': 'multipart/form-data; boundary=boundary' };
    expect((await student.sendRequest('POST', '/attachments', 'text', headers)).status).toBe(400);
  });

  test('gets a retryable 503 when the file store fails, and stores nothing', async () => {
    const initialState = await getStoredState();
    vi.spyOn(server.services.logger, 'error').mockReturnValue();
    vi.spyOn(server.services.fileStore, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));
    expect((await student.post('/attachments', buildUploadForm())).status).toBe(503);
    expect(await getStoredState()).toEqual(initialState);
  });
});
