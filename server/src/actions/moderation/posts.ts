import { canModerate } from '@quadside/rules/forums/permissions';
import type { Post } from '@quadside/rules/posts/types';
import { Op } from 'sequelize';
import { lockForumAsMember } from '../../access/forums';
import { loadPostAccess, lockPost } from '../../access/posts';
import type { UserContext } from '../../context';
import type { PostRecord } from '../../db/models/posts';
import { RequestError } from '../../errors';
import { getPost } from '../../queries/posts/posts';
import { publishPostChange } from '../posts/postEvents';

const MAX_PIN_COUNT = 5;

/** Runs `applyChange` under the locks of the forum and the post, and publishes the result. */
async function moderatePost(
  context: UserContext,
  postId: string,
  applyChange: (record: PostRecord) => Promise<unknown>,
): Promise<Post> {
  const { post } = await loadPostAccess(context, postId);
  return context.db.runTransaction(async () => {
    const { membership } = await lockForumAsMember(context, post.forumId);
    if (!canModerate(membership)) throw new RequestError(403, 'forbidden');
    const record = await lockPost(context, postId);
    if (record.deleted) throw new RequestError(409, 'postRemoved');

    await applyChange(record);
    await publishPostChange(context, postId);
    return getPost(context, postId);
  });
}

export function pinPost(context: UserContext, postId: string): Promise<Post> {
  return moderatePost(context, postId, async (record) => {
    if (record.pinnedAt) return;
    const pinCount = await context.db.models.Post.count({
      where: { forumId: record.forumId, pinnedAt: { [Op.ne]: null } },
    });
    if (pinCount >= MAX_PIN_COUNT) {
      throw new RequestError(409, 'tooManyPins', { values: { max: MAX_PIN_COUNT } });
    }
    await record.update({ pinnedAt: context.now });
  });
}

export function unpinPost(context: UserContext, postId: string): Promise<Post> {
  return moderatePost(context, postId, (record) => record.update({ pinnedAt: null }));
}

export function setCommentsLocked(
  context: UserContext,
  postId: string,
  locked: boolean,
): Promise<Post> {
  return moderatePost(context, postId, (record) => record.update({ locked }));
}
