import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { checkStoredFiles } from '../../../server/src/queries/admin/storedFiles';
import { getThumbnailKey } from '../../../server/src/services/thumbnails';
import { createSamplePhoto, uploadFile, writeStoredFile } from '../../support/files';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { runAdmin } from './runAdmin';

const server = await setUpTestServer();
const { fileStore } = server.services;
let photo: { id: string; sizeBytes: number };

function writeZeros(key: string, sizeBytes: number) {
  return writeStoredFile(fileStore, key, Buffer.alloc(sizeBytes));
}

async function deleteAllAttachments() {
  await server.db.models.Attachment.destroy({ where: {} });
  for await (const { key } of fileStore.listFiles()) await fileStore.deleteFile(key);
}

function buildExpectedResult(exitCode: number, text: string) {
  return { exitCode, stdout: expect.stringContaining(text) };
}

beforeEach(async () => {
  photo = await uploadFile(await createStudent(server), await createSamplePhoto());
});

afterEach(deleteAllAttachments);

test('an intact store passes', async () => {
  expect(await runAdmin(server, ['check-files', '--hashes'])).toMatchObject({
    exitCode: 0,
    stdout: 'Attachments: 1, missing or corrupt: 0, unreferenced: 0\n',
  });
});

test.each([
  ['file', (id: string) => id],
  ['thumbnail', getThumbnailKey],
])('a missing %s fails the check', async (_description, getKey) => {
  const key = getKey(photo.id);
  await fileStore.deleteFile(key);
  expect(await runAdmin(server, ['check-files'])).toMatchObject(
    buildExpectedResult(1, `missing\t${key}\t`),
  );
});

test('a truncated file fails the check', async () => {
  await writeZeros(photo.id, 1);
  expect(await runAdmin(server, ['check-files'])).toMatchObject(
    buildExpectedResult(1, `corrupt\t${photo.id}`),
  );
});

test('--hashes finds changed content of the same size', async () => {
  await writeZeros(photo.id, photo.sizeBytes);
  expect(await runAdmin(server, ['check-files', '--hashes'])).toMatchObject(
    buildExpectedResult(1, `corrupt\t${photo.id}`),
  );
});

test('a file without a row is listed without failing the check', async () => {
  const key = randomUUID();
  await writeZeros(key, 1);
  expect(await runAdmin(server, ['check-files'])).toMatchObject(
    buildExpectedResult(0, `unreferenced\t${key}`),
  );
});

test('an attachment that is deleted during the check is not missing', async () => {
  async function* listFiles() {
    await deleteAllAttachments();
    yield* fileStore.listFiles();
  }
  const context = { ...server.createContext(), fileStore: { ...fileStore, listFiles } };
  expect(await checkStoredFiles(context, { verifyHashes: false })).toMatchObject({ problems: [] });
});
