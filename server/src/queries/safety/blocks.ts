import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { BlockedUser } from '@quadside/rules/safety/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentUserSummary, type UserSummaryRow } from '../../presenters/users';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';

const selectBlockedUsersStatement = defineStatement<UserSummaryRow & { blockedAt: Date }>(`
  SELECT users.id, users.name, users.avatar_id AS "avatarId", blocks.created_at AS "blockedAt"
  FROM blocks JOIN users ON users.id = blocks.blocked_id AND users.deletion_requested_at IS NULL
  WHERE blocks.blocker_id = $1 AND (blocks.created_at, blocks.blocked_id) < ($3, $4)
  ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
  LIMIT $2`);

/** Lists the users whom the viewer has blocked, latest first. */
export async function listBlockedUsers(
  context: UserContext,
  query: PageQuery,
): Promise<Page<BlockedUser>> {
  const page = parsePageRequest(query, ['timestamp', 'uuid']);
  const afterKey = page.afterKey ?? [KEY_BOUNDS.maxTimestamp, KEY_BOUNDS.minUuid];
  const values = [context.viewer.id, page.rowLimit, ...afterKey];
  return buildPage(
    await context.db.runStatement(selectBlockedUsersStatement, values),
    page,
    (row) => [row.blockedAt, row.id],
    (row) => ({ ...presentUserSummary(context, row), blockedAt: row.blockedAt.toISOString() }),
  );
}
