import { buildSheetForm } from '../../../support/sheets';
import { targetResource, type AccessRow } from '../requests';
import { MODERATORS, showOnlyTo, SIGNED_IN, TEACHER } from '../roles';

export const rosterRows: AccessRow[] = [
  [
    'POST /forums/:id/roster',
    TEACHER,
    targetResource('forum', buildSheetForm('newcomer@uni.example')),
  ],
  ['GET /forums/:id/roster', TEACHER, targetResource('forum')],
  ['GET /forums/:id/roster/summary', TEACHER, targetResource('forum')],
  [
    'DELETE /forums/:id/roster/:entryId',
    TEACHER,
    ({ forum, rosterEntry }) => ({ params: { id: forum.id, entryId: rosterEntry.id } }),
  ],
  ['POST /forums/:id/members/approve-all', MODERATORS, targetResource('forum')],
  ['GET /invitations', SIGNED_IN, () => ({})],
  ['POST /forums/:id/invitation/accept', showOnlyTo('student'), targetResource('invitingClass')],
  [
    'POST /forums/:id/invitation/accept without an invitation',
    showOnlyTo(),
    targetResource('forum'),
  ],
  ['DELETE /forums/:id/invitation', SIGNED_IN, targetResource('invitingClass')],
];
