import { findAccounts } from '../../queries/admin/search';
import type { Command } from '../command';
import { printMatches } from '../printMatches';

export const findAccountCommand: Command<'query'> = {
  name: 'find-account',
  summary: 'List accounts by id, or by parts of the name or email address',
  parameters: ['query'],
  async run(context, { query }) {
    printMatches(context, query, await findAccounts(context, query));
  },
};
