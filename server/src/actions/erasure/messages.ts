import { lockConversation } from '../../access/messages';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { eraseSentMessages } from '../messages/deleteMessages';
import type { DeletedUser } from './erasureStep';

const selectReadConversationsStatement = defineStatement<{ id: string }>(`
  SELECT conversation_id AS id FROM conversation_members
  WHERE user_id = $1 AND last_read_sequence > 0`);

// Recounted, because the other member's deletions subtract from unread_count.
const resetReadPositionStatement = defineStatement(`
  UPDATE conversation_members SET last_read_sequence = 0, unread_count = (
    SELECT count(*) FROM messages
    WHERE conversation_id = $2 AND sender_id <> $1 AND deletion_number IS NULL
  )
  WHERE conversation_id = $2 AND user_id = $1`);

/** Erases the user's messages and read positions. The other member keeps the conversation. */
export async function eraseMessages(context: Context, user: DeletedUser): Promise<void> {
  const { db } = context;
  await eraseSentMessages(context, user.id);
  for (const { id } of await db.runStatement(selectReadConversationsStatement, [user.id])) {
    await db.runTransaction(async () => {
      await lockConversation(context, user.id, id);
      await db.runStatement(resetReadPositionStatement, [user.id, id]);
    });
  }
}
