import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../server/src/db/database';
import { cloneTemplateDatabase } from '../support/templateDatabase';

test('a slow query is not mistaken for a connection that hangs', async () => {
  const database = await cloneTemplateDatabase();
  onTestFinished(database.dropInBackground);
  const { sequelize } = createDatabase(database.url, 2);
  onTestFinished(() => sequelize.close());

  const [rows] = await sequelize.query('SELECT 1 AS result FROM pg_sleep(11)');

  expect(rows).toEqual([{ result: 1 }]);
});
