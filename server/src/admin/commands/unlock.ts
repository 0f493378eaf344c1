import { resetEmailLimits } from '../../limits/attempts';
import type { Command } from '../command';

export const unlockCommand: Command<'email'> = {
  name: 'unlock',
  summary: 'Lift the guess and mail limits that block an email address on every network',
  parameters: ['email'],
  async run(context, { email }) {
    await resetEmailLimits(context, email.toLowerCase());
    context.printLine(`${email} is unlocked, except on the networks that reached their own limit`);
  },
};
