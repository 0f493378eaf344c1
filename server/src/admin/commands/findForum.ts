import { findForums } from '../../queries/admin/search';
import type { Command } from '../command';
import { printMatches } from '../printMatches';

export const findForumCommand: Command<'query'> = {
  name: 'find-forum',
  summary: 'List classes and forums by id or join code, or by parts of the name or course code',
  parameters: ['query'],
  async run(context, { query }) {
    printMatches(context, query, await findForums(context, query));
  },
};
