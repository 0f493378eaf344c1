import { accounts } from './accounts';
import { admin } from './admin';
import { extensions } from './extensions';
import { grading } from './grading';
import { receipts } from './receipts';
import { gradebook } from './gradebook';

/** Text that only the server produces: mail, exports and placeholders in replies. */
export const englishTexts = { accounts, admin, extensions, grading, receipts, gradebook };
