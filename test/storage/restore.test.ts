import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemoCampus } from '../../dev/demo/seedDemoCampus';
import { createPostgresDatabase, dropPostgresDatabase } from '../../dev/postgres';
import { createApiClient, requireSuccess } from '../support/apiClient';
import {
  createClassWithAssignment,
  gradeAnswer,
  handInAnswer,
  listAnswers,
} from '../support/assignments';
import { createSamplePhoto, uploadFile } from '../support/files';
import { createForum } from '../support/forums';
import { startTestServer, type TestServer } from '../support/testServer';
import { generateEmail, TEST_PASSWORD, type TestUser } from '../support/users';

const original = await startTestServer();
const workingDirectory = await mkdtemp(path.join(tmpdir(), 'quadside-restore-'));
const restoredDatabaseName = `quadside_test_restored_${process.pid}`;
const photo = await createSamplePhoto();
let restored: TestServer;

await seedDemoCampus(original.createContext());
const { lecturer, student, forum, post } = await createClassWithAssignment(original);
const attachment = await uploadFile(student, photo);
const answer = await handInAnswer(student, post, { attachmentIds: [attachment.id] });
await gradeAnswer(lecturer, answer, { score: 87, feedback: 'Très bien 👍' });

/** Runs the shell block under `heading` in docs/backup.md. */
async function runDocumentedCommands(heading: string, { DATABASE_URL, FILES_DIR }) {
  const page = await readFile('docs/backup.md', 'utf8');
  const [, section] = page.split(`\n## ${heading}\n`);
  const [, script] = section.match(/```sh\n(.*?)```/s);
  const BACKUP_DIR = path.join(workingDirectory, 'backup');
  await promisify(execFile)('sh', ['-c', script], {
    env: { ...process.env, DATABASE_URL, FILES_DIR, BACKUP_DIR },
  });
}

beforeAll(async () => {
  await original.waitForJobs();
  await runDocumentedCommands('Back up', original.services.settings);
  const environment = {
    DATABASE_URL: await createPostgresDatabase(restoredDatabaseName),
    FILES_DIR: path.join(workingDirectory, 'files'),
  };
  await runDocumentedCommands('Restore', environment);
  restored = await startTestServer({ environment });
});

afterAll(async () => {
  await Promise.all([original.stop(), restored?.stop()]);
  await dropPostgresDatabase(restoredDatabaseName);
  await rm(workingDirectory, { recursive: true });
});

function connectToRestored(user: TestUser) {
  return { ...user, ...createApiClient(restored.url, user.token) };
}

async function readAllTables(server: TestServer) {
  // The backup omits the rows of unlogged tables.
  const tables = await server.selectRows(`
    SELECT relname AS name FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relpersistence = 'p'`);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await server.selectRows(
      `SELECT * FROM "${name}" AS record ORDER BY record::text`,
    );
  }
  return rowsByTable;
}

async function hashAllFiles({ services: { fileStore } }: TestServer) {
  const hashesByKey = {};
  for await (const { key } of fileStore.listFiles()) {
    hashesByKey[key] = hash('sha256', await buffer(await fileStore.readFile(key)));
  }
  return hashesByKey;
}

test('every logged table has the same rows', async () => {
  const tables = await readAllTables(restored);
  expect(tables.messages).not.toHaveLength(0);
  expect(tables).toEqual(await readAllTables(original));
});

test('every file has the same hash', async () => {
  const hashes = await hashAllFiles(restored);
  expect(hashes[attachment.id]).toBe(hash('sha256', photo.content));
  expect(hashes).toEqual(await hashAllFiles(original));
});

test('a signed-in student reads the same posts', async () => {
  const feedPath = `/forums/${forum.id}/posts`;
  const { items } = await requireSuccess(connectToRestored(student).get(feedPath));
  expect(items).toMatchObject([{ id: post.id }]);
  expect(items).toEqual((await student.get(feedPath)).body.items);
});

test('the lecturer reads the same grades', async () => {
  const answers = await listAnswers(connectToRestored(lecturer), post);
  expect(JSON.stringify(answers)).toContain('"score":87');
  expect(answers).toEqual(await listAnswers(lecturer, post));
});

test('a new forum is found by a search without its accents', async () => {
  const { id } = await createForum(connectToRestored(lecturer), { name: 'Société de Gödel' });
  const { body } = await connectToRestored(student).get('/forums/search?q=societe%20godel');
  expect(body.items).toMatchObject([{ id }]);
});

test('the job queue delivers mail', async () => {
  const email = generateEmail();
  const input = { name: 'Noor Patel', email, password: TEST_PASSWORD, role: 'student' };
  await requireSuccess(restored.signedOut.post('/auth/signup', input));
  await restored.waitForJobs();
  expect(restored.mailbox.mails).toContainEqual(expect.objectContaining({ recipients: [email] }));
});
