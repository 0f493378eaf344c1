import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { Comment } from '@quadside/rules/posts/types';
import { joinViewerMembership } from '../../access/forums';
import { loadPostAccess } from '../../access/posts';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentComment, type CommentRow } from '../../presenters/posts';
import { buildPage, parsePageRequest } from '../pagination';
import { joinAuthor, selectAuthoredColumns } from './authors';

/** SQL that selects the comments in `source`, a table or CTE, which the user `$1` may read. */
export function selectComments(source: string): string {
  return `
    SELECT ${selectAuthoredColumns('comments')}, comments.post_id AS "postId"
    FROM ${source} AS comments
    JOIN posts ON posts.id = comments.post_id
    ${joinViewerMembership('posts.forum_id', '$1')}
    ${joinAuthor('comments')}`;
}

// The subquery pages on the index first, so that a long thread is never sorted whole.
const selectCommentPageStatement = defineStatement<CommentRow>(`
  WITH comment_page AS (
    SELECT * FROM comments WHERE post_id = $2 AND sequence > $3 ORDER BY sequence LIMIT $4
  )
  ${selectComments('comment_page')}
  WHERE posts.id = $2
  ORDER BY comments.sequence`);

/** Lists a post's comments, oldest first. */
export async function listComments(
  context: UserContext,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const pageRequest = parsePageRequest(query, ['integer']);
  const [afterSequence] = pageRequest.afterKey ?? [0];
  const rows = await context.db.runStatement(selectCommentPageStatement, [
    context.viewer.id,
    postId,
    afterSequence,
    pageRequest.rowLimit,
  ]);
  // A row proves access, so only an empty page needs the separate check.
  if (rows.length === 0) await loadPostAccess(context, postId);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.sequence],
    (row) => presentComment(context, row),
  );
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
