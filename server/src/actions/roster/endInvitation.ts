import { findUserRosterEntry } from '../../access/roster';
import type { Context } from '../../context';
import { publishInvitationChange } from './invitationEvents';

/** Does nothing unless the user has an open invitation. The caller must hold the forum's lock. */
export async function endInvitation(
  context: Context,
  forumId: string,
  userId: string,
  invitationState: 'declined' | 'closed',
): Promise<void> {
  const entry = await findUserRosterEntry(context, forumId, userId);
  if (entry?.invitationState !== 'open') return;
  await entry.update({ invitationState });
  await publishInvitationChange(context, forumId, [entry.email]);
}
