import type { BlockChange } from '@quadside/rules/realtime/safety';
import { selectSharedForumIds } from '../../access/messages';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { InvalidInputError, RequestError } from '../../errors';

type ConversationIdRow = Pick<BlockChange, 'conversationId'>;

const CONVERSATION_ID = `(
  SELECT conversation_id FROM conversation_members WHERE user_id = $1 AND other_user_id = $2
)`;

// Only a user whose name the viewer already sees can be blocked, since the block list shows names.
// The no-op update makes a repeated request return its row.
const insertBlockStatement = defineStatement<ConversationIdRow>(`
  INSERT INTO blocks (blocker_id, blocked_id, created_at)
  SELECT $1, id, $3 FROM users
  WHERE id = $2 AND deletion_requested_at IS NULL
    AND (EXISTS ${CONVERSATION_ID} OR EXISTS ${selectSharedForumIds('$1', '$2')})
  ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at
  RETURNING ${CONVERSATION_ID} AS "conversationId"`);

const deleteBlockStatement = defineStatement<ConversationIdRow>(`
  WITH deleted_block AS (DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
  SELECT ${CONVERSATION_ID} AS "conversationId"`);

function publishBlockChange({ events, viewer }: UserContext, change: BlockChange): BlockChange {
  events.emitToUsers([viewer.id], 'block:changed', change);
  return change;
}

/**
 * Stops messages in both directions. Posts, comments and mentions are unaffected: hiding them
 * would reveal which anonymous ones `userId` wrote.
 */
export async function blockUser(context: UserContext, userId: string): Promise<BlockChange> {
  const { db, now, viewer } = context;
  if (userId === viewer.id) throw new InvalidInputError({ userId: { code: 'blockingSelf' } });
  const [row] = await db.runStatement(insertBlockStatement, [viewer.id, userId, now]);
  if (!row) throw new RequestError(404, 'notFound');
  return publishBlockChange(context, { ...row, userId, isBlocked: true });
}

export async function unblockUser(context: UserContext, userId: string): Promise<BlockChange> {
  const [row] = await context.db.runStatement(deleteBlockStatement, [context.viewer.id, userId]);
  const conversationId = row?.conversationId ?? null;
  return publishBlockChange(context, { conversationId, userId, isBlocked: false });
}
