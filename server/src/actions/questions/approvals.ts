import type { Comment } from '@quadside/rules/posts/types';
import { canAcceptReply, canEndorseReply } from '@quadside/rules/questions/permissions';
import type { ReplyApproval } from '@quadside/rules/questions/types';
import { Op } from 'sequelize';
import { loadCommentAccess, lockPost } from '../../access/posts';
import { assertLiveQuestion } from '../../access/questions';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { getComment } from '../../queries/posts/comments';
import { publishCommentChange } from '../posts/postEvents';
import { publishQuestionChange } from './questionEvents';

const updateAnsweredStatement = defineStatement(`
  UPDATE posts
  SET is_answered = EXISTS (SELECT FROM comments WHERE post_id = $1 AND (endorsed OR accepted))
  WHERE id = $1`);

/** Call with the question locked, after a reply is deleted or its approval changes. */
export async function updateAnsweredState(context: Context, postId: string): Promise<void> {
  await context.db.runStatement(updateAnsweredStatement, [postId]);
  publishQuestionChange(context, postId);
}

async function updateReply(
  context: UserContext,
  forumId: string,
  commentId: string,
  changes: Partial<Record<ReplyApproval, boolean>>,
): Promise<Comment> {
  await context.db.models.Comment.update(changes, { where: { id: commentId } });
  const comment = await getComment(context, commentId);
  await publishCommentChange(context, forumId, comment);
  return comment;
}

export async function setReplyApproval(
  context: UserContext,
  commentId: string,
  approval: ReplyApproval,
  isApproved: boolean,
): Promise<Comment> {
  const { db, viewer } = context;
  const { post, membership } = await loadCommentAccess(context, commentId);
  assertLiveQuestion(post);
  const isAllowed =
    approval === 'endorsed'
      ? canEndorseReply(membership)
      : canAcceptReply(viewer.id, post.authorId);
  if (!isAllowed) throw new RequestError(403, 'forbidden');

  return db.runTransaction(async () => {
    await lockPost(context, post.id);
    if (approval === 'accepted' && isApproved) {
      const where = { postId: post.id, accepted: true, id: { [Op.ne]: commentId } };
      const previous = await db.models.Comment.findOne({ where });
      if (previous) await updateReply(context, post.forumId, previous.id, { accepted: false });
    }
    const comment = await updateReply(context, post.forumId, commentId, { [approval]: isApproved });
    await updateAnsweredState(context, post.id);
    return comment;
  });
}
