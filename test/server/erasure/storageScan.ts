import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestServer } from '../../support/testServer';

/** Returns each `table.column` that holds one of `texts`, in any schema, the job queue's included. */
export async function findColumnsContaining(server: TestServer, texts: string[]) {
  const columns = await server.selectRows(`
    SELECT table_schema, table_name, column_name, data_type
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')`);
  const searches = columns.map(({ table_schema, table_name, column_name, data_type }) => {
    const textSql =
      data_type === 'bytea' ? `encode("${column_name}", 'escape')` : `"${column_name}"::text`;
    return `
      SELECT '${table_name}.${column_name}' AS name FROM "${table_schema}"."${table_name}"
      WHERE ${textSql} ILIKE ANY ($1)`;
  });
  const matches = await server.selectRows(searches.join(' UNION '), [
    texts.map((text) => `%${text}%`),
  ]);
  return matches.map(({ name }) => name).sort();
}

/** Returns each stored file whose name or content holds one of `texts`. */
export async function findFilesContaining(server: TestServer, texts: string[]) {
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  const fileNames = [];
  for (const { name, parentPath } of entries.filter((entry) => entry.isFile())) {
    const content = await readFile(path.join(parentPath, name));
    if (texts.some((text) => name.includes(text) || content.includes(text))) fileNames.push(name);
  }
  return fileNames;
}

/** Returns each `table.column` that has a foreign key to users, or is named like one. */
export async function listUserReferences(server: TestServer) {
  const rows = await server.selectRows(`
    SELECT conrelid::regclass || '.' || attname AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
    WHERE confrelid = 'users'::regclass
    UNION
    SELECT table_name || '.' || column_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name LIKE '%user_id%'`);
  return rows.map(({ name }) => name);
}
