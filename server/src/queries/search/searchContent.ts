import type { Page } from '@quadside/rules/common/pagination';
import type { ContentSearchQuery } from '@quadside/rules/search/schemas';
import type { SearchResult } from '@quadside/rules/search/types';
import { joinViewerMembership, loadActiveMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { presentSearchResult, type SearchRow } from '../../presenters/search';
import { extractQueryTerms } from '../../services/searchTerms';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { joinAuthor, selectAuthoredColumns } from '../posts/authors';

const RECENT_DOCUMENTS_PER_RESULT = 5;

const AFTER_CURSOR_SQL = '(created_at, id) < ($3, $4)';
const NEWEST_FIRST_SQL = 'ORDER BY created_at DESC, id DESC';

function selectRecentMatches(documentCountSql: string): string {
  return `
    SELECT * FROM (
      SELECT * FROM search_documents
      WHERE forum_id = viewer_membership.forum_id AND ${AFTER_CURSOR_SQL}
      ${NEWEST_FIRST_SQL} LIMIT ${documentCountSql}
    ) AS recent_documents
    WHERE terms @@ query`;
}

// A GIN scan is unordered, so it reads every match. A common word avoids it by filling the page
// from the newest documents, which is tried only if a smaller sample of them has a match.
// OFFSET 0 keeps the planner from scanning the forum's B-tree instead.
const SELECT_FORUM_MATCHES_SQL = `
  WITH recent_matches AS (
    ${selectRecentMatches(`$5 * ${RECENT_DOCUMENTS_PER_RESULT}`)}
      AND EXISTS (${selectRecentMatches('$5')})
    ${NEWEST_FIRST_SQL} LIMIT $5
  )
  SELECT * FROM recent_matches WHERE (SELECT count(*) FROM recent_matches) = $5
  UNION ALL (
    SELECT * FROM (SELECT * FROM search_documents WHERE terms @@ query OFFSET 0) AS all_matches
    WHERE (SELECT count(*) FROM recent_matches) < $5
      AND forum_id = viewer_membership.forum_id AND ${AFTER_CURSOR_SQL}
    ${NEWEST_FIRST_SQL} LIMIT $5
  )`;

const RESULT_COLUMNS_SQL = `
  posts.id AS "postId", posts.kind AS "postKind", page.forum_id AS "forumId",
  page.forum_name AS "forumName", page.title, page.details, page.file_names AS "fileNames"`;

function defineSearchStatement(forumConditionSql: string): Statement<SearchRow> {
  return defineStatement(`
    WITH page AS (
      SELECT matches.*, forums.name AS forum_name
      FROM forums
      ${joinViewerMembership('forums.id', '$1')}
      CROSS JOIN build_search_query(viewer_membership.forum_id, $2) AS query
      CROSS JOIN LATERAL (${SELECT_FORUM_MATCHES_SQL}) AS matches
      WHERE ${forumConditionSql}
      ${NEWEST_FIRST_SQL} LIMIT $5
    )
    SELECT 'post' AS type, ${RESULT_COLUMNS_SQL}, ${selectAuthoredColumns('posts')}
    FROM page
    JOIN posts ON posts.id = page.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('posts')}
    UNION ALL
    SELECT 'comment', ${RESULT_COLUMNS_SQL}, ${selectAuthoredColumns('comments')}
    FROM page
    JOIN comments ON comments.id = page.comment_id
    JOIN posts ON posts.id = comments.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('comments')}
    ORDER BY "createdAt" DESC, id DESC`);
}

const searchOwnForumsStatement = defineSearchStatement('true');
const searchOneForumStatement = defineSearchStatement('forums.id = $6');

/** Lists the posts and comments that match `q`, newest first, in one or all of the viewer's forums. */
export async function searchContent(
  context: UserContext,
  { q = '', forumId, ...pageQuery }: ContentSearchQuery,
): Promise<Page<SearchResult>> {
  const { db, viewer } = context;
  const pageRequest = parsePageRequest(pageQuery, ['timestamp', 'uuid']);
  const afterKey = pageRequest.afterKey ?? [KEY_BOUNDS.maxTimestamp, KEY_BOUNDS.minUuid];
  const terms = extractQueryTerms(q);
  const values = [viewer.id, terms, ...afterKey, pageRequest.rowLimit];
  const rows = await (forumId
    ? db.runStatement(searchOneForumStatement, [...values, forumId])
    : db.runStatement(searchOwnForumsStatement, values));
  // A row proves membership, so only an empty page needs the separate check.
  if (forumId && rows.length === 0) await loadActiveMembership(context, forumId);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.createdAt, row.id],
    (row) => presentSearchResult(context, row, terms),
  );
}
