import type { NewReport } from '@quadside/rules/safety/schemas';
import { loadCommentAccess, loadPostAccess, lockPost } from '../../access/posts';
import { assertCanReport, assertCanReviewReports } from '../../access/reports';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { recordActivity } from '../activity/recordActivity';
import { listModeratorIds } from '../forums/forumEvents';

// xmax is 0 in an inserted row, and nonzero in one that ON CONFLICT updated.
const upsertReportStatement = defineStatement<{ isNew: boolean }>(`
  INSERT INTO content_reports (
    reporter_id, forum_id, post_id, comment_id, content_id, reason, note, created_at
  )
  SELECT $1, $2, $3::uuid, $4::uuid, coalesce($4, $3), $5, $6, $7
  WHERE $4 IS NULL OR EXISTS (SELECT FROM comments WHERE id = $4)
  ON CONFLICT (reporter_id, content_id)
    DO UPDATE SET reason = excluded.reason, note = excluded.note
  RETURNING xmax = 0 AS "isNew"`);

const deleteReportsStatement = defineStatement(
  'DELETE FROM content_reports WHERE forum_id = $1 AND content_id = $2',
);

async function publishReportsChange(context: UserContext, forumId: string): Promise<void> {
  const moderatorIds = await listModeratorIds(context, forumId);
  context.events.emitToUsers(moderatorIds, 'forum:reports', { forumId });
}

/** A member has one report on a post or a comment, which a repeated request replaces. */
function storeReport(
  context: UserContext,
  postId: string,
  commentId: string | null,
  { reason, note = '' }: NewReport,
): Promise<void> {
  const { db, now, viewer } = context;
  return db.runTransaction(async () => {
    // The lock keeps the post and its comments from being removed before the commit.
    const { forumId, deleted } = await lockPost(context, postId);
    if (deleted) throw new RequestError(409, 'postRemoved');
    const values = [viewer.id, forumId, postId, commentId, reason, note, now];
    const [row] = await db.runStatement(upsertReportStatement, values);
    if (!row) throw new RequestError(404, 'notFound');
    await publishReportsChange(context, forumId);
    if (row.isNew) await recordActivity(context, { kind: 'report', forumId });
  });
}

export async function reportPost(
  context: UserContext,
  postId: string,
  report: NewReport,
): Promise<void> {
  const { post } = await loadPostAccess(context, postId);
  assertCanReport(context, post.authorId);
  await storeReport(context, postId, null, report);
}

export async function reportComment(
  context: UserContext,
  commentId: string,
  report: NewReport,
): Promise<void> {
  const { post, comment } = await loadCommentAccess(context, commentId);
  assertCanReport(context, comment.authorId);
  await storeReport(context, post.id, commentId, report);
}

/** Deletes the reports on the post or comment `contentId`, and keeps the content. */
export async function dismissReports(
  context: UserContext,
  forumId: string,
  contentId: string,
): Promise<void> {
  await assertCanReviewReports(context, forumId);
  await context.db.runStatement(deleteReportsStatement, [forumId, contentId]);
  await publishReportsChange(context, forumId);
}
