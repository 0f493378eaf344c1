import { closeMessageReport } from '../../actions/safety/messageReports';
import type { Command } from '../command';

export const closeReportCommand: Command<'id'> = {
  name: 'close-report',
  summary: 'Delete a report with its copy of the message',
  parameters: ['id'],
  async run(context, { id }) {
    const wasOpen = await closeMessageReport(context, id);
    if (!wasOpen) throw new Error(`No open report has the id "${id}"`);
    context.printLine(`Report ${id} is closed`);
  },
};
