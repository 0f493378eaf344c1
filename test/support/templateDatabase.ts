import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createPostgresDatabase,
  dropDatabasesByPrefix,
  dropPostgresDatabase,
} from '../../dev/postgres';
import { createDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';

function generateDatabaseName(prefix: string) {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}

/** Returns the parent of this run's file stores, which the global teardown deletes. */
export function getRunDirectory() {
  return path.join(tmpdir(), String(process.env.TEST_TEMPLATE_DATABASE));
}

/** Global setup: migrates one template database per test run, and returns its teardown. */
export default async function createTemplateDatabase() {
  const name = generateDatabaseName('quadside_test');
  const url = await createPostgresDatabase(name);
  const db = createDatabase(url, 2);
  await migrateDatabase(db, url).finally(() => db.sequelize.close());
  process.env.TEST_TEMPLATE_DATABASE = name;
  return async () => {
    await dropDatabasesByPrefix(name);
    await rm(getRunDirectory(), { recursive: true, force: true });
  };
}

export async function cloneTemplateDatabase() {
  const templateName = String(process.env.TEST_TEMPLATE_DATABASE);
  const name = generateDatabaseName(templateName);
  const url = await createPostgresDatabase(name, templateName);
  // DROP DATABASE waits for a checkpoint. The global teardown repeats a drop that did not finish.
  const dropInBackground = () => void dropPostgresDatabase(name).catch(() => undefined);
  return { name, url, dropInBackground };
}
