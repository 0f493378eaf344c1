import { randomUUID } from 'node:crypto';
import { canModerate } from '@quadside/rules/forums/permissions';
import { getMentionedUserIds } from '@quadside/rules/mentions/format';
import { canDeleteContent, canEditContent } from '@quadside/rules/posts/permissions';
import type { NewComment } from '@quadside/rules/posts/schemas';
import type { Comment } from '@quadside/rules/posts/types';
import { loadCommentAccess, loadPostAccess, lockPost } from '../../access/posts';
import type { UserContext } from '../../context';
import { buildEnqueueSql } from '../../db/jobQueue';
import { defineStatement, isUniqueViolation } from '../../db/statements';
import { RequestError } from '../../errors';
import { presentComment, type CommentRow } from '../../presenters/posts';
import { selectComments } from '../../queries/posts/comments';
import { publishActivity } from '../activity/activityEvents';
import { buildMentionJob, buildRecordReplySql, recordMentions } from '../activity/recordActivity';
import { buildStoredBody } from '../mentions/storedText';
import { buildIndexCommentSql, extractBodyTerms } from '../search/indexDocuments';
import { resolveCommentAnonymity } from '../questions/anonymity';
import { updateAnsweredState } from '../questions/approvals';
import { emitAuthoredEvent } from './authoredEvents';
import { publishCommentChange } from './postEvents';

interface InsertedCommentRow extends CommentRow {
  commentCount: number;
  replyRecipientIds: string[];
}

// One statement, so that the lock on the post is never held across a network round trip. The UPDATE
// takes that lock itself: after a locking SELECT it would revisit an older row version, and deadlock.
// The forum, which the activities reference, is locked first, as by a deletion that cascades from it.
const insertCommentStatement = defineStatement<InsertedCommentRow>(`
  WITH updated_post AS (
    UPDATE posts
    SET comment_count = comment_count + 1, last_comment_sequence = last_comment_sequence + 1
    WHERE id = $2 AND NOT deleted AND NOT locked
      AND EXISTS (SELECT FROM forums WHERE id = posts.forum_id FOR KEY SHARE)
      AND NOT EXISTS (SELECT FROM comments WHERE author_id = $1 AND post_id = $2 AND client_id = $3)
    RETURNING comment_count, last_comment_sequence
  ), inserted_comment AS (
    INSERT INTO comments (author_id, post_id, client_id, id, body, created_at, anonymous, sequence)
    SELECT $1, $2, $3, $4, $5, $6, $7, last_comment_sequence FROM updated_post
    RETURNING *
  ), indexed_comment AS (${buildIndexCommentSql('inserted_comment', '$8')}
  ), recorded_replies AS (${buildRecordReplySql('inserted_comment', '$9')})
  SELECT comment.*, updated_post.comment_count AS "commentCount",
         to_json(ARRAY(SELECT user_id FROM recorded_replies)) AS "replyRecipientIds",
         ${buildEnqueueSql('deliverActivity', '$10')} AS "mentionJobId"
  FROM updated_post, (${selectComments('inserted_comment')}) AS comment`);

const selectCommentByClientIdStatement = defineStatement<CommentRow>(`
  ${selectComments('comments')}
  WHERE comments.author_id = $1 AND comments.post_id = $2 AND comments.client_id = $3`);

const updateCommentStatement = defineStatement<CommentRow>(`
  WITH updated_comment AS (
    UPDATE comments SET body = $3, edited_at = $4 WHERE id = $2 RETURNING *
  ), indexed_comment AS (${buildIndexCommentSql('updated_comment', '$5')})
  ${selectComments('updated_comment')}`);

export async function createComment(
  context: UserContext,
  postId: string,
  { body, clientId, anonymous }: NewComment,
): Promise<Comment> {
  const { db, now, viewer } = context;
  const { post } = await loadPostAccess(context, postId);
  const storedBody = await buildStoredBody(context, post.forumId, body);
  const isAnonymous = await resolveCommentAnonymity(context, post, anonymous);
  const commentId = randomUUID();
  const identityValues = [viewer.id, postId, clientId];
  const insertValues = [
    ...identityValues,
    commentId,
    storedBody,
    now,
    isAnonymous,
    extractBodyTerms(body),
    // A participant of the thread who is also mentioned is told of the mention only.
    getMentionedUserIds(storedBody),
    buildMentionJob(context, { forumId: post.forumId, postId, commentId }, storedBody),
  ];
  const [insertedRow] = await db
    .runStatement(insertCommentStatement, insertValues)
    .catch((error: unknown) => {
      // A concurrent request with the same clientId committed first.
      if (isUniqueViolation(error)) return [];
      throw error;
    });
  if (insertedRow) {
    const comment = presentComment(context, insertedRow);
    await emitAuthoredEvent(context, post.forumId, 'comment:created', {
      forumId: post.forumId,
      comment,
      commentCount: insertedRow.commentCount,
    });
    await publishActivity(context, commentId, insertedRow.replyRecipientIds);
    return comment;
  }

  // Nothing was inserted, so either clientId is repeated or the post is removed or locked.
  const [existingRow] = await db.runStatement(selectCommentByClientIdStatement, identityValues);
  if (existingRow) return presentComment(context, existingRow);
  const { post: currentPost } = await loadPostAccess(context, postId);
  throw new RequestError(409, currentPost.deleted ? 'postRemoved' : 'commentsLocked');
}

export async function updateComment(
  context: UserContext,
  commentId: string,
  body: string,
): Promise<Comment> {
  const { db, now, viewer } = context;
  const { comment, post } = await loadCommentAccess(context, commentId);
  if (!canEditContent(viewer.id, comment.authorId)) throw new RequestError(403, 'forbidden');
  if (post.locked) throw new RequestError(409, 'commentsLocked');

  const storedBody = await buildStoredBody(context, post.forumId, body, comment.body);
  return db.runTransaction(async () => {
    const [row] = await db.runStatement(updateCommentStatement, [
      viewer.id,
      commentId,
      storedBody,
      now,
      extractBodyTerms(body),
    ]);
    if (!row) throw new RequestError(404, 'notFound');
    const updatedComment = presentComment(context, row);
    await publishCommentChange(context, post.forumId, updatedComment);
    await recordMentions(
      context,
      { forumId: post.forumId, postId: post.id, commentId },
      storedBody,
    );
    return updatedComment;
  });
}

export async function deleteComment(context: UserContext, commentId: string): Promise<void> {
  const { db, viewer } = context;
  const { comment, post, membership } = await loadCommentAccess(context, commentId);
  if (!canDeleteContent(viewer.id, comment.authorId, canModerate(membership))) {
    throw new RequestError(403, 'forbidden');
  }

  await db.runTransaction(async () => {
    const postRecord = await lockPost(context, post.id);
    const deletedCount = await db.models.Comment.destroy({ where: { id: commentId } });
    await postRecord.update({ commentCount: postRecord.commentCount - deletedCount });
    if (postRecord.isAnswered) await updateAnsweredState(context, post.id);
    context.events.emitToForum(post.forumId, 'comment:deleted', {
      forumId: post.forumId,
      postId: post.id,
      commentId,
      commentCount: postRecord.commentCount,
    });
  });
}
