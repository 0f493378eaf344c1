import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { DeletedUser } from './erasureStep';

const deleteStatements = [
  defineStatement('DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1'),
  defineStatement('DELETE FROM content_reports WHERE reporter_id = $1'),
  defineStatement('DELETE FROM message_reports WHERE reporter_id = $1 OR sender_id = $1'),
];

/** Includes the reports on the user's messages, which hold copies of them. */
export async function eraseBlocksAndReports({ db }: Context, user: DeletedUser): Promise<void> {
  for (const statement of deleteStatements) await db.runStatement(statement, [user.id]);
}
