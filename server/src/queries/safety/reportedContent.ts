import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { canModerate } from '@quadside/rules/forums/permissions';
import type { MembershipRights } from '@quadside/rules/forums/types';
import type { ReportedContent } from '@quadside/rules/safety/types';
import { joinViewerMembership } from '../../access/forums';
import { assertCanReviewReports } from '../../access/reports';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { listCommentsByIds } from '../posts/comments';
import { listPostsByIds } from '../posts/posts';

const MAX_NOTE_COUNT = 10;

interface ReportGroupRow extends Omit<ReportedContent, 'post' | 'comment'> {
  postId: string;
  firstReportedAt: Date;
  viewerRights: MembershipRights;
}

const selectReportGroupsStatement = defineStatement<ReportGroupRow>(`
  SELECT content_id AS id, post_id AS "postId", min(created_at) AS "firstReportedAt",
         count(*)::integer AS "reporterCount", array_agg(DISTINCT reason) AS reasons,
         (array_remove(array_agg(note ORDER BY created_at DESC), ''))[1:${MAX_NOTE_COUNT}] AS notes,
         json_build_object('role', role, 'teaches', teaches) AS "viewerRights"
  FROM content_reports
  ${joinViewerMembership('$1', '$5')}
  WHERE content_reports.forum_id = $1
  GROUP BY content_id, post_id, role, teaches
  HAVING (min(created_at), content_id) > ($3, $4)
  ORDER BY "firstReportedAt", content_id
  LIMIT $2`);

/**
 * Lists a forum's reported posts and comments, earliest report first. The content comes from the
 * ordinary queries, so a report shows a moderator no more of an author than the feed does.
 */
export async function listReportedContent(
  context: UserContext,
  forumId: string,
  query: PageQuery,
): Promise<Page<ReportedContent>> {
  const page = parsePageRequest(query, ['timestamp', 'uuid']);
  const afterKey = page.afterKey ?? [KEY_BOUNDS.minTimestamp, KEY_BOUNDS.minUuid];
  const values = [forumId, page.rowLimit, ...afterKey, context.viewer.id];
  const rows = await context.db.runStatement(selectReportGroupsStatement, values);
  // A row carries the viewer's rights, so a moderator's non-empty page needs no separate check.
  if (!rows[0] || !canModerate(rows[0].viewerRights))
    await assertCanReviewReports(context, forumId);
  const { items: groups, nextCursor } = buildPage(
    rows,
    page,
    (row) => [row.firstReportedAt, row.id],
    ({ firstReportedAt, viewerRights, ...group }) => group,
  );
  const postIds = groups.map(({ postId }) => postId);
  const contentIds = groups.map(({ id }) => id);
  const posts = await listPostsByIds(context, postIds);
  const comments = await listCommentsByIds(context, contentIds);

  const items = groups.flatMap(({ postId, ...group }) => {
    const post = posts.find(({ id }) => id === postId);
    const comment = group.id === postId ? null : comments.find(({ id }) => id === group.id);
    // Either is undefined if it was deleted after the first statement.
    return post === undefined || comment === undefined ? [] : { ...group, post, comment };
  });
  return { items, nextCursor };
}
