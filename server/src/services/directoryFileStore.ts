import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  // Sharding by key prefix keeps each directory small.
  const getFilePath = (key: string): string => path.resolve(rootDirectory, key.slice(0, 2), key);
  const deleteFile = (key: string): Promise<void> => rm(getFilePath(key), { force: true });

  return {
    stagingDirectory: path.resolve(rootDirectory, 'staging'),
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await pipeline(content, createWriteStream(filePath, { flush: true, mode: 0o600 }));
      } catch (error) {
        await deleteFile(key);
        throw error;
      }
    },
    async readFile(key, range) {
      const file = await open(getFilePath(key));
      return file.createReadStream(range);
    },
    deleteFile,
  };
}
