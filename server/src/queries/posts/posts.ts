import type { Page } from '@quadside/rules/common/pagination';
import type { FeedQuery } from '@quadside/rules/posts/schemas';
import { FEED_FILTERS, POST_KINDS, type FeedFilter, type Post } from '@quadside/rules/posts/types';
import { joinViewerMembership, loadActiveMembership } from '../../access/forums';
import { throwPostRefusal } from '../../access/posts';
import type { UserContext } from '../../context';
import { defineJsonStatement, defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentPost, type PostRow } from '../../presenters/posts';
import { buildAttachmentsSql } from '../files/attachmentsSql';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildIsoTimestampSql } from '../timestampSql';
import { joinAuthor, selectAuthoredColumns } from './authors';
import { postKindQueries } from './postKinds';

const KIND_CASES_SQL = POST_KINDS.map(
  (kind) => `WHEN '${kind}' THEN (${postKindQueries[kind]?.sql ?? 'NULL::json'})`,
).join('\n');

const SELECT_ALL_POSTS_SQL = `
  SELECT ${selectAuthoredColumns('posts')}, posts.forum_id AS "forumId", posts.kind,
         posts.comment_count AS "commentCount", posts.deleted,
         ${buildIsoTimestampSql('posts.pinned_at')} AS "pinnedAt", posts.locked,
         CASE WHEN posts.has_attachments THEN ${buildAttachmentsSql('posts.id')} END
           AS attachments,
         CASE posts.kind ${KIND_CASES_SQL} END AS "kindRow"
  FROM posts`;

/** Selects the posts that the user `$1` may read. */
const SELECT_POSTS_SQL = `${SELECT_ALL_POSTS_SQL}
  ${joinViewerMembership('posts.forum_id', '$1')}
  ${joinAuthor('posts')}`;

export const selectPostStatement = defineStatement<PostRow>(
  `${SELECT_POSTS_SQL} WHERE posts.id = $2`,
);

const selectSharedPostStatement = defineStatement<PostRow>(`${SELECT_ALL_POSTS_SQL}
  CROSS JOIN (SELECT $1::uuid AS user_id, 'member' AS role, false AS teaches) AS viewer_membership
  ${joinAuthor('posts')}
  WHERE posts.id = $2`);

function getFilterSql(filter: FeedFilter): string {
  if (filter === 'all') return 'true';
  if (filter === 'unanswered') {
    return `posts.kind = 'question' AND NOT posts.is_answered AND NOT posts.deleted`;
  }
  return filter === 'files' ? 'posts.has_attachments' : `posts.kind = '${filter}'`;
}

function defineFeedStatement(filter: FeedFilter): Statement<PostRow> {
  return defineJsonStatement(`${SELECT_POSTS_SQL}
    WHERE posts.forum_id = $2 AND posts.sequence < $3 AND ${getFilterSql(filter)}
    ORDER BY posts.sequence DESC
    LIMIT $4`);
}

// One statement for each filter, so that each is planned on its own index.
const feedStatements = Object.fromEntries(
  FEED_FILTERS.map((filter) => [filter, defineFeedStatement(filter)]),
) as Record<FeedFilter, Statement<PostRow>>;

export function presentPostWithKind(context: UserContext, row: PostRow): Post {
  return presentPost(context, row, postKindQueries[row.kind]?.present(context, row.kindRow, row));
}

/** Returns a post as the viewer sees it, or throws the refusal of loadPostAccess. */
export async function getPost(context: UserContext, postId: string): Promise<Post> {
  const [row] = await context.db.runStatement(selectPostStatement, [context.viewer.id, postId]);
  return row ? presentPostWithKind(context, row) : throwPostRefusal(context, postId);
}

/** Returns a post as it looks to a member with no rights, answer or vote, which all members may see. */
export async function getSharedPost(context: UserContext, postId: string): Promise<Post> {
  const viewer = { ...context.viewer, id: KEY_BOUNDS.minUuid };
  const [row] = await context.db.runStatement(selectSharedPostStatement, [viewer.id, postId]);
  if (!row) throw new RequestError(404, 'notFound');
  return presentPostWithKind({ ...context, viewer }, row);
}

/** Lists a forum's posts, newest first. */
export async function listPosts(
  context: UserContext,
  forumId: string,
  query: FeedQuery,
): Promise<Page<Post>> {
  const pageRequest = parsePageRequest(query, ['integer']);
  const [beforeSequence] = pageRequest.afterKey ?? [KEY_BOUNDS.maxInteger];
  const rows = await context.db.runStatement(feedStatements[query.filter ?? 'all'], [
    context.viewer.id,
    forumId,
    beforeSequence,
    pageRequest.rowLimit,
  ]);
  // A row proves membership, so only an empty page needs the separate check.
  if (rows.length === 0) await loadActiveMembership(context, forumId);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.sequence],
    (row) => presentPostWithKind(context, row),
  );
}

const selectPostsByIdsStatement = defineJsonStatement<PostRow>(
  `${SELECT_POSTS_SQL} WHERE posts.id = ANY($2)`,
);

/** Returns those of `postIds` that the viewer may read, in no particular order. */
export async function listPostsByIds(context: UserContext, postIds: string[]): Promise<Post[]> {
  const { db, viewer } = context;
  const rows = await db.runStatement(selectPostsByIdsStatement, [viewer.id, postIds]);
  return rows.map((row) => presentPostWithKind(context, row));
}
