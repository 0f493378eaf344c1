import { canDeleteMessage } from '@quadside/rules/messages/permissions';
import type { Message } from '@quadside/rules/messages/types';
import { loadMessageAccess, lockConversation } from '../../access/messages';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentMessage, type MessageRow } from '../../presenters/messages';
import { getMessage, MESSAGE_COLUMNS } from '../../queries/messages/messages';

interface SentMessages {
  senderId: string;
  conversationId: string;
  messageIds: string[];
}

// Returns the message that took the last change number, or no row if all were already deleted.
const markDeletedStatement = defineStatement<
  MessageRow & { recipientUnreadCount: number; recipientUnreadRevision: number }
>(`
  WITH deleted_messages AS (
    UPDATE messages SET text = '', has_attachments = false, deletion_number = $4 + live.position
    FROM (
      SELECT id, row_number() OVER (ORDER BY sequence) AS position FROM messages
      WHERE id = ANY($3::uuid[]) AND deletion_number IS NULL
    ) AS live
    WHERE messages.id = live.id
    RETURNING messages.*
  ), updated_conversation AS (
    UPDATE conversations SET last_change_number = $4 + (SELECT count(*) FROM deleted_messages)
    WHERE id = $2
  ), recipient AS (
    UPDATE conversation_members
    SET unread_revision = unread_revision + 1, unread_count = unread_count
      - (SELECT count(*) FROM deleted_messages WHERE sequence > last_read_sequence)
    WHERE conversation_id = $2 AND user_id = $1
    RETURNING unread_count AS "recipientUnreadCount", unread_revision AS "recipientUnreadRevision"
  )
  SELECT ${MESSAGE_COLUMNS}, recipient.* FROM deleted_messages AS messages, recipient
  ORDER BY deletion_number DESC
  LIMIT 1`);

/** Leaves a tombstone for each message, from which clients learn to drop their cached copy. */
function replaceWithTombstones(
  context: Context,
  { senderId, conversationId, messageIds }: SentMessages,
): Promise<void> {
  const { db, events } = context;
  return db.runTransaction(async () => {
    const conversation = await lockConversation(context, senderId, conversationId);
    const [lastRow] = await db.runStatement(markDeletedStatement, [
      conversation.otherUserId,
      conversationId,
      messageIds,
      conversation.lastChangeNumber,
    ]);
    if (!lastRow) return;
    await db.models.AttachmentLink.destroy({ where: { ownerId: messageIds } });
    // One event covers a batch: the gap before its change number makes clients catch up.
    events.emitToUsers([senderId, conversation.otherUserId], 'message:deleted', {
      ...presentMessage(lastRow),
      recipientUnreadCount: lastRow.recipientUnreadCount,
      recipientUnreadRevision: lastRow.recipientUnreadRevision,
    });
  });
}

export async function deleteMessage(context: UserContext, messageId: string): Promise<Message> {
  const message = await loadMessageAccess(context, messageId);
  if (!canDeleteMessage(context.viewer.id, message)) throw new RequestError(403, 'forbidden');
  await replaceWithTombstones(context, { ...message, messageIds: [messageId] });
  return getMessage(context, messageId);
}

// Ordered so that concurrent erasures lock conversations in the same order.
const selectSentMessagesStatement = defineStatement<SentMessages>(`
  SELECT sender_id AS "senderId", conversation_id AS "conversationId", array_agg(id) AS "messageIds"
  FROM messages WHERE sender_id = $1 AND deletion_number IS NULL
  GROUP BY sender_id, conversation_id
  ORDER BY conversation_id`);

/** Deletes every message that `userId` has sent, with its files. */
export async function eraseSentMessages(context: Context, userId: string): Promise<void> {
  const batches = await context.db.runStatement(selectSentMessagesStatement, [userId]);
  for (const batch of batches) await replaceWithTombstones(context, batch);
}
