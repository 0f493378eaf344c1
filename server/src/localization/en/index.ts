import { accounts } from './accounts';
import { admin } from './admin';
import { dataExport } from './dataExport';
import { agenda } from './agenda';
import { roster } from './roster';
import { notifications } from './notifications';
import { grading } from './grading';
import { receipts } from './receipts';
import { gradebook } from './gradebook';

/** Text that only the server produces: mail, exports and placeholders in replies. */
export const englishTexts = {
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
