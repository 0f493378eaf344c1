import { appointTeacher } from '../../actions/admin/appointments';
import type { Command } from '../command';

export const appointTeacherCommand: Command<'forum' | 'email'> = {
  name: 'appoint-teacher',
  summary: 'Make a lecturer a teacher of the class with this id or join code',
  parameters: ['forum', 'email'],
  async run(context, { forum, email }) {
    const { name } = await appointTeacher(context, forum, email);
    context.printLine(`${email} teaches ${name}`);
  },
};
