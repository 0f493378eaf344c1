import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createS3FileStore } from '../../server/src/services/s3FileStore';
import { setUpTestServer } from '../server/setUpTestServer';
import { listStoredFiles, uploadFile, writeStoredFile } from '../support/files';
import { S3_CREDENTIALS } from '../support/s3Bucket';
import { createStudent } from '../support/users';

const server = await setUpTestServer();
const { fileStore, settings } = server.services;
const student = await createStudent(server);
const largeContent = randomBytes(9_000_000);

function createStoreWith(overrides: object) {
  return createS3FileStore({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    credentials: { ...S3_CREDENTIALS },
    forcePathStyle: true,
    stagingDirectory: fileStore.stagingDirectory,
    ...overrides,
  });
}

describe('an upload', () => {
  test('downloads byte for byte', async () => {
    const content = Buffer.concat([Buffer.from('measurements'), largeContent]);
    const { id } = await uploadFile(student, { fileName: 'measurements.dat', content });
    const { body } = await student.get(`/attachments/${id}`);
    expect(content.equals(body)).toBe(true);
  });

  test('leaves nothing on the local disk', async () => {
    await uploadFile(student);
    expect(await readdir(server.filesDirectory, { recursive: true })).toEqual(['staging']);
  });
});

test('a write with a wrong secret key is rejected', async () => {
  const store = createStoreWith({ credentials: { ...S3_CREDENTIALS, secretAccessKey: 'wrong' } });
  await expect(writeStoredFile(store, 'refused')).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});

test('reading a missing key is rejected', async () => {
  await expect(fileStore.readFile('missing')).rejects.toMatchObject({ name: 'NoSuchKey' });
});

test('deleting a missing key succeeds', async () => {
  await expect(fileStore.deleteFile('missing')).resolves.toBeUndefined();
});

test('a listing continues past the page size of 1,000', async () => {
  const keys = Array.from({ length: 1_001 }, (_, index) => `listed-${index}`).sort();
  for (let offset = 0; offset < keys.length; offset += 25) {
    await Promise.all(
      keys.slice(offset, offset + 25).map((key) => writeStoredFile(fileStore, key)),
    );
  }
  expect((await listStoredFiles(server)).filter((key) => key.startsWith('listed-'))).toEqual(keys);
});

test('60 paused downloads do not block another', async () => {
  await writeStoredFile(fileStore, 'lecture', largeContent);
  for (let index = 0; index < 60; index += 1) {
    const pausedDownload = await fileStore.readFile('lecture');
    onTestFinished(() => void pausedDownload.destroy());
  }
  expect(largeContent.equals(await buffer(await fileStore.readFile('lecture')))).toBe(true);
});

test.each([
  ['write', (store) => writeStoredFile(store, 'notes')],
  ['read', (store) => store.readFile('notes')],
  ['delete', (store) => store.deleteFile('notes')],
])('a %s times out when the store never responds', async (_operation, runOperation) => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => silentServer.close().closeAllConnections());
  await once(silentServer, 'listening');
  const endpoint = `http://127.0.0.1:${silentServer.address().port}`;
  const store = createStoreWith({ endpoint, timeoutMs: 50 });
  await expect(runOperation(store)).rejects.toMatchObject({ name: 'TimeoutError' });
});
