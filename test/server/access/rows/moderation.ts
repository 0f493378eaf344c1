import { target, type AccessRow } from '../requests';
import { MEMBERS, MODERATORS, refuseSignedIn } from '../roles';

export const moderationRows: AccessRow[] = [
  ['GET /forums/:id/pins', MEMBERS, target('forum')],
  ['GET /forums/:id/pins of a public forum', refuseSignedIn(403), target('publicForum')],
  ['PUT /posts/:id/pin', MODERATORS, target('post')],
  ['DELETE /posts/:id/pin', MODERATORS, target('post')],
  ['PUT /posts/:id/lock', MODERATORS, target('post')],
  ['DELETE /posts/:id/lock', MODERATORS, target('post')],
  ['PUT /forums/:id/mute', MEMBERS, target('forum')],
  ['DELETE /forums/:id/mute', MEMBERS, target('forum')],
];
