import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import type { Database } from './database';
import { migrations } from './migrations';

/** Applies the pending migrations in one transaction. Safe to call from several processes. */
export async function migrateDatabase(db: Database, databaseUrl: string): Promise<void> {
  const { sequelize } = db;
  const umzug = new Umzug({
    migrations: migrations.map(({ name, sql }) => ({ name, up: () => sequelize.query(sql) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
  await db.runTransaction(async () => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(hashtext('quadside.migrations'))`);
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    await umzug.up();
  });
}
