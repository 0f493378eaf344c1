import { restoreAccount } from '../../actions/admin/accounts';
import type { Command } from '../command';

export const restoreCommand: Command<'email'> = {
  name: 'restore',
  summary: 'Let a suspended account sign in again',
  parameters: ['email'],
  async run(context, { email }) {
    await restoreAccount(context, email);
    context.printLine(`${email} can sign in`);
  },
};
