import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context';
import { throwServiceUnavailable } from '../../errors';
import { createUploadDirectory, deleteUploadDirectory } from '../../services/stagedUploads';

/** Replaces the content under `key` with the file that `convertFile` writes to `outputPath`. */
export async function rewriteStoredFile(
  { fileStore, now }: Context,
  key: string,
  convertFile: (sourcePath: string, outputPath: string) => Promise<void>,
): Promise<void> {
  const directory = await createUploadDirectory(fileStore.stagingDirectory, now);
  const sourcePath = path.join(directory, 'source');
  const outputPath = path.join(directory, 'output');
  try {
    await writeFile(sourcePath, await fileStore.readFile(key));
    await convertFile(sourcePath, outputPath);
    await fileStore.writeFile(key, outputPath);
  } catch (error) {
    throwServiceUnavailable(error);
  } finally {
    await deleteUploadDirectory(directory);
  }
}
