import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

/** A completely received file on the local disk, with the metadata that its client declared. */
export interface StagedUpload {
  filePath: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  clientId?: string;
}

export function getStagingDirectory(filesDirectory: string): string {
  return path.resolve(filesDirectory, 'staging');
}

async function createPrivateDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
}

/** Creates the directory of one upload. Its name starts with `startedAt` in milliseconds. */
export async function createUploadDirectory(
  stagingDirectory: string,
  startedAt: Date,
): Promise<string> {
  const directory = path.join(stagingDirectory, `${startedAt.getTime()}-${randomUUID()}`);
  await createPrivateDirectory(directory);
  return directory;
}

export function deleteUploadDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

export async function deleteStagedUploadsBefore(
  stagingDirectory: string,
  cutoff: Date,
): Promise<void> {
  await createPrivateDirectory(stagingDirectory);
  for (const name of await readdir(stagingDirectory)) {
    if (Number.parseInt(name, 10) <= cutoff.getTime()) {
      await deleteUploadDirectory(path.join(stagingDirectory, name));
    }
  }
}
