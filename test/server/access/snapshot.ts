import { readdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { TestServer } from '../../support/testServer';
import { addDependentTables, createRowReader, listTables, replaceRows } from './tables';

export const SNAPSHOT_SERVER_OPTIONS = {
  limits: { all: 1_000_000 },
  // Restoring rows invalidates the cached plans, and every connection then plans them again.
  environment: { DATABASE_POOL_SIZE: '2' },
};

export function listFilePaths({ filesDirectory, services }: TestServer) {
  const entries = readdirSync(filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(
      (entry) =>
        entry.isFile() && !entry.parentPath.startsWith(services.fileStore.stagingDirectory),
    )
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Records every row and stored file. Restoring them is far cheaper than building a new scene. */
export async function takeSnapshot(server: TestServer) {
  const tables = await listTables(server);
  const readRows = createRowReader(server, tables);

  /** Waits for the background work of earlier requests, then reads what is stored. */
  async function readState() {
    await server.waitForJobs();
    await server.services.events.flush();
    return { rowsByTable: await readRows(), filePaths: listFilePaths(server) };
  }

  const state = await readState();
  const contentsByPath = new Map<string, Buffer>();
  for (const filePath of state.filePaths) contentsByPath.set(filePath, await readFile(filePath));

  async function restoreState(currentState?: typeof state) {
    const { rowsByTable, filePaths } = currentState ?? (await readState());
    const changedTables = tables.filter(
      ({ name }) => !isDeepStrictEqual(rowsByTable[name], state.rowsByTable[name]),
    );
    if (changedTables.length > 0) {
      await replaceRows(server, addDependentTables(changedTables, tables), state.rowsByTable);
    }
    for (const filePath of filePaths) {
      if (!contentsByPath.has(filePath)) await rm(filePath);
    }
    for (const [filePath, content] of contentsByPath) {
      if (!filePaths.includes(filePath)) await writeFile(filePath, content);
    }
  }

  return { state, readState, restoreState };
}
