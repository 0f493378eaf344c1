import { statSync } from 'node:fs';
import { chmod, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';
import { getStagingDirectory } from './stagedUploads';

// Sharding by key prefix keeps each directory small.
const SHARD_NAME_LENGTH = 2;

async function flushToDisk(entryPath: string): Promise<void> {
  const handle = await open(entryPath);
  await handle.sync().finally(() => handle.close());
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  const getFilePath = (key: string): string =>
    path.resolve(rootDirectory, key.slice(0, SHARD_NAME_LENGTH), key);

  return {
    stagingDirectory: getStagingDirectory(rootDirectory),
    async writeFile(key, stagedPath) {
      const filePath = getFilePath(key);
      const shardDirectory = path.dirname(filePath);
      const createdDirectory = await mkdir(shardDirectory, { recursive: true, mode: 0o700 });
      if (createdDirectory) await flushToDisk(rootDirectory);
      await chmod(stagedPath, 0o600);
      await flushToDisk(stagedPath);
      await rename(stagedPath, filePath);
      await flushToDisk(shardDirectory);
    },
    async readFile(key, range) {
      const file = await open(getFilePath(key));
      return file.createReadStream(range);
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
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
