import { createWriteStream, statSync } from 'node:fs';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';
import { getStagingDirectory } from './stagedUploads';

// Sharding by key prefix keeps each directory small.
const SHARD_NAME_LENGTH = 2;

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  const getFilePath = (key: string): string =>
    path.resolve(rootDirectory, key.slice(0, SHARD_NAME_LENGTH), key);
  const deleteFile = (key: string): Promise<void> => rm(getFilePath(key), { force: true });

  return {
    stagingDirectory: getStagingDirectory(rootDirectory),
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
    async *listFiles() {
      await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
      for (const name of await readdir(rootDirectory)) {
        if (name.length !== SHARD_NAME_LENGTH) continue;
        const shardDirectory = path.join(rootDirectory, name);
        for (const key of await readdir(shardDirectory)) {
          // A running server may delete the file during the listing.
          const stats = statSync(path.join(shardDirectory, key), { throwIfNoEntry: false });
          if (stats) yield { key, sizeBytes: stats.size };
        }
      }
    },
  };
}
