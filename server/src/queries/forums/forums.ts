import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { ForumSearchQuery } from '@quadside/rules/forums/schemas';
import type {
  Forum,
  ForumSearchResult,
  MembershipStatus,
  OwnMembership,
} from '@quadside/rules/forums/types';
import { assertActiveMember, joinViewerMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineJsonStatement, defineStatement } from '../../db/statements';
import { presentForum, presentForumSummary, type ForumRow } from '../../presenters/forums';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildIsoTimestampSql } from '../timestampSql';
import { buildContainsWordsSql } from '../wordFilterSql';

interface SortableRow {
  searchText: string;
}

const FIRST_NAME_KEY = ['', KEY_BOUNDS.minUuid];

const SUMMARY_COLUMNS = `
  forums.id, forums.type, forums.name, forums.description, forums.course_code AS "courseCode",
  forums.visibility, forums.member_count AS "memberCount", forums.search_text AS "searchText"`;

// Subtracting the few removed and own posts is cheaper than counting thousands of unread ones.
const UNREAD_COUNT = `
  forums.last_post_sequence - viewer_membership.last_read_sequence
  - (SELECT count(*)::integer FROM posts
     WHERE posts.forum_id = forums.id AND posts.sequence > viewer_membership.last_read_sequence
       AND posts.deleted)
  - (SELECT count(*)::integer FROM posts
     WHERE posts.forum_id = forums.id AND posts.sequence > viewer_membership.last_read_sequence
       AND posts.author_id = viewer_membership.user_id AND NOT posts.deleted)`;

const FORUM_COLUMNS = `
  ${SUMMARY_COLUMNS},
  forums.join_code AS "joinCode", forums.owner_id AS "ownerId",
  ${buildIsoTimestampSql('forums.created_at')} AS "createdAt",
  ${buildIsoTimestampSql('forums.archived_at')} AS "archivedAt",
  forums.request_count AS "requestCount", viewer_membership.role, viewer_membership.teaches,
  viewer_membership.last_read_sequence AS "lastReadSequence",
  forums.allows_anonymous AS "allowsAnonymous",
  forums.last_post_sequence AS "lastPostSequence", ${UNREAD_COUNT} AS "unreadCount",
  viewer_membership.muted,
  (SELECT expand_mentions(posts.preview) FROM posts
   WHERE posts.forum_id = forums.id AND NOT posts.deleted
   ORDER BY posts.sequence DESC LIMIT 1) AS "latestPostPreview",
  (SELECT count(DISTINCT content_id)::integer FROM content_reports
   WHERE (viewer_membership.teaches OR viewer_membership.role = 'owner')
     AND content_reports.forum_id = forums.id) AS "reportCount",
  (SELECT count(*)::integer FROM memberships
   WHERE viewer_membership.teaches AND memberships.forum_id = forums.id
     AND memberships.is_new_lecturer) AS "newLecturerCount"`;

const selectForumStatement = defineJsonStatement<ForumRow & { status: MembershipStatus | null }>(`
  SELECT ${FORUM_COLUMNS}, viewer_membership.status
  FROM forums
  LEFT JOIN memberships AS viewer_membership
    ON viewer_membership.forum_id = forums.id AND viewer_membership.user_id = $1
  WHERE forums.id = $2`);

export async function getForum(context: UserContext, forumId: string): Promise<Forum> {
  const { db, viewer } = context;
  const [row] = await db.runStatement(selectForumStatement, [viewer.id, forumId]);
  assertActiveMember(row, row && presentForumSummary(row));
  return presentForum(context, row);
}

const SECTION_RANK = `
  CASE WHEN forums.archived_at IS NOT NULL THEN 2 WHEN forums.type = 'class' THEN 0 ELSE 1 END`;

const selectOwnForumsStatement = defineJsonStatement<
  ForumRow & SortableRow & { sectionRank: number }
>(`
  SELECT ${FORUM_COLUMNS}, ${SECTION_RANK} AS "sectionRank"
  FROM forums ${joinViewerMembership('forums.id', '$1')}
  WHERE (${SECTION_RANK}, forums.search_text, forums.id) > ($3, $4, $5)
  ORDER BY "sectionRank", forums.search_text, forums.id
  LIMIT $2`);

/** Lists the viewer's classes, discussion forums and archived classes, each by name. */
export async function listOwnForums(context: UserContext, query: PageQuery): Promise<Page<Forum>> {
  const { db, viewer } = context;
  const page = parsePageRequest(query, ['integer', 'text', 'uuid']);
  const rows = await db.runStatement(selectOwnForumsStatement, [
    viewer.id,
    page.rowLimit,
    ...(page.afterKey ?? [0, ...FIRST_NAME_KEY]),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.sectionRank, row.searchText, row.id],
    (row) => presentForum(context, row),
  );
}

const searchForumsStatement = defineStatement<ForumSearchResult & SortableRow>(`
  SELECT ${SUMMARY_COLUMNS}, nullif(memberships.status, 'removed') AS "membershipStatus"
  FROM forums
  LEFT JOIN memberships ON memberships.forum_id = forums.id AND memberships.user_id = $1
  WHERE forums.visibility = 'public' AND forums.archived_at IS NULL
    AND ${buildContainsWordsSql('forums.search_text', '$2')}
    AND (forums.search_text, forums.id) > ($4, $5)
  ORDER BY forums.search_text, forums.id
  LIMIT $3`);

/** Lists the joinable public forums whose name or course code contains every word of `query.q`. */
export async function searchPublicForums(
  { db, viewer }: UserContext,
  query: ForumSearchQuery,
): Promise<Page<ForumSearchResult>> {
  const page = parsePageRequest(query, ['text', 'uuid']);
  const rows = await db.runStatement(searchForumsStatement, [
    viewer.id,
    query.q ?? '',
    page.rowLimit,
    ...(page.afterKey ?? FIRST_NAME_KEY),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.searchText, row.id],
    (row) => ({ ...presentForumSummary(row), membershipStatus: row.membershipStatus }),
  );
}

const selectOwnRequestsStatement = defineStatement<OwnMembership & SortableRow>(`
  SELECT forums.id AS "forumId", forums.name AS "forumName", memberships.status,
         forums.search_text AS "searchText"
  FROM memberships JOIN forums ON forums.id = memberships.forum_id
  WHERE memberships.user_id = $1 AND memberships.status = 'pending'
    AND (forums.search_text, forums.id) > ($3, $4)
  ORDER BY forums.search_text, forums.id
  LIMIT $2`);

export async function listOwnRequests(
  { db, viewer }: UserContext,
  query: PageQuery,
): Promise<Page<OwnMembership>> {
  const page = parsePageRequest(query, ['text', 'uuid']);
  const rows = await db.runStatement(selectOwnRequestsStatement, [
    viewer.id,
    page.rowLimit,
    ...(page.afterKey ?? FIRST_NAME_KEY),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.searchText, row.forumId],
    ({ searchText, ...request }) => request,
  );
}
