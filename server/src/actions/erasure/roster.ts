import { Op } from 'sequelize';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { DeletedUser } from './erasureStep';

// Locks each forum before its entries, as an import does.
const clearInviterStatement = defineStatement(`
  UPDATE roster_entries SET inviter_id = NULL
  WHERE inviter_id = $1 AND forum_id = ANY (ARRAY(
    SELECT id FROM forums WHERE id IN (SELECT forum_id FROM roster_entries WHERE inviter_id = $1)
    ORDER BY id FOR NO KEY UPDATE
  ))`);

/** Keeps entries imported after the deletion, since the address may be signing up again. */
export async function eraseRosterEntries(
  { db }: Context,
  { id, email, deletionRequestedAt }: DeletedUser,
): Promise<void> {
  await db.models.RosterEntry.destroy({
    where: { email, createdAt: { [Op.lte]: deletionRequestedAt } },
  });
  await db.runStatement(clearInviterStatement, [id]);
  await db.models.InvitationQuota.destroy({ where: { userId: id } });
}
