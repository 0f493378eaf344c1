import type { AccessRow } from '../requests';
import { MEMBERS, SIGNED_IN } from '../roles';

export const searchRows: AccessRow[] = [
  ['GET /search', MEMBERS, ({ forum, post }) => ({ query: { q: post.body, forumId: forum.id } })],
  ['GET /search for a post', SIGNED_IN, ({ post }) => ({ query: { q: post.body } })],
  ['GET /search for a comment', SIGNED_IN, ({ comment }) => ({ query: { q: comment.body } })],
  [
    'GET /search for a removed post',
    SIGNED_IN,
    ({ deletedPost }) => ({ query: { q: deletedPost.body } }),
  ],
  [
    'GET /search for the file of an answer',
    SIGNED_IN,
    ({ studentAnswer }) => ({ query: { q: studentAnswer.attachments[0].fileName } }),
  ],
];
