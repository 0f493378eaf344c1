import type { PostKind } from '@quadside/rules/posts/types';
import {
  canSetAnonymity,
  isAnonymityAllowed,
  isAnonymousAsker,
} from '@quadside/rules/questions/permissions';
import { lockForumAsMember } from '../../access/forums';
import type { PostAccess } from '../../access/posts';
import type { UserContext } from '../../context';
import type { ForumRecord } from '../../db/models/forums';
import { InvalidInputError, RequestError } from '../../errors';
import { publishForumChange } from '../forums/forumEvents';

/** Refuses, since content that was meant to be anonymous must never appear under a name. */
export function assertAnonymityAllowed(forum: ForumRecord, kind: PostKind): void {
  if (kind !== 'question') throw new InvalidInputError({ anonymous: { code: 'notQuestion' } });
  if (!isAnonymityAllowed(forum)) throw new RequestError(403, 'anonymityOff');
}

/** Returns whether the viewer's new comment on `post` is stored as anonymous. */
export async function resolveCommentAnonymity(
  { db, viewer }: UserContext,
  post: PostAccess['post'],
  isRequested: boolean | undefined,
): Promise<boolean> {
  if (isAnonymousAsker(viewer.id, post)) return isRequested ?? true;
  if (!isRequested) return false;
  const forum = await db.models.Forum.findByPk(post.forumId);
  if (!forum) throw new RequestError(404, 'notFound');
  assertAnonymityAllowed(forum, post.kind);
  return true;
}

/** Applies to new content. What is already anonymous stays so. */
export function setAnonymityAllowed(
  context: UserContext,
  forumId: string,
  allowsAnonymous: boolean,
): Promise<void> {
  return context.db.runTransaction(async () => {
    const { forum, membership } = await lockForumAsMember(context, forumId);
    if (!canSetAnonymity(membership)) throw new RequestError(403, 'forbidden');
    await forum.update({ allowsAnonymous });
    publishForumChange(context, forum);
  });
}
