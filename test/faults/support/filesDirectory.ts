import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SHARD_COUNT = 256;

/** Creates a files directory that can refuse writes. Permission bits would not stop root. */
export async function createFilesDirectory() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'quadside-faults-'));
  const getPath = (...names: string[]) => path.join(rootDirectory, ...names);

  // Both targets share the staging directory, and "broken" has a file in place of each shard.
  await mkdir(getPath('working', 'staging'), { recursive: true });
  await mkdir(getPath('broken'));
  await symlink(getPath('working', 'staging'), getPath('broken', 'staging'));
  for (let index = 0; index < SHARD_COUNT; index += 1) {
    await writeFile(getPath('broken', index.toString(16).padStart(2, '0')), '');
  }

  async function switchTarget(name: string) {
    await symlink(getPath(name), getPath('next'));
    await rename(getPath('next'), getPath('files'));
  }

  await switchTarget('working');
  return {
    path: getPath('files'),
    refuseWrites: () => switchTarget('broken'),
    acceptWrites: () => switchTarget('working'),
    remove: () => rm(rootDirectory, { recursive: true }),
  };
}
