import { buildSheetForm } from '../../../support/sheets';
import { target, type AccessRow } from '../requests';
import { MODERATORS, showOnlyTo, SIGNED_IN, TEACHER } from '../roles';

export const rosterRows: AccessRow[] = [
  ['POST /forums/:id/roster', TEACHER, target('forum', buildSheetForm('newcomer@uni.example'))],
  ['GET /forums/:id/roster', TEACHER, target('forum')],
  ['GET /forums/:id/roster/summary', TEACHER, target('forum')],
  [
    'DELETE /forums/:id/roster/:entryId',
    TEACHER,
    ({ forum, rosterEntry }) => ({ params: { id: forum.id, entryId: rosterEntry.id } }),
  ],
  ['POST /forums/:id/members/approve-all', MODERATORS, target('forum')],
  ['GET /invitations', SIGNED_IN, () => ({})],
  ['POST /forums/:id/invitation/accept', showOnlyTo('student'), target('invitingClass')],
  ['POST /forums/:id/invitation/accept without an invitation', showOnlyTo(), target('forum')],
  ['DELETE /forums/:id/invitation', SIGNED_IN, target('invitingClass')],
];
