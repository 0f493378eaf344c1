import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import type { Database } from './database';
import { migrations } from './migrations';

function createMigrator({ sequelize }: Database): Umzug {
  return new Umzug({
    migrations: migrations.map(({ name, sql }) => ({ name, up: () => sequelize.query(sql) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

export async function hasPendingMigrations(db: Database): Promise<boolean> {
  return (await createMigrator(db).pending()).length > 0;
}

/** Applies the pending migrations in one transaction. Safe to call from several processes. */
export async function migrateDatabase(db: Database, databaseUrl: string): Promise<void> {
  await db.runTransaction(async () => {
    await db.sequelize.query(`SELECT pg_advisory_xact_lock(hashtext('quadside.migrations'))`);
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    await createMigrator(db).up();
  });
}
