import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Sequelize } from 'sequelize';
import { defineStatement, runStatement, type Statement } from './statements';
import { getCurrentTransaction } from './transactions';

/** `keyNumber` is the 1-based position of the row's key in its batch. */
type LookupRow<Row> = Row & { keyNumber: number };

/** A SELECT of at most one row for each key, which concurrent requests run as one statement. */
export interface Lookup<Row> {
  statement: Statement<LookupRow<Row>>;
}

/** A key that PostgreSQL cannot convert fails its whole batch, so validate it first. */
export type RunLookup = <Row>(lookup: Lookup<Row>, key: object) => Promise<Row | undefined>;

interface Batch {
  keys: object[];
  rows: Promise<LookupRow<unknown>[]>;
}

/** `keyColumnsSql` declares the key's fields, such as `id uuid`. `sql` reads them as `key.id`. */
export function defineLookup<Row>(keyColumnsSql: string, sql: string): Lookup<Row> {
  return {
    statement: defineStatement(`
      SELECT key.ordinality::integer AS "keyNumber", result.*
      FROM ROWS FROM (json_to_recordset($1) AS (${keyColumnsSql})) WITH ORDINALITY AS key,
           LATERAL (${sql} LIMIT 1) AS result`),
  };
}

/**
 * Batches the lookups of one event loop iteration. Nothing is cached: each statement is sent after
 * all of its callers have asked, so it sees every earlier commit.
 */
export function createLookupRunner(sequelize: Sequelize): RunLookup {
  const openBatches = new Map<Lookup<unknown>, Batch>();

  async function sendBatch(lookup: Lookup<unknown>, keys: object[]): Batch['rows'] {
    await waitForImmediate();
    openBatches.delete(lookup);
    return runStatement(sequelize, lookup.statement, [JSON.stringify(keys)]);
  }

  function openBatch(lookup: Lookup<unknown>): Batch {
    const keys: object[] = [];
    const batch = { keys, rows: sendBatch(lookup, keys) };
    openBatches.set(lookup, batch);
    return batch;
  }

  return async <Row>(lookup: Lookup<Row>, key: object) => {
    if (getCurrentTransaction()) throw new Error('runLookup cannot be called in a transaction');
    const batch = openBatches.get(lookup) ?? openBatch(lookup);
    const keyNumber = batch.keys.push(key);
    const rows = (await batch.rows) as LookupRow<Row>[];
    return rows.find((row) => row.keyNumber === keyNumber);
  };
}
