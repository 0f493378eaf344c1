import type { Context, UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { joinViewerMembership } from './forums';

interface ConversationAccess {
  otherUserId: string;
  lastChangeNumber: number;
}

interface MessageAccess {
  conversationId: string;
  senderId: string;
  deleted: boolean;
}

/** A subquery of the forum ids where two users are active members. Both arguments are SQL. */
export function selectSharedForumIds(userIdSql: string, otherUserIdSql: string): string {
  return `(
    SELECT memberships.forum_id
    FROM memberships ${joinViewerMembership('memberships.forum_id', userIdSql)}
    WHERE memberships.user_id = ${otherUserIdSql} AND memberships.status = 'active'
  )`;
}

/** A FROM item: the `conversations` of the user `$1`, each with that user's row as `own_member`. */
export const OWN_CONVERSATIONS = `
  conversations JOIN conversation_members AS own_member
    ON own_member.conversation_id = conversations.id AND own_member.user_id = $1`;

const SELECT_CONVERSATION_ACCESS = `
  SELECT own_member.other_user_id AS "otherUserId",
         conversations.last_change_number AS "lastChangeNumber"
  FROM ${OWN_CONVERSATIONS} WHERE conversations.id = $2`;

const selectConversationStatement = defineStatement<ConversationAccess>(SELECT_CONVERSATION_ACCESS);

export async function assertConversationMember(
  { db, viewer }: UserContext,
  conversationId: string,
): Promise<void> {
  const [row] = await db.runStatement(selectConversationStatement, [viewer.id, conversationId]);
  if (!row) throw new RequestError(404, 'notFound');
}

const lockConversationStatement = defineStatement<ConversationAccess>(
  `${SELECT_CONVERSATION_ACCESS} FOR NO KEY UPDATE OF conversations`,
);

/** Serialises changes to a conversation's messages and counters. `userId` must be a member. */
export async function lockConversation(
  { db }: Context,
  userId: string,
  conversationId: string,
): Promise<ConversationAccess> {
  const [row] = await db.runStatement(lockConversationStatement, [userId, conversationId]);
  if (!row) throw new RequestError(404, 'notFound');
  return row;
}

const selectMessageAccessStatement = defineStatement<MessageAccess>(`
  SELECT conversations.id AS "conversationId", messages.sender_id AS "senderId",
         messages.deletion_number IS NOT NULL AS deleted
  FROM ${OWN_CONVERSATIONS} JOIN messages ON messages.conversation_id = conversations.id
  WHERE messages.id = $2`);

export async function loadMessageAccess(
  { db, viewer }: UserContext,
  messageId: string,
): Promise<MessageAccess> {
  const [row] = await db.runStatement(selectMessageAccessStatement, [viewer.id, messageId]);
  if (!row) throw new RequestError(404, 'notFound');
  return row;
}

export async function canReadMessage(
  { db, viewer }: UserContext,
  messageId: string,
): Promise<boolean> {
  const [row] = await db.runStatement(selectMessageAccessStatement, [viewer.id, messageId]);
  return row !== undefined && !row.deleted;
}
