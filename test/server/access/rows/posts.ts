import { targetResource, type AccessRow } from '../requests';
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
  ['GET /forums/:id/posts', MEMBERS, targetResource('forum')],
  ['GET /forums/:id/posts of a public forum', refuseSignedIn(403), targetResource('publicForum')],
  ['POST /forums/:id/posts', MEMBERS, targetResource('forum', infoPost)],
  [
    'POST /forums/:id/posts in a public forum',
    refuseSignedIn(403),
    targetResource('publicForum', infoPost),
  ],
  [
    'POST /forums/:id/posts with the student’s upload',
    refuseMembers(400, 'student'),
    ({ forum, claimableUpload }) => ({
      params: { id: forum.id },
      body: { kind: 'media', attachmentIds: [claimableUpload.id] },
    }),
  ],
  ['GET /posts/:id', MEMBERS, targetResource('post')],
  ['GET /posts/:id of a removed post', MEMBERS, targetResource('deletedPost')],
  ['PATCH /posts/:id', AUTHOR, targetResource('post', text)],
  ['PATCH /posts/:id of a former member', NO_MEMBER, targetResource('formerMemberPost', text)],
  ['DELETE /posts/:id', AUTHOR_AND_MODERATORS, targetResource('post')],
  ['DELETE /posts/:id of a former member', MODERATORS, targetResource('formerMemberPost')],

  ['GET /posts/:id/comments', MEMBERS, targetResource('post')],
  [
    'GET /posts/:id/comments with the post',
    MEMBERS,
    ({ post }) => ({ params: { id: post.id }, query: { include: 'post' } }),
  ],
  ['GET /posts/:id/comments of a removed post', MEMBERS, targetResource('deletedPost')],
  ['POST /posts/:id/comments', MEMBERS, targetResource('formerMemberPost', text)],
  [
    'POST /posts/:id/comments on a removed post',
    refuseMembers(409),
    targetResource('deletedPost', text),
  ],
  ['PATCH /comments/:id', AUTHOR, targetResource('comment', text)],
  [
    'PATCH /comments/:id of a former member',
    NO_MEMBER,
    targetResource('formerMemberComment', text),
  ],
  ['PATCH /comments/:id on a removed post', HIDDEN, targetResource('deletedPostComment', text)],
  ['DELETE /comments/:id', AUTHOR_AND_MODERATORS, targetResource('comment')],
  ['DELETE /comments/:id of a former member', MODERATORS, targetResource('formerMemberComment')],
];
