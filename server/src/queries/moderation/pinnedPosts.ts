import type { Page } from '@quadside/rules/common/pagination';
import type { PinnedPost } from '@quadside/rules/moderation/types';
import { loadActiveMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentMentionsAsText } from '../../presenters/mentions';

const selectPinnedPostsStatement = defineStatement<{
  id: string;
  preview: string;
  pinnedAt: Date;
}>(`
  SELECT id, expand_mentions(preview) AS preview, pinned_at AS "pinnedAt"
  FROM posts
  WHERE forum_id = $1 AND pinned_at IS NOT NULL
  ORDER BY pinned_at DESC`);

/** Lists all of a forum's pinned posts in one page, most recently pinned first. */
export async function listPinnedPosts(
  context: UserContext,
  forumId: string,
): Promise<Page<PinnedPost>> {
  await loadActiveMembership(context, forumId);
  const rows = await context.db.runStatement(selectPinnedPostsStatement, [forumId]);
  const items = rows.map(({ id, preview, pinnedAt }) => ({
    id,
    preview: presentMentionsAsText(context, preview),
    pinnedAt: pinnedAt.toISOString(),
  }));
  return { items, nextCursor: null };
}
