import { USER_ROLES } from '@quadside/rules/accounts/types';
import { changeRole } from '../../actions/admin/accounts';
import type { Command } from '../command';

export const setRoleCommand: Command<'email' | 'role'> = {
  name: 'set-role',
  summary: 'Make an account a student or a lecturer',
  parameters: ['email', 'role'],
  async run(context, { email, role: roleText }) {
    const role = USER_ROLES.find((candidate) => candidate === roleText.toLowerCase());
    if (!role) throw new Error(`<role> must be ${USER_ROLES.join(' or ')}, not "${roleText}"`);
    const formerClasses = await changeRole(context, email, role);
    context.printLine(`${email} is a ${role}`);
    for (const { id, name } of formerClasses)
      context.printLine(`No longer teaches ${name} (${id})`);
  },
};
