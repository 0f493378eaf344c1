import { appointOwner } from '../../actions/admin/appointments';
import type { Command } from '../command';

export const appointOwnerCommand: Command<'forum' | 'email'> = {
  name: 'appoint-owner',
  summary: 'Make an account the owner of the class or forum with this id or join code',
  parameters: ['forum', 'email'],
  async run(context, { forum, email }) {
    const { name } = await appointOwner(context, forum, email);
    context.printLine(`${email} owns ${name}`);
  },
};
