import { randomBytes } from 'node:crypto';
import { createPostgresDatabase, dropPostgresDatabase } from '../../dev/postgres';
import { createDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';

function generateDatabaseName() {
  return `quadside_test_${randomBytes(6).toString('hex')}`;
}

/** Global setup: migrates one template database per test run, and returns its teardown. */
export default async function createTemplateDatabase() {
  const name = generateDatabaseName();
  const url = await createPostgresDatabase(name);
  const db = createDatabase(url, 2);
  await migrateDatabase(db, url).finally(() => db.sequelize.close());
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropPostgresDatabase(name);
}

export async function cloneTemplateDatabase() {
  const name = generateDatabaseName();
  const url = await createPostgresDatabase(name, process.env.TEST_TEMPLATE_DATABASE);
  return { name, url, drop: () => dropPostgresDatabase(name) };
}
