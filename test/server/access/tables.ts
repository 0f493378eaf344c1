import { defineStatement } from '../../../server/src/db/statements';
import type { TestServer } from '../../support/testServer';

interface Table {
  name: string;
  columns: string;
  hasTriggers: boolean;
  /** The tables that its foreign keys refer to. */
  parentNames: string[];
}

// Unlogged tables hold rate limit counts and heartbeats, which change without any accepted write.
const SELECT_TABLES = `
  SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns,
    EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) AS "hasTriggers",
    ARRAY(
      SELECT confrelid::regclass::text FROM pg_constraint
      WHERE conrelid = pg_class.oid AND contype = 'f'
    ) AS "parentNames"
  FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relpersistence <> 'u'
    AND relname <> 'migrations' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
  GROUP BY pg_class.oid, relname`;

export function listTables(server: TestServer): Promise<Table[]> {
  return server.selectRows(SELECT_TABLES);
}

/** Returns a function that reads the rows of `tables`, and fetches only the tables that changed. */
export function createRowReader(server: TestServer, tables: Table[]) {
  // xmin is the transaction that last wrote a row, so every write changes a table's version.
  const selections = tables.map(
    ({ name }) => `
      SELECT '${name}' AS name, version,
        (SELECT json_agg(stored ORDER BY stored::text) FROM ${name} AS stored) AS rows
      FROM (SELECT string_agg(xmin::text, ',') AS version FROM ${name}) AS versions
      WHERE version IS DISTINCT FROM $1::jsonb ->> '${name}'`,
  );
  const selectChangedTables = defineStatement(selections.join(' UNION ALL '));
  const versionsByTable = {};
  const rowsByTable = Object.fromEntries(tables.map(({ name }) => [name, []]));

  return async () => {
    const changedTables = await server.db.runStatement(selectChangedTables, [versionsByTable]);
    for (const { name, version, rows } of changedTables) {
      versionsByTable[name] = version;
      rowsByTable[name] = rows ?? [];
    }
    return { ...rowsByTable };
  };
}

/** Returns `tables` and every table that a deletion from them can cascade to. */
export function addDependentTables(tables: Table[], allTables: Table[]) {
  const reachedTables = new Set(tables);
  for (const { name } of reachedTables) {
    for (const table of allTables) if (table.parentNames.includes(name)) reachedTables.add(table);
  }
  return [...reachedTables];
}

/** Replaces every row of `tables`, without firing their triggers. */
export function replaceRows(server: TestServer, tables: Table[], rowsByTable: object) {
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  const deletions = tables.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  const insertions = tables.map(
    ({ name, columns }, index) => `
      inserted_${name} AS (
        INSERT INTO ${name} (${columns})
        SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, $${index + 1})
      )`,
  );
  const serializedRows = tables.map(({ name }) => JSON.stringify(rowsByTable[name] ?? []));

  async function setTriggers(action: 'ENABLE' | 'DISABLE') {
    const statements = tables
      .filter(({ hasTriggers }) => hasTriggers)
      .map(({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER`);
    if (statements.length > 0) await server.db.sequelize.query(statements.join('; '));
  }

  return server.db.runTransaction(async () => {
    await setTriggers('DISABLE');
    await server.selectRows(`WITH ${deletions.join()} SELECT`);
    await server.selectRows(`WITH ${insertions.join()} SELECT`, serializedRows);
    await setTriggers('ENABLE');
  });
}
