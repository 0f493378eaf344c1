import { buildIsoTimestampSql } from '../timestampSql';

export type AuthoredTable = 'posts' | 'comments';

/** SQL for the columns of an AuthorRow. Requires joinAuthor. */
export function selectAuthorColumns(
  table: AuthoredTable,
  viewerTeachesSql = 'viewer_membership.teaches',
): string {
  return `
    ${table}.author_id AS "authorId", ${table}.anonymous, ${viewerTeachesSql} AS "viewerTeaches",
    author.*`;
}

/** SQL for the columns that posts and comments have in common. Requires joinAuthor. */
export function selectAuthoredColumns(table: AuthoredTable): string {
  return `
    ${table}.id, ${table}.sequence, expand_mentions(${table}.body) AS body,
    ${buildIsoTimestampSql(`${table}.created_at`)} AS "createdAt",
    ${buildIsoTimestampSql(`${table}.edited_at`)} AS "editedAt",
    ${selectAuthorColumns(table)}`;
}

/**
 * SQL that joins each row's author, in a query that also has `posts`. The LIMIT keeps it an index
 * lookup per row; without it the planner may hash all users, or all members of a large forum.
 */
export function joinAuthor(table: AuthoredTable): string {
  return `
    CROSS JOIN LATERAL (
      SELECT users.name AS "authorName", users.avatar_id AS "authorAvatarId",
             users.deletion_requested_at IS NOT NULL AS "isAuthorDeleted",
             memberships.teaches IS TRUE AS "authorTeaches"
      FROM users
      LEFT JOIN memberships
        ON memberships.forum_id = posts.forum_id AND memberships.user_id = users.id
       AND memberships.status = 'active'
      WHERE users.id = ${table}.author_id
      LIMIT 1
    ) AS author`;
}
