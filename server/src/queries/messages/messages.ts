import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { MessageChangesQuery, MessageHistoryQuery } from '@quadside/rules/messages/schemas';
import type { Message } from '@quadside/rules/messages/types';
import { assertConversationMember } from '../../access/messages';
import type { Context, UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentMessage, type MessageRow } from '../../presenters/messages';
import { buildAttachmentsSql } from '../files/attachmentsSql';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildIsoTimestampSql } from '../timestampSql';

export const MESSAGE_COLUMNS = `
  messages.id, messages.conversation_id AS "conversationId", messages.sender_id AS "senderId",
  messages.client_id AS "clientId", messages.sequence, messages.text,
  messages.deletion_number AS "deletionNumber",
  ${buildIsoTimestampSql('messages.created_at')} AS "createdAt",
  CASE WHEN messages.has_attachments THEN ${buildAttachmentsSql('messages.id')} END AS attachments`;

const IS_VIEWER_MEMBER =
  'EXISTS (SELECT FROM conversation_members WHERE conversation_id = $2 AND user_id = $1)';

const selectMessageStatement = defineStatement<MessageRow>(
  `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE messages.id = $1`,
);

/** The caller must have checked access to `messageId`. */
export async function getMessage({ db }: Context, messageId: string): Promise<Message> {
  const [row] = await db.runStatement(selectMessageStatement, [messageId]);
  if (!row) throw new RequestError(404, 'notFound');
  return presentMessage(row);
}

interface MessageListing {
  /** Takes the viewer's id, the conversation's id, an exclusive bound on `sortField` and a limit. */
  statement: Statement<MessageRow>;
  sortField: 'sequence' | 'changeNumber';
  firstPageBound: number;
}

async function selectMessagePage(
  context: UserContext,
  conversationId: string,
  query: PageQuery,
  { statement, sortField, firstPageBound }: MessageListing,
): Promise<Page<Message>> {
  const { db, viewer } = context;
  const page = parsePageRequest(query, ['integer']);
  const [bound] = page.afterKey ?? [firstPageBound];
  const rows = await db.runStatement(statement, [viewer.id, conversationId, bound, page.rowLimit]);
  // A row proves access, so only an empty page needs the separate check.
  if (rows.length === 0) await assertConversationMember(context, conversationId);
  return buildPage(rows, page, (row) => [presentMessage(row)[sortField]], presentMessage);
}

const selectHistoryStatement = defineStatement<MessageRow>(`
  SELECT ${MESSAGE_COLUMNS} FROM messages
  WHERE conversation_id = $2 AND sequence < $3 AND ${IS_VIEWER_MEMBER}
  ORDER BY sequence DESC
  LIMIT $4`);

/** Lists a conversation's messages, newest first. */
export function listMessages(
  context: UserContext,
  conversationId: string,
  query: MessageHistoryQuery,
): Promise<Page<Message>> {
  return selectMessagePage(context, conversationId, query, {
    statement: selectHistoryStatement,
    sortField: 'sequence',
    firstPageBound: Number(query.before ?? KEY_BOUNDS.maxInteger),
  });
}

const selectChangesStatement = defineStatement<MessageRow>(`
  SELECT ${MESSAGE_COLUMNS}
  FROM (
    (SELECT *, sequence AS change_number FROM messages
     WHERE conversation_id = $2 AND sequence > $3 AND deletion_number IS NULL
     ORDER BY sequence LIMIT $4)
    UNION ALL
    (SELECT *, deletion_number FROM messages
     WHERE conversation_id = $2 AND deletion_number > $3
     ORDER BY deletion_number LIMIT $4)
  ) AS messages
  WHERE ${IS_VIEWER_MEMBER}
  ORDER BY change_number
  LIMIT $4`);

/** Lists the current state of each message whose `changeNumber` is above `query.after`, in order. */
export function listMessageChanges(
  context: UserContext,
  conversationId: string,
  query: MessageChangesQuery,
): Promise<Page<Message>> {
  return selectMessagePage(context, conversationId, query, {
    statement: selectChangesStatement,
    sortField: 'changeNumber',
    firstPageBound: Number(query.after),
  });
}
