import type { ReportReason } from '@quadside/rules/safety/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';

interface MessageReportRow {
  id: string;
  reportedAt: Date;
  reporterEmail: string;
  reason: ReportReason;
  note: string;
  sentAt: Date;
  senderEmail: string;
  text: string;
  fileNames: string[];
}

const selectMessageReportsStatement = defineStatement<MessageReportRow>(`
  SELECT reports.message_id AS id, reports.created_at AS "reportedAt", reports.reason, reports.note,
         reporter.email AS "reporterEmail", sender.email AS "senderEmail",
         messages.created_at AS "sentAt", reports.message_text AS text,
         reports.file_names AS "fileNames"
  FROM message_reports AS reports
  JOIN messages ON messages.id = reports.message_id
  JOIN users AS reporter ON reporter.id = reports.reporter_id
  JOIN users AS sender ON sender.id = reports.sender_id
  ORDER BY reports.created_at, reports.message_id`);

/** Lists the open reports on messages, earliest first. */
export function listMessageReports({ db }: Context): Promise<MessageReportRow[]> {
  return db.runStatement(selectMessageReportsStatement, []);
}
