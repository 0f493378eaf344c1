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
import { selectSearchMatches } from './searchMatches';

const SELECT_OWN_FORUM_IDS = `
  SELECT forum_id FROM memberships WHERE user_id = $1 AND status = 'active'`;

const RESULT_COLUMNS = `
  posts.id AS "postId", posts.kind AS "postKind", page.forum_id AS "forumId",
  (SELECT name FROM forums WHERE forums.id = page.forum_id) AS "forumName",
  page.title, page.details, page.file_names AS "fileNames"`;

function defineSearchStatement(forumIdsSql: string): Statement<SearchRow> {
  return defineStatement(`
    WITH page AS (${selectSearchMatches(forumIdsSql)})
    SELECT 'post' AS type, ${RESULT_COLUMNS}, ${selectAuthoredColumns('posts')}
    FROM page
    JOIN posts ON posts.id = page.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('posts')}
    UNION ALL
    SELECT 'comment', ${RESULT_COLUMNS}, ${selectAuthoredColumns('comments')}
    FROM page
    JOIN comments ON comments.id = page.comment_id
    JOIN posts ON posts.id = comments.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('comments')}
    ORDER BY "createdAt" DESC, id DESC`);
}

const searchOwnForumsStatement = defineSearchStatement(SELECT_OWN_FORUM_IDS);
const searchOneForumStatement = defineSearchStatement(`${SELECT_OWN_FORUM_IDS} AND forum_id = $6`);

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
