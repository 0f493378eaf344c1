import type { AccessRow } from '../requests';
import { SIGNED_IN } from '../roles';

export const dataExportRows: AccessRow[] = [
  // A former member's own answer is in their export, and nowhere else that they can read.
  ['GET /me/export.zip', SIGNED_IN, () => ({}), 'formerMemberAnswer'],
  ['POST /me/export.zip/link', SIGNED_IN, () => ({})],
];
