import { suspendAccount } from '../../actions/admin/accounts';
import type { Command } from '../command';

export const suspendCommand: Command<'email'> = {
  name: 'suspend',
  summary: 'Sign an account out everywhere and refuse its sign-ins',
  parameters: ['email'],
  async run(context, { email }) {
    await suspendAccount(context, email);
    context.printLine(`${email} is suspended and signed out everywhere`);
  },
};
