import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dropPostgresDatabase } from '../../../dev/postgres';
import { createDirectoryFileStore } from '../../../server/src/services/directoryFileStore';
import { checkFilesDirectory } from '../../../server/src/startupChecks';
import { runAdmin } from '../admin/runAdmin';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createEmptyDatabase(encoding: string) {
  const name = `quadside_test_${randomUUID().slice(0, 8)}`;
  await server.selectRows(
    `CREATE DATABASE ${name} TEMPLATE template0 LOCALE 'C' ENCODING '${encoding}'`,
  );
  onTestFinished(() => dropPostgresDatabase(name));
  return name;
}

async function getCommandError(databaseName: string) {
  const url = new URL(server.services.settings.DATABASE_URL);
  url.pathname = databaseName;
  return (await runAdmin(server, ['find-account', 'mia'], { DATABASE_URL: url.href })).stderr;
}

test('a missing database is reported under DATABASE_URL', async () => {
  expect(await getCommandError('quadside_test_missing')).toContain('DATABASE_URL is not usable');
});

test('a database in another encoding is refused', async () => {
  const name = await createEmptyDatabase('LATIN1');
  expect(await getCommandError(name)).toContain('must name a UTF8 database');
});

test('a command refuses a database that the server has not migrated', async () => {
  const name = await createEmptyDatabase('UTF8');
  expect(await getCommandError(name)).toContain('Start the server once');
});

test('a directory that cannot be created is reported under FILES_DIR', async () => {
  const filePath = path.join(server.filesDirectory, 'regular-file');
  await writeFile(filePath, '');
  const services = { ...server.services, fileStore: createDirectoryFileStore(filePath) };

  await expect(checkFilesDirectory(services)).rejects.toThrow('FILES_DIR is not usable');
});
