import type { MembershipStatus } from '@quadside/rules/forums/types';
import type { PostKind } from '@quadside/rules/posts/types';
import { Transaction } from 'sequelize';
import type { Context, UserContext } from '../context';
import type { PostRecord } from '../db/models/posts';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { assertActiveMember, type ActiveMembership } from './forums';

/** A post, possibly removed, with the viewer's membership of its forum. */
export interface PostAccess {
  post: {
    id: string;
    forumId: string;
    authorId: string;
    anonymous: boolean;
    kind: PostKind;
    deleted: boolean;
    locked: boolean;
  };
  membership: ActiveMembership;
}

interface CommentAccess extends PostAccess {
  comment: { id: string; authorId: string; body: string };
}

type PostAccessRow = PostAccess['post'] & ActiveMembership & { status: MembershipStatus | null };

const selectPostAccessStatement = defineStatement<PostAccessRow>(`
  SELECT posts.id, posts.forum_id AS "forumId", posts.author_id AS "authorId", posts.kind,
         posts.anonymous, posts.deleted, posts.locked,
         forums.type AS "forumType", forums.visibility,
         memberships.status, memberships.role, memberships.teaches
  FROM posts
  JOIN forums ON forums.id = posts.forum_id
  LEFT JOIN memberships ON memberships.forum_id = posts.forum_id AND memberships.user_id = $1
  WHERE posts.id = $2`);

export async function loadPostAccess(
  { db, viewer }: UserContext,
  postId: string,
): Promise<PostAccess> {
  const [row] = await db.runStatement(selectPostAccessStatement, [viewer.id, postId]);
  assertActiveMember(row);
  const { id, authorId, anonymous, kind, deleted, locked, ...membership } = row;
  return {
    post: { id, forumId: membership.forumId, authorId, anonymous, kind, deleted, locked },
    membership,
  };
}

/** Throws the 403 or 404 that explains why a read of the post returned no row. */
export async function throwPostRefusal(context: UserContext, postId: string): Promise<never> {
  await loadPostAccess(context, postId);
  throw new RequestError(404, 'notFound');
}

/** Whether the viewer may read the content of a post, which nobody may once it is removed. */
export async function canReadPost({ db, viewer }: UserContext, postId: string): Promise<boolean> {
  const [row] = await db.runStatement(selectPostAccessStatement, [viewer.id, postId]);
  return row?.status === 'active' && !row.deleted;
}

export async function loadCommentAccess(
  context: UserContext,
  commentId: string,
): Promise<CommentAccess> {
  const comment = await context.db.models.Comment.findByPk(commentId);
  if (!comment) throw new RequestError(404, 'notFound');
  return { ...(await loadPostAccess(context, comment.postId)), comment };
}

/** Serialises changes to a post and its comments, without blocking rows that reference it. */
export async function lockPost({ db }: Context, postId: string): Promise<PostRecord> {
  const post = await db.models.Post.findByPk(postId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
  if (!post) throw new RequestError(404, 'notFound');
  return post;
}
