import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { Conversation, UnreadMessageCounts } from '@quadside/rules/messages/types';
import { buildIsBlockedSql } from '../../access/blocks';
import { OWN_CONVERSATIONS, selectSharedForumIds } from '../../access/messages';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentConversation, type ConversationRow } from '../../presenters/messages';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { MESSAGE_COLUMNS } from './messages';

// The hour changes no order, but it is indexed, so a page sorts only the hours that it covers.
const NEWEST_FIRST = 'ORDER BY last_message_hour DESC, last_message_at DESC, id DESC';

/** `clausesSql` narrows the conversations of the user `$1` before their details are looked up. */
function defineConversationStatement(clausesSql: string): Statement<ConversationRow> {
  return defineStatement(`
    SELECT id, last_message_at AS "lastMessageAt", last_change_number AS "lastChangeNumber",
           unread_count AS "unreadCount", last_read_sequence AS "lastReadSequence",
           ARRAY(SELECT name FROM forums
                 WHERE id IN ${selectSharedForumIds('$1', 'selected.other_user_id')}
                 ORDER BY type, search_text
           ) AS "sharedForumNames",
           ${buildIsBlockedSql('$1', 'selected.other_user_id')} AS "isBlocked",
           (SELECT last_read_sequence FROM conversation_members
            WHERE conversation_id = selected.id AND user_id = selected.other_user_id
           ) AS "otherLastReadSequence",
           (SELECT json_build_object('id', id, 'name', name, 'avatarId', avatar_id,
                                     'isDeleted', deletion_requested_at IS NOT NULL)
            FROM users WHERE id = selected.other_user_id
           ) AS "otherMember",
           (SELECT to_json(last_message) FROM (
              SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = selected.id
              ORDER BY sequence DESC LIMIT 1
            ) AS last_message
           ) AS "lastMessage"
    FROM (SELECT * FROM ${OWN_CONVERSATIONS} ${clausesSql}) AS selected
    ${NEWEST_FIRST}`);
}

const selectConversationStatement = defineConversationStatement('WHERE id = $2');

export async function getConversation(
  context: UserContext,
  conversationId: string,
): Promise<Conversation> {
  const { db, viewer } = context;
  const [row] = await db.runStatement(selectConversationStatement, [viewer.id, conversationId]);
  if (!row) throw new RequestError(404, 'notFound');
  return presentConversation(context, row);
}

const selectConversationPageStatement = defineConversationStatement(`
  WHERE (has_opened OR last_change_number > 0)
    AND last_message_hour <= $3 AND (last_message_at, id) < ($3, $4)
  ${NEWEST_FIRST}
  LIMIT $2`);

/** Lists by latest message. An empty conversation is listed only for a member who opened it. */
export async function listConversations(
  context: UserContext,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const page = parsePageRequest(query, ['timestamp', 'uuid']);
  const rows = await context.db.runStatement(selectConversationPageStatement, [
    context.viewer.id,
    page.rowLimit,
    ...(page.afterKey ?? [KEY_BOUNDS.maxTimestamp, KEY_BOUNDS.minUuid]),
  ]);
  return buildPage(
    rows,
    page,
    (row) => [row.lastMessageAt, row.id],
    (row) => presentConversation(context, row),
  );
}

const selectUnreadCountsStatement = defineStatement<{ id: string; unreadCount: number }>(`
  SELECT conversation_id AS id, unread_count AS "unreadCount" FROM conversation_members
  WHERE user_id = $1 AND unread_count > 0`);

export async function getUnreadMessageCounts({
  db,
  viewer,
}: UserContext): Promise<UnreadMessageCounts> {
  const rows = await db.runStatement(selectUnreadCountsStatement, [viewer.id]);
  return { unreadCounts: Object.fromEntries(rows.map((row) => [row.id, row.unreadCount])) };
}
