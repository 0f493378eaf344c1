import type { Command } from '../command';
import { appointOwnerCommand } from './appointOwner';
import { appointTeacherCommand } from './appointTeacher';
import { checkFilesCommand } from './checkFiles';
import { closeReportCommand } from './closeReport';
import { deleteAccountCommand } from './deleteAccount';
import { findAccountCommand } from './findAccount';
import { findForumCommand } from './findForum';
import { listReportsCommand } from './listReports';
import { restoreCommand } from './restore';
import { sendTestMailCommand } from './sendTestMail';
import { setRoleCommand } from './setRole';
import { suspendCommand } from './suspend';
import { unlockCommand } from './unlock';

export const allCommands: Command[] = [
  findAccountCommand,
  suspendCommand,
  restoreCommand,
  unlockCommand,
  setRoleCommand,
  deleteAccountCommand,
  listReportsCommand,
  closeReportCommand,
  findForumCommand,
  appointTeacherCommand,
  appointOwnerCommand,
  sendTestMailCommand,
  checkFilesCommand,
];
