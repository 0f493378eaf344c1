import { target, type AccessRow } from '../requests';
import {
  allowOnly,
  HIDDEN,
  MEMBERS,
  MODERATORS,
  NO_MEMBER,
  refuseMembers,
  refuseSignedIn,
} from '../roles';

const AUTHOR = allowOnly('student');
const AUTHOR_AND_MODERATORS = allowOnly('student', 'teacher', 'owner');

const text = { body: 'The room has changed.' };
const infoPost = { kind: 'info', ...text };

export const postRows: AccessRow[] = [
  ['GET /forums/:id/posts', MEMBERS, target('forum')],
  ['GET /forums/:id/posts of a public forum', refuseSignedIn(403), target('publicForum')],
  ['POST /forums/:id/posts', MEMBERS, target('forum', infoPost)],
  [
    'POST /forums/:id/posts in a public forum',
    refuseSignedIn(403),
    target('publicForum', infoPost),
  ],
  [
    'POST /forums/:id/posts with the student’s upload',
    refuseMembers(400, 'student'),
    ({ forum, claimableUpload }) => ({
      params: { id: forum.id },
      body: { kind: 'media', attachmentIds: [claimableUpload.id] },
    }),
  ],
  ['GET /posts/:id', MEMBERS, target('post')],
  ['GET /posts/:id of a removed post', MEMBERS, target('deletedPost')],
  ['PATCH /posts/:id', AUTHOR, target('post', text)],
  ['PATCH /posts/:id of a former member', NO_MEMBER, target('formerMemberPost', text)],
  ['DELETE /posts/:id', AUTHOR_AND_MODERATORS, target('post')],
  ['DELETE /posts/:id of a former member', MODERATORS, target('formerMemberPost')],

  ['GET /posts/:id/comments', MEMBERS, target('post')],
  ['GET /posts/:id/comments of a removed post', MEMBERS, target('deletedPost')],
  ['POST /posts/:id/comments', MEMBERS, target('formerMemberPost', text)],
  ['POST /posts/:id/comments on a removed post', refuseMembers(409), target('deletedPost', text)],
  ['PATCH /comments/:id', AUTHOR, target('comment', text)],
  ['PATCH /comments/:id of a former member', NO_MEMBER, target('formerMemberComment', text)],
  ['PATCH /comments/:id on a removed post', HIDDEN, target('deletedPostComment', text)],
  ['DELETE /comments/:id', AUTHOR_AND_MODERATORS, target('comment')],
  ['DELETE /comments/:id of a former member', MODERATORS, target('formerMemberComment')],
];
