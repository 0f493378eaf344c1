import type { ForumDeparture } from '@quadside/rules/forums/types';
import { deleteAccountAsOperator } from '../../actions/admin/accounts';
import type { Command } from '../command';

function describeDeparture(departure: ForumDeparture): string {
  const { successor, isLastMember, isLastTeacher, deletedAnswerCount } = departure;
  if (isLastMember) return `is deleted (answers: ${deletedAnswerCount})`;
  const effects = [
    successor && `passes to ${successor.name}`,
    isLastTeacher && 'loses its only teacher',
  ];
  return effects.filter(Boolean).join(' and ');
}

export const deleteAccountCommand: Command<'email'> = {
  name: 'delete-account',
  summary: 'Show what deleting an account does to its forums; --confirm deletes it for good',
  parameters: ['email'],
  flags: ['--confirm'],
  async run(context, { email }, flags) {
    const isConfirmed = flags.includes('--confirm');
    const { forums } = await deleteAccountAsOperator(context, email, { isConfirmed });
    for (const forum of forums) {
      context.printLine(`${forum.name} (${forum.id}) ${describeDeparture(forum)}`);
    }
    context.printLine(
      isConfirmed ? `${email} is deleted` : `Nothing has changed. Add --confirm to delete ${email}`,
    );
  },
};
