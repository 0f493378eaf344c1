import type { MembershipRights } from '@quadside/rules/forums/types';
import { canManageRoster } from '@quadside/rules/roster/permissions';
import type { Context } from '../context';
import type { RosterEntryRecord } from '../db/models/roster';
import { RequestError } from '../errors';

export function assertCanManageRoster(membership: MembershipRights): void {
  if (!canManageRoster(membership)) throw new RequestError(403, 'forbidden');
}

/** Finds the entry that lists the user's verified address. */
export async function findUserRosterEntry(
  { db }: Context,
  forumId: string,
  userId: string,
): Promise<RosterEntryRecord | null> {
  const { email } = await db.models.User.findByPk(userId, {
    attributes: ['email'],
    rejectOnEmpty: true,
  });
  return db.models.RosterEntry.findOne({ where: { forumId, email } });
}
