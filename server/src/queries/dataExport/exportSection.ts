import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';

const BATCH_SIZE = 200;

export type ExportRecord = Record<string, unknown> & { attachmentIds?: string[] };

/** Every field but `name` is an SQL fragment, in which `$1` is the user's id. */
interface SectionDefinition {
  /** The name of the JSON file, without its extension. */
  name: string;
  columns: string;
  tables: string;
  /** The qualified column that says whose row it is. */
  userColumn: string;
  /** The value of `userColumn`, if it is not the user's id. */
  userValue?: string;
  condition?: string;
  /** A UUID that is unique among the user's rows. */
  keyColumn: string;
  sortColumns?: string;
}

export interface ExportSection extends Pick<SectionDefinition, 'name' | 'userColumn'> {
  readBatches(context: UserContext): AsyncGenerator<ExportRecord[]>;
}

/** Reads in batches by key, so that a slow download holds neither a connection nor every text. */
export function defineExportSection({
  name,
  columns,
  tables,
  userColumn,
  userValue = '$1',
  condition = 'true',
  keyColumn,
  sortColumns = keyColumn,
}: SectionDefinition): ExportSection {
  const source = `FROM ${tables} WHERE ${userColumn} = ${userValue} AND ${condition}`;
  const selectKeysStatement = defineStatement<{ key: string }>(
    `SELECT ${keyColumn} AS key ${source} ORDER BY ${sortColumns}, ${keyColumn}`,
  );
  // The LIMIT keeps it one lookup per key; without it each batch may scan all of the user's rows.
  const selectRecordsStatement = defineStatement<ExportRecord>(`
    SELECT record.* FROM unnest($2::uuid[]) WITH ORDINALITY AS batch (key, key_index)
    CROSS JOIN LATERAL (SELECT ${columns} ${source} AND ${keyColumn} = batch.key LIMIT 1) AS record
    ORDER BY batch.key_index`);
  return {
    name,
    userColumn,
    async *readBatches({ db, viewer }) {
      const rows = await db.runStatement(selectKeysStatement, [viewer.id]);
      for (let start = 0; start < rows.length; start += BATCH_SIZE) {
        const keys = rows.slice(start, start + BATCH_SIZE).map(({ key }) => key);
        yield await db.runStatement(selectRecordsStatement, [viewer.id, keys]);
      }
    },
  };
}

/** The archive replaces this column with `files`, the paths of the owner's files. */
export function selectAttachmentIds(ownerIdColumn: string): string {
  return `ARRAY(
    SELECT attachment_id FROM attachment_links WHERE owner_id = ${ownerIdColumn} ORDER BY position
  ) AS "attachmentIds"`;
}

/** Yields `expression`, which others wrote, only while the user can read the forum of `posts`. */
export function restrictToMember(expression: string): string {
  return `(
    SELECT ${expression} FROM memberships JOIN forums ON forums.id = memberships.forum_id
    WHERE memberships.forum_id = posts.forum_id AND memberships.user_id = $1
      AND memberships.status = 'active'
  )`;
}

export const POST_REFERENCE_COLUMNS = `
  posts.forum_id AS "forumId", ${restrictToMember('forums.name')} AS "forumName",
  posts.id AS "postId"`;
