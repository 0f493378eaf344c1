import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@quadside/rules/messages/schemas';
import type { Message } from '@quadside/rules/messages/types';
import { buildIsBlockedSql, getSendRefusal } from '../../access/blocks';
import { OWN_CONVERSATIONS, selectSharedForumIds } from '../../access/messages';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentMessage, type MessageRow } from '../../presenters/messages';
import { presentMessageNotification } from '../../presenters/notifications';
import { presentUserSummary } from '../../presenters/users';
import { getMessage, MESSAGE_COLUMNS } from '../../queries/messages/messages';
import { claimAttachments } from '../files/claimAttachments';

interface InsertedMessageRow extends MessageRow {
  recipientId: string;
  recipientUnreadCount: number;
  recipientUnreadRevision: number;
}

// One statement checks access, numbers and stores the message, and updates both counters.
const insertMessageStatement = defineStatement<InsertedMessageRow>(`
  WITH locked_conversation AS (
    SELECT conversations.* FROM ${OWN_CONVERSATIONS}
    WHERE conversations.id = $2 AND EXISTS ${selectSharedForumIds('$1', 'own_member.other_user_id')}
      AND NOT ${buildIsBlockedSql('$1', 'own_member.other_user_id')}
      AND NOT ${buildIsBlockedSql('own_member.other_user_id', '$1')}
    FOR NO KEY UPDATE OF conversations
  ), inserted_message AS (
    INSERT INTO messages (
      id, conversation_id, sender_id, client_id, sequence, text, has_attachments, created_at
    )
    SELECT $4, id, $1, $3, last_change_number + 1, $5, $6, greatest($7, last_message_at)
    FROM locked_conversation
    ON CONFLICT (sender_id, conversation_id, client_id) DO NOTHING
    RETURNING *
  ), updated_conversation AS (
    UPDATE conversations
    SET last_change_number = inserted_message.sequence, last_message_at = inserted_message.created_at
    FROM inserted_message
    WHERE conversations.id = $2
  ), recipient AS (
    UPDATE conversation_members
    SET unread_count = unread_count + 1, unread_revision = unread_revision + 1
    WHERE conversation_id = (SELECT conversation_id FROM inserted_message) AND user_id <> $1
    RETURNING user_id AS "recipientId", unread_count AS "recipientUnreadCount",
              unread_revision AS "recipientUnreadRevision"
  )
  SELECT ${MESSAGE_COLUMNS}, recipient.* FROM inserted_message AS messages, recipient`);

const selectMessageByClientIdStatement = defineStatement<MessageRow>(`
  SELECT ${MESSAGE_COLUMNS} FROM messages
  WHERE sender_id = $1 AND conversation_id = $2 AND client_id = $3`);

async function storeMessage(
  context: UserContext,
  conversationId: string,
  { text = '', attachmentIds = [], clientId }: NewMessage,
): Promise<Message> {
  const { db, events, now, viewer } = context;
  const hasAttachments = attachmentIds.length > 0;
  const identityValues = [viewer.id, conversationId, clientId];
  const insertValues = [...identityValues, randomUUID(), text, hasAttachments, now];
  const [insertedRow] = await db.runStatement(insertMessageStatement, insertValues);

  if (!insertedRow) {
    // A repeated clientId succeeds even if a new message would now be refused.
    const [existingRow] = await db.runStatement(selectMessageByClientIdStatement, identityValues);
    if (existingRow) return presentMessage(existingRow);
    throw await getSendRefusal(context, conversationId);
  }

  let message = presentMessage(insertedRow);
  if (hasAttachments) {
    await claimAttachments(context, { type: 'message', id: message.id }, attachmentIds);
    message = await getMessage(context, message.id);
  }
  events.emitToUsers([viewer.id, insertedRow.recipientId], 'message:new', {
    ...message,
    sender: presentUserSummary(context, viewer),
    recipientUnreadCount: insertedRow.recipientUnreadCount,
    recipientUnreadRevision: insertedRow.recipientUnreadRevision,
  });
  const notification = presentMessageNotification(message, viewer.name);
  events.emitToUsers([insertedRow.recipientId], 'notification:new', notification);
  return message;
}

export function sendMessage(
  context: UserContext,
  conversationId: string,
  input: NewMessage,
): Promise<Message> {
  // Without attachments the only write is one statement, which needs no BEGIN and COMMIT.
  return input.attachmentIds?.length
    ? context.db.runTransaction(() => storeMessage(context, conversationId, input))
    : storeMessage(context, conversationId, input);
}
