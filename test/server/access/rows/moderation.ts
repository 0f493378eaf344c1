import { targetResource, type AccessRow } from '../requests';
import { MEMBERS, MODERATORS, refuseSignedIn } from '../roles';

export const moderationRows: AccessRow[] = [
  ['GET /forums/:id/pins', MEMBERS, targetResource('forum')],
  ['GET /forums/:id/pins of a public forum', refuseSignedIn(403), targetResource('publicForum')],
  ['PUT /posts/:id/pin', MODERATORS, targetResource('post')],
  ['DELETE /posts/:id/pin', MODERATORS, targetResource('post')],
  ['PUT /posts/:id/lock', MODERATORS, targetResource('post')],
  ['DELETE /posts/:id/lock', MODERATORS, targetResource('post')],
  ['PUT /forums/:id/mute', MEMBERS, targetResource('forum')],
  ['DELETE /forums/:id/mute', MEMBERS, targetResource('forum')],
];
