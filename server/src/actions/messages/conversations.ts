import { randomUUID } from 'node:crypto';
import type { Conversation, ConversationReadState } from '@quadside/rules/messages/types';
import { lockConversation, selectSharedForumIds } from '../../access/messages';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { InvalidInputError, RequestError } from '../../errors';
import { getConversation } from '../../queries/messages/conversations';

// Members are inserted in id order, so two users who start at once conflict on the same row first.
const insertConversationStatement = defineStatement(`
  WITH inserted_members AS (
    INSERT INTO conversation_members (conversation_id, user_id, other_user_id)
    SELECT $3, user_id, other_user_id
    FROM (VALUES ($1::uuid, $2::uuid), ($2, $1)) AS pair (user_id, other_user_id)
    WHERE EXISTS ${selectSharedForumIds('$1', '$2')}
    ORDER BY user_id
    ON CONFLICT (user_id, other_user_id) DO NOTHING
    RETURNING conversation_id
  )
  INSERT INTO conversations (id, last_message_at)
  SELECT DISTINCT conversation_id, $4::timestamptz FROM inserted_members`);

const markOpenedStatement = defineStatement<{ conversationId: string }>(`
  UPDATE conversation_members SET has_opened = true WHERE user_id = $1 AND other_user_id = $2
  RETURNING conversation_id AS "conversationId"`);

/** Returns the viewer's one conversation with `userId`, creating it if they share a forum. */
export async function openConversation(
  context: UserContext,
  userId: string,
): Promise<Conversation> {
  const { db, now, viewer } = context;
  if (userId === viewer.id) {
    throw new InvalidInputError({ userId: { code: 'conversationWithSelf' } });
  }
  return db.runTransaction(async () => {
    await db.runStatement(insertConversationStatement, [viewer.id, userId, randomUUID(), now]);
    const [member] = await db.runStatement(markOpenedStatement, [viewer.id, userId]);
    if (!member) throw new RequestError(403, 'noSharedForum');
    return getConversation(context, member.conversationId);
  });
}

const READ_STATE_COLUMNS = `
  conversation_id AS "conversationId", user_id AS "userId",
  last_read_sequence AS "lastReadSequence", unread_count AS "unreadCount",
  unread_revision AS "unreadRevision"`;

// Counts only the messages after the new position, of which there are usually none.
const advanceReadStateStatement = defineStatement<
  ConversationReadState & { hasAdvanced: boolean }
>(`
  WITH advanced AS (
    UPDATE conversation_members
    SET last_read_sequence = $3, unread_revision = unread_revision + 1, unread_count = (
      SELECT count(*) FROM messages
      WHERE conversation_id = $2 AND sequence > $3 AND sender_id <> $1 AND deletion_number IS NULL
    )
    WHERE conversation_id = $2 AND user_id = $1 AND last_read_sequence < $3
    RETURNING *
  )
  SELECT ${READ_STATE_COLUMNS}, true AS "hasAdvanced" FROM advanced
  UNION ALL
  SELECT ${READ_STATE_COLUMNS}, false FROM conversation_members
  WHERE conversation_id = $2 AND user_id = $1 AND last_read_sequence >= $3`);

/** Marks the messages up to `sequence` as read. The read position never moves back. */
export function markConversationRead(
  context: UserContext,
  conversationId: string,
  sequence = Infinity,
): Promise<ConversationReadState> {
  const { db, events, viewer } = context;
  return db.runTransaction(async () => {
    const conversation = await lockConversation(context, viewer.id, conversationId);
    const [row] = await db.runStatement(advanceReadStateStatement, [
      viewer.id,
      conversationId,
      Math.min(sequence, conversation.lastChangeNumber),
    ]);
    if (!row) throw new RequestError(404, 'notFound');
    const { hasAdvanced, ...readState } = row;
    if (hasAdvanced) {
      events.emitToUsers([viewer.id, conversation.otherUserId], 'conversation:read', readState);
    }
    return readState;
  });
}
