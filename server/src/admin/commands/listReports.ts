import { listMessageReports } from '../../queries/admin/messageReports';
import type { Command } from '../command';

export const listReportsCommand: Command = {
  name: 'list-reports',
  summary: 'Print the reported private messages, earliest report first',
  parameters: [],
  async run(context) {
    const { printLine } = context;
    const reports = await listMessageReports(context);
    for (const report of reports) {
      printLine('id', report.id);
      printLine('reporter', report.reporterEmail, report.reportedAt.toISOString());
      printLine('reason', report.reason);
      if (report.note !== '') printLine('note', report.note);
      printLine('sender', report.senderEmail, report.sentAt.toISOString());
      if (report.text !== '') printLine('text', report.text);
      for (const fileName of report.fileNames) printLine('file', fileName);
      printLine();
    }
    printLine(`Open reports: ${reports.length}`);
  },
};
