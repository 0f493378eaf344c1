import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { CommentsQuery } from '@quadside/rules/posts/schemas';
import type { Comment, CommentPageWithPost } from '@quadside/rules/posts/types';
import { getListRank } from '@quadside/rules/questions/order';
import { joinViewerMembership } from '../../access/forums';
import { loadPostAccess } from '../../access/posts';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentComment, type CommentRow } from '../../presenters/posts';
import { buildPage, parsePageRequest } from '../pagination';
import { joinAuthor, selectAuthoredColumns } from './authors';
import { getPost } from './posts';

const REPLY_SQL = `json_build_object(
  'endorsed', comments.endorsed,
  'accepted', comments.accepted,
  'helpfulCount', comments.helpful_count,
  'isHelpful', comments.helpful_count > 0 AND (
    SELECT true FROM helpful_marks WHERE comment_id = comments.id AND user_id = $1
  ) IS TRUE)`;

/** SQL that selects the comments in `source`, a table or CTE, which the user `$1` may read. */
export function selectComments(source: string): string {
  return `
    SELECT ${selectAuthoredColumns('comments')}, comments.post_id AS "postId",
           CASE WHEN posts.kind = 'question' THEN ${REPLY_SQL} END AS reply
    FROM ${source} AS comments
    JOIN posts ON posts.id = comments.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('comments')}`;
}

// The subquery pages on the index first, so that a long thread is never sorted whole.
const selectCommentPageStatement = defineStatement<CommentRow>(`
  WITH comment_page AS (
    SELECT * FROM comments WHERE post_id = $2 AND (list_rank, sequence) > ($3, $4)
    ORDER BY list_rank, sequence LIMIT $5
  )
  ${selectComments('comment_page')}
  WHERE posts.id = $2
  ORDER BY comments.list_rank, comments.sequence`);

const selectCommentStatement = defineStatement<CommentRow>(
  `${selectComments('comments')} WHERE comments.id = $2`,
);

export async function getComment(context: UserContext, commentId: string): Promise<Comment> {
  const [row] = await context.db.runStatement(selectCommentStatement, [
    context.viewer.id,
    commentId,
  ]);
  if (!row) throw new RequestError(404, 'notFound');
  return presentComment(context, row);
}

/** The page is empty if the viewer may not read the post. */
async function selectCommentPage(
  context: UserContext,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const pageRequest = parsePageRequest(query, ['integer', 'integer']);
  const rows = await context.db.runStatement(selectCommentPageStatement, [
    context.viewer.id,
    postId,
    ...(pageRequest.afterKey ?? [0, 0]),
    pageRequest.rowLimit,
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [getListRank(row.reply), row.sequence],
    (row) => presentComment(context, row),
  );
}

/** Lists a post's comments, oldest first, after any endorsed or accepted replies. */
export async function listComments(
  context: UserContext,
  postId: string,
  query: CommentsQuery,
): Promise<Page<Comment> | CommentPageWithPost> {
  const page = await selectCommentPage(context, postId, query);
  if (query.include === 'post') return { ...page, post: await getPost(context, postId) };
  // A comment proves access, so only an empty page needs the separate check.
  if (page.items.length === 0) await loadPostAccess(context, postId);
  return page;
}

const selectCommentsByIdsStatement = defineStatement<CommentRow>(
  `${selectComments('comments')} WHERE comments.id = ANY($2)`,
);

/** Returns those of `commentIds` that the viewer may read, in no particular order. */
export async function listCommentsByIds(
  context: UserContext,
  commentIds: string[],
): Promise<Comment[]> {
  const { db, viewer } = context;
  const rows = await db.runStatement(selectCommentsByIdsStatement, [viewer.id, commentIds]);
  return rows.map((row) => presentComment(context, row));
}
