import type { Comment, Post, PostKindParts } from '@quadside/rules/posts/types';

export function mergeQuestion(cached: Post, { question }: Post): PostKindParts {
  const hasSameQuestion = cached.question?.hasSameQuestion ?? false;
  return question ? { question: { ...question, hasSameQuestion } } : {};
}

/** Returns a comment that was sent to the whole forum, with the viewer's own mark. */
export function mergeReply(cached: Comment | undefined, received: Comment): Comment {
  const isHelpful = cached?.reply?.isHelpful ?? false;
  return received.reply ? { ...received, reply: { ...received.reply, isHelpful } } : received;
}
