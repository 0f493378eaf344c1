import {
  cacheDirectory,
  CANCELLATION_ERROR,
  contentByUri,
  documentDirectory,
  documentPickerModule,
  fileSystemModule,
  listFiles,
  writeCacheFile,
} from './nativeModules';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MAX_ATTACHMENT_BYTES } from '@quadside/rules/common/limits';
import { Platform } from 'react-native';
import { deviceLocalFiles } from '../../../src/services/device/deviceLocalFiles';
import { pickFiles } from '../../../src/services/device/pickFiles';

function createContentDocument(name: string, content: Buffer, overrides = {}) {
  const uri = `content://com.android.providers.downloads/document/raw%3A${name}`;
  contentByUri.set(uri, content);
  return { uri, name, type: 'application/pdf', size: content.length, ...overrides };
}

function createFileDocument(name: string) {
  return { uri: writeCacheFile(name, 'abc'), name, type: 'application/pdf', size: 3 };
}

function pickDocuments(documents, maxCount = 10) {
  documentPickerModule.pick.mockResolvedValueOnce(documents);
  return pickFiles({ maxCount });
}

function expectRejection(result, fileName: string, reason: string) {
  expect(result).toEqual({ status: 'picked', files: [], rejectedFiles: [{ fileName, reason }] });
  expect(listFiles(documentDirectory)).toEqual([]);
}

test('copies a content:// file byte for byte', async () => {
  const content = Buffer.from([0, 255, 13, 10, 128]);
  const { files } = await pickDocuments([createContentDocument('notes.pdf', content)]);
  const copyPath = fileURLToPath(await deviceLocalFiles.getPreviewUri(files[0]));
  expect(fs.readFileSync(copyPath)).toEqual(content);
});

test('copies a file whose file:// URI is percent-encoded', async () => {
  const name = 'Решение 作业 №2 100%.pdf';
  const { files } = await pickDocuments([createFileDocument(name)]);
  expect(files).toEqual([
    { id: expect.any(String), fileName: name, mimeType: 'application/pdf', sizeBytes: 3 },
  ]);
});

test.each([0, MAX_ATTACHMENT_BYTES])('accepts a file of %i bytes', async (sizeBytes) => {
  const { files } = await pickDocuments([createContentDocument('data', Buffer.alloc(sizeBytes))]);
  expect(files).toMatchObject([{ sizeBytes }]);
});

test('accepts a file for which the provider has no metadata', async () => {
  const metadata = { name: null, type: null, size: null };
  const { files } = await pickDocuments([createContentDocument('1', Buffer.alloc(3), metadata)]);
  expect(files).toMatchObject([
    { fileName: 'file', mimeType: 'application/octet-stream', sizeBytes: 3 },
  ]);
});

test('rejects a file that delivers fewer bytes than the picker reported', async () => {
  const document = createContentDocument('essay.pdf', Buffer.alloc(0), { size: 240_000 });
  expectRejection(await pickDocuments([document]), 'essay.pdf', 'unreadable');
});

test('rejects an oversized file without copying it', async () => {
  const size = MAX_ATTACHMENT_BYTES + 1;
  const document = createContentDocument('lecture.mp4', Buffer.alloc(0), { size });
  expectRejection(await pickDocuments([document]), 'lecture.mp4', 'tooLarge');
  expect(fileSystemModule.copyFile).not.toHaveBeenCalled();
});

test('rejects an oversized file whose size was not reported', async () => {
  const content = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);
  const document = createContentDocument('lecture.mp4', content, { size: null });
  expectRejection(await pickDocuments([document]), 'lecture.mp4', 'tooLarge');
});

test('deletes a partial copy when the disk is full', async () => {
  fileSystemModule.copyFile.mockImplementationOnce(async (_source, destination) => {
    fs.writeFileSync(destination, 'a');
    throw new Error('ENOSPC');
  });
  const document = createContentDocument('essay.pdf', Buffer.alloc(3));
  expectRejection(await pickDocuments([document]), 'essay.pdf', 'unreadable');
});

test('accepts files up to maxCount and reports the rest', async () => {
  const documents = ['a', 'b', 'c'].map((name) => createContentDocument(name, Buffer.alloc(1)));
  expect(await pickDocuments(documents, 2)).toMatchObject({
    files: [{ fileName: 'a' }, { fileName: 'b' }],
    rejectedFiles: [{ fileName: 'c', reason: 'tooMany' }],
  });
});

test('on iOS, deletes the temporary copies of accepted and rejected files', async () => {
  await pickDocuments(['accepted.pdf', 'rejected.pdf'].map(createFileDocument), 1);
  expect(listFiles(cacheDirectory)).toEqual([]);
});

test('on Android, keeps the original that a file:// URI refers to', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pickDocuments([createFileDocument('essay.pdf')]);
  platform.restore();
  expect(listFiles(cacheDirectory)).toEqual(['essay.pdf']);
});

test('accepts a file whose temporary copy cannot be deleted', async () => {
  fileSystemModule.unlink.mockRejectedValueOnce(new Error('EPERM'));
  const { files } = await pickDocuments([createFileDocument('essay.pdf')]);
  expect(files).toMatchObject([{ fileName: 'essay.pdf' }]);
});

test('reports a dismissed picker as cancelled', async () => {
  documentPickerModule.pick.mockRejectedValueOnce(CANCELLATION_ERROR);
  expect(await pickFiles({ maxCount: 1 })).toEqual({ status: 'cancelled' });
});

test('propagates any other picker failure', async () => {
  const error = Object.assign(new Error('No activity'), { code: 'NULL_PRESENTER' });
  documentPickerModule.pick.mockRejectedValueOnce(error);
  await expect(pickFiles({ maxCount: 1 })).rejects.toBe(error);
});
