import { accounts } from './accounts';
import { admin } from './admin';
import { dataExport } from './dataExport';
import { agenda } from './agenda';
import { roster } from './roster';
import { notifications } from './notifications';
import { grading } from './grading';
import { receipts } from './receipts';
import { gradebook } from './gradebook';

export const spanishTexts = {
  accounts,
  admin,
  agenda,
  dataExport,
  roster,
  notifications,
  grading,
  receipts,
  gradebook,
};
