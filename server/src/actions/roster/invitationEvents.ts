import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';

const selectUserIdsStatement = defineStatement<{ id: string }>(`
  SELECT id FROM users WHERE email = ANY ($1) AND deletion_requested_at IS NULL`);

export async function publishInvitationChange(
  { db, events }: Context,
  forumId: string,
  emails: string[],
): Promise<void> {
  const users = await db.runStatement(selectUserIdsStatement, [emails]);
  const userIds = users.map(({ id }) => id);
  events.emitToUsers(userIds, 'invitation:changed', { forumId });
}
