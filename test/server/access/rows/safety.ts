import { targetResource, type AccessRow, type BuildRequest } from '../requests';
import {
  allowOnly,
  HIDDEN,
  MEMBER_ROLES,
  MODERATORS,
  refuseMembers,
  showOnlyTo,
  SIGNED_IN,
} from '../roles';
import type { Scene } from '../scene';

const OTHER_MEMBERS = allowOnly('lecturer', 'teacher', 'owner');

const report = { reason: 'harassment', note: 'This keeps happening.' };

function targetUser(userName: keyof Scene): BuildRequest {
  return (scene) => ({ params: { userId: scene[userName].id } });
}

export const safetyRows: AccessRow[] = [
  ['GET /blocks', SIGNED_IN, () => ({})],
  // `removed` still has a conversation with the classmate.
  ['PUT /blocks/:userId', showOnlyTo(...MEMBER_ROLES, 'removed'), targetUser('classmate')],
  ['PUT /blocks/:userId of an applicant', HIDDEN, targetUser('applicant')],
  ['DELETE /blocks/:userId', SIGNED_IN, targetUser('classmate')],

  ['PUT /posts/:id/report', OTHER_MEMBERS, targetResource('post', report)],
  [
    'PUT /posts/:id/report once removed',
    { ...refuseMembers(409), student: 403 },
    targetResource('deletedPost', report),
  ],
  ['PUT /comments/:id/report', OTHER_MEMBERS, targetResource('comment', report)],
  ['PUT /messages/:id/report', showOnlyTo('student'), targetResource('receivedMessage', report)],
  [
    'PUT /messages/:id/report as its sender',
    { ...HIDDEN, student: 403 },
    targetResource('sentMessage', report),
  ],
  ['GET /forums/:id/reports', MODERATORS, targetResource('forum')],
  [
    'DELETE /forums/:id/reports/:contentId',
    MODERATORS,
    ({ forum, post }) => ({ params: { id: forum.id, contentId: post.id } }),
  ],
];
