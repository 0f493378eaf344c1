import type { Page } from '@quadside/rules/common/pagination';
import type { CommentsQuery } from '@quadside/rules/posts/schemas';
import type { Comment, CommentPageWithPost } from '@quadside/rules/posts/types';
import { getListRank } from '@quadside/rules/questions/order';
import { joinViewerMembership } from '../../access/forums';
import { loadPostAccess, throwPostRefusal } from '../../access/posts';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentComment, type CommentRow, type PostRow } from '../../presenters/posts';
import { buildPage, parsePageRequest, type PageRequest } from '../pagination';
import { joinAuthor, selectAuthoredColumns } from './authors';
import { presentPostWithKind, selectPostStatement } from './posts';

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

const selectPostWithCommentsStatement = defineStatement<{ post: PostRow; comments: CommentRow[] }>(`
  SELECT to_json(post) AS post,
         to_json(ARRAY(SELECT comment FROM (${selectCommentPageStatement.text}) AS comment)) AS comments
  FROM (${selectPostStatement.text}) AS post`);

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

function buildCommentPage(
  context: UserContext,
  rows: CommentRow[],
  pageRequest: PageRequest,
): Page<Comment> {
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
  const { db, viewer } = context;
  const pageRequest = parsePageRequest(query, ['integer', 'integer']);
  const values = [viewer.id, postId, ...(pageRequest.afterKey ?? [0, 0]), pageRequest.rowLimit];

  if (query.include === 'post') {
    const [row] = await db.runStatement(selectPostWithCommentsStatement, values);
    if (!row) return throwPostRefusal(context, postId);
    const page = buildCommentPage(context, row.comments, pageRequest);
    return { ...page, post: presentPostWithKind(context, row.post) };
  }

  const rows = await db.runStatement(selectCommentPageStatement, values);
  // A row proves access, so only an empty page needs the separate check.
  if (rows.length === 0) await loadPostAccess(context, postId);
  return buildCommentPage(context, rows, pageRequest);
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
