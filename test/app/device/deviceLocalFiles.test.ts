import { documentDirectory, fileSystemModule, listFiles, writeCacheFile } from './nativeModules';
import { copyToLocalFile, deviceLocalFiles } from '../../../src/services/device/deviceLocalFiles';

function createLocalFile() {
  const metadata = { fileName: 'notes.txt', mimeType: 'text/plain' };
  return copyToLocalFile(writeCacheFile('source', 'abc'), metadata);
}

test('builds an upload part from a handle restored from JSON', async () => {
  const file = JSON.parse(JSON.stringify(await createLocalFile()));
  const formData = { append: jest.fn() };
  await deviceLocalFiles.appendToFormData(formData, 'file', file);
  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: `file://${documentDirectory}/local-files/${file.id}`,
    name: 'notes.txt',
    type: 'text/plain',
  });
});

test('computes the SHA-256 of the stored bytes', async () => {
  expect(await deviceLocalFiles.computeSha256(await createLocalFile())).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('refuses to upload a deleted file', async () => {
  const file = await createLocalFile();
  await deviceLocalFiles.deleteFile(file);
  await expect(deviceLocalFiles.appendToFormData(new FormData(), 'file', file)).rejects.toThrow(
    'does not exist',
  );
});

test('deleting a file twice leaves the others', async () => {
  const deletedFile = await createLocalFile();
  const keptFile = await createLocalFile();
  await deviceLocalFiles.deleteFile(deletedFile);
  await deviceLocalFiles.deleteFile(deletedFile);
  expect(listFiles(documentDirectory)).toEqual([keptFile.id]);
});

test('deletes every file except the retained ones', async () => {
  await createLocalFile();
  const retainedFile = await createLocalFile();
  await deviceLocalFiles.deleteFilesExcept([retainedFile.id]);
  expect(listFiles(documentDirectory)).toEqual([retainedFile.id]);
});

test('deleting files succeeds before the storage directory exists', async () => {
  await expect(deviceLocalFiles.deleteFilesExcept([])).resolves.toBeUndefined();
});

test('excludes the storage directory from iOS backups', async () => {
  await createLocalFile();
  expect(fileSystemModule.mkdir).toHaveBeenCalledWith(`${documentDirectory}/local-files`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
