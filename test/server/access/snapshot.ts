import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { defineStatement } from '../../../server/src/db/statements';
import type { TestServer } from '../../support/testServer';

// Unlogged tables hold rate limit counts and heartbeats, which change without any accepted write.
const SELECT_TABLES = `
  SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns
  FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relpersistence <> 'u'
    AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
  GROUP BY relname`;

async function listFilePaths({ filesDirectory, services }: TestServer) {
  const entries = await readdir(filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(
      (entry) =>
        entry.isFile() && !entry.parentPath.startsWith(services.fileStore.stagingDirectory),
    )
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Records every row and stored file. Restoring them is far cheaper than building a new scene. */
export async function takeSnapshot(server: TestServer) {
  const { db } = server;
  const tables = await server.selectRows(SELECT_TABLES);
  const joinTables = (separator: string, buildSql: (table: Record<string, string>) => string) =>
    tables.map(buildSql).join(separator);

  const selectStatement = defineStatement(
    joinTables(
      ' UNION ALL ',
      ({ name }) => `
      SELECT '${name}' AS name, jsonb_agg(stored ORDER BY stored::text) AS rows
      FROM ${name} AS stored HAVING count(*) > 0`,
    ),
  );
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const deletions = joinTables(', ', ({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  const insertions = joinTables(
    ', ',
    ({ name, columns }) => `
      inserted_${name} AS (
        INSERT INTO ${name} (${columns})
        SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, $1::jsonb -> '${name}')
      )`,
  );
  const setTriggers = (action: 'ENABLE' | 'DISABLE') =>
    db.sequelize.query(
      joinTables('; ', ({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER`),
    );

  /** Waits for the background work of earlier requests, then reads what is stored. */
  async function readState() {
    await server.waitForJobs();
    await server.services.events.flush();
    const results = await db.runStatement(selectStatement, []);
    return {
      rowsByTable: Object.fromEntries(results.map(({ name, rows }) => [name, rows])),
      filePaths: await listFilePaths(server),
    };
  }

  const state = await readState();
  const contentsByPath = new Map<string, Buffer>();
  for (const filePath of state.filePaths) contentsByPath.set(filePath, await readFile(filePath));

  function restoreRows() {
    return db.runTransaction(async () => {
      await setTriggers('DISABLE');
      await server.selectRows(`WITH ${deletions} SELECT`);
      await server.selectRows(`WITH ${insertions} SELECT`, [JSON.stringify(state.rowsByTable)]);
      await setTriggers('ENABLE');
    });
  }

  async function restoreState(currentState?: typeof state) {
    const { rowsByTable, filePaths } = currentState ?? (await readState());
    if (!isDeepStrictEqual(rowsByTable, state.rowsByTable)) await restoreRows();
    for (const filePath of filePaths) {
      if (!contentsByPath.has(filePath)) await rm(filePath);
    }
    for (const [filePath, content] of contentsByPath) {
      if (!filePaths.includes(filePath)) await writeFile(filePath, content);
    }
  }

  return { state, readState, restoreState };
}
