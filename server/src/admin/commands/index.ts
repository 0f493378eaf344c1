import type { Command } from '../command';
import { appointOwnerCommand } from './appointOwner';
import { appointTeacherCommand } from './appointTeacher';
import { checkFilesCommand } from './checkFiles';
import { findAccountCommand } from './findAccount';
import { findForumCommand } from './findForum';
import { restoreCommand } from './restore';
import { sendTestMailCommand } from './sendTestMail';
import { setRoleCommand } from './setRole';
import { suspendCommand } from './suspend';

export const allCommands: Command[] = [
  findAccountCommand,
  suspendCommand,
  restoreCommand,
  setRoleCommand,
  findForumCommand,
  appointTeacherCommand,
  appointOwnerCommand,
  sendTestMailCommand,
  checkFilesCommand,
];
