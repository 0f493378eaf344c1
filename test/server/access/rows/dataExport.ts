import type { AccessRow } from '../requests';
import { SIGNED_IN } from '../roles';

export const dataExportRows: AccessRow[] = [
  // A former member's own answer and posts are in their export, and nowhere else that they can read.
  ['GET /me/export.zip', SIGNED_IN, () => ({}), 'formerMemberAnswer', 'formerMemberPosts'],
  ['POST /me/export.zip/link', SIGNED_IN, () => ({})],
];
