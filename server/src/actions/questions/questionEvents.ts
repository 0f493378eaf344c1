import type { Context } from '../../context';

export function publishQuestionChange({ db, events }: Context, postId: string): void {
  events.coalesce(`question:${postId}`, async () => {
    const post = await db.models.Post.findByPk(postId);
    if (!post) return;
    const { forumId, isAnswered, sameQuestionCount } = post;
    const payload = { forumId, postId, isAnswered, sameQuestionCount };
    events.emitToForum(forumId, 'question:changed', payload);
  });
}

export function publishHelpfulCount(
  { db, events }: Context,
  forumId: string,
  commentId: string,
): void {
  events.coalesce(`helpfulCount:${commentId}`, async () => {
    const comment = await db.models.Comment.findByPk(commentId);
    if (!comment) return;
    const { postId, helpfulCount } = comment;
    events.emitToForum(forumId, 'reply:helpful', { postId, commentId, helpfulCount });
  });
}
