import { isUuid } from '@quadside/rules/common/formats';
import type { NewReport } from '@quadside/rules/safety/schemas';
import { loadMessageAccess } from '../../access/messages';
import { assertCanReport } from '../../access/reports';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { getMessage } from '../../queries/messages/messages';

const upsertReportStatement = defineStatement(`
  INSERT INTO message_reports (
    message_id, reporter_id, sender_id, reason, note, message_text, file_names, created_at
  )
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT (message_id) DO UPDATE SET reason = excluded.reason, note = excluded.note`);

const deleteReportStatement = defineStatement<{ messageId: string }>(
  'DELETE FROM message_reports WHERE message_id = $1 RETURNING message_id AS "messageId"',
);

/** Gives the operator a copy of one received message. */
export async function reportMessage(
  context: UserContext,
  messageId: string,
  { reason, note = '' }: NewReport,
): Promise<void> {
  const { senderId } = await loadMessageAccess(context, messageId);
  assertCanReport(context, senderId);
  const { text, attachments, deleted } = await getMessage(context, messageId);
  if (deleted) throw new RequestError(409, 'messageDeleted');
  await context.db.runStatement(upsertReportStatement, [
    messageId,
    context.viewer.id,
    senderId,
    reason,
    note,
    text,
    attachments.map(({ fileName }) => fileName),
    context.now,
  ]);
}

/** Deletes a report with its copy of the message. Resolves to whether the report existed. */
export async function closeMessageReport({ db }: Context, messageId: string): Promise<boolean> {
  if (!isUuid(messageId)) return false;
  const rows = await db.runStatement(deleteReportStatement, [messageId]);
  return rows.length > 0;
}
