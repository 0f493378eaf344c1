import { hash } from 'node:crypto';
import pg, { type Client } from 'pg';
import type { Sequelize } from 'sequelize';
import { getCurrentTransaction } from './transactions';

const UNIQUE_VIOLATION_CODE = '23505';

/** SQL that PostgreSQL parses and plans once per connection. */
export interface Statement<Row> {
  name: string;
  text: string;
  /** If set, the result is one row whose `rows` column is a JSON array. */
  isJson?: boolean;
  /** Never set; carries the row type. */
  row?: Row;
}

/** Call at module level, with `$1`-style parameters for every value. */
export function defineStatement<Row extends object = never>(text: string): Statement<Row> {
  return { name: hash('sha1', text), text };
}

/**
 * For a SELECT of many columns, which JSON.parse reads faster than the driver does. A timestamp
 * arrives as text, so select it with buildIsoTimestampSql.
 */
export function defineJsonStatement<Row extends object>(text: string): Statement<Row> {
  const jsonSql = `SELECT to_json(ARRAY(SELECT json_row FROM (${text}) AS json_row)) AS rows`;
  return { ...defineStatement<Row>(jsonSql), isJson: true };
}

export async function runStatement<Row extends object>(
  { connectionManager }: Sequelize,
  { name, text, isJson }: Statement<Row>,
  values: unknown[],
): Promise<Row[]> {
  const transaction = getCurrentTransaction() as { connection: Client } | undefined;
  const connection =
    transaction?.connection ??
    ((await connectionManager.getConnection({ type: 'write' })) as Client);
  try {
    const { rows } = await connection.query({ name, text, values });
    return (isJson ? rows[0].rows : rows) as Row[];
  } finally {
    if (!transaction) connectionManager.releaseConnection(connection);
  }
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_CODE;
}
