import pg from 'pg';
import { loadEnvironment } from '../server/src/settings';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/quadside_dev';
const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of `databaseName` on the same PostgreSQL server as the dev database. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${message || code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/quadside_dev in the environment or in .env.',
      { cause: error },
    );
  }
}

async function runMaintenanceSql<Row extends object>(sql: string): Promise<Row[]> {
  const client = await connectClient(getDatabaseUrl(MAINTENANCE_DATABASE));
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database and returns its URL. */
export async function createPostgresDatabase(
  name: string,
  template = 'template0',
): Promise<string> {
  await runMaintenanceSql(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
  return getDatabaseUrl(name);
}

/** Commits no longer wait for the disk, so a crash of PostgreSQL may lose the latest ones. */
export async function disableSynchronousCommit(name: string): Promise<void> {
  await runMaintenanceSql(
    `ALTER DATABASE ${pg.escapeIdentifier(name)} SET synchronous_commit = off`,
  );
}

export async function dropPostgresDatabase(name: string): Promise<void> {
  await runMaintenanceSql(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

export async function dropDatabasesByPrefix(prefix: string): Promise<void> {
  const databases = await runMaintenanceSql<{ datname: string }>(
    `SELECT datname FROM pg_database WHERE starts_with(datname, ${pg.escapeLiteral(prefix)})`,
  );
  for (const { datname } of databases) await dropPostgresDatabase(datname);
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const cause = (error as Error).cause as pg.DatabaseError | undefined;
    if (cause?.code !== UNKNOWN_DATABASE_CODE) throw error;
    await createPostgresDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}
