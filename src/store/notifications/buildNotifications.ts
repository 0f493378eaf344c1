import type { Message } from '@quadside/rules/messages/types';
import { getPostPreview } from '@quadside/rules/posts/content';
import type { ServerEvents } from '@quadside/rules/realtime/events';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../services/notifier';

/** Its path doubles as its id, so a chat or a post has one notification at a time. */
export interface NotificationContent extends Omit<LocalNotification, 'id'> {
  /** Another screen that already shows the change, besides the one at `path`. */
  relatedPath?: string;
}

interface Recipient {
  userId: string;
  t: TFunction<'notifications'>;
}

/** Returns null for a change that the recipient made, or that does not concern them. */
export type NotificationBuilder<Change> = (
  change: Change,
  recipient: Recipient,
) => NotificationContent | null;

type EventBuilder<Name extends keyof ServerEvents> = NotificationBuilder<ServerEvents[Name]>;

export const buildMessageNotification: NotificationBuilder<
  Message & { sender: { name: string } }
> = (message, { userId, t }) => {
  if (message.senderId === userId || message.deleted) return null;
  return {
    category: 'messages',
    title: message.sender.name,
    body: message.text || t('texts.files', { count: message.attachments.length }),
    path: `messages/${message.conversationId}`,
    relatedPath: 'messages',
  };
};

export const buildPostNotification: EventBuilder<'post:created'> = (
  { post, forumName },
  { userId, t },
) => {
  if (post.author.id === userId || post.deleted) return null;
  return {
    category: 'posts',
    title: forumName,
    body: t('texts.authored', { name: post.author.name, text: getPostPreview(post) }),
    path: `posts/${post.id}`,
    relatedPath: `forums/${post.forumId}`,
  };
};

export const buildCommentNotification: EventBuilder<'comment:created'> = (
  { comment, postAuthorId },
  { userId, t },
) => {
  if (postAuthorId !== userId || comment.author.id === userId) return null;
  return {
    category: 'comments',
    title: t('texts.commentTitle', { name: comment.author.name }),
    body: comment.body,
    path: `posts/${comment.postId}`,
  };
};

// The score is omitted because a notification shows on the lock screen.
export const buildGradeNotification: EventBuilder<'answer:graded'> = (
  { postId, title },
  { t },
) => ({
  category: 'grades',
  title,
  body: t('texts.graded'),
  path: `posts/${postId}`,
  relatedPath: `posts/${postId}/answer`,
});

export const buildApprovalNotification: EventBuilder<'membership:changed'> = (
  { forumId, forumName, status, previousStatus },
  { t },
) => {
  if (previousStatus !== 'pending' || status !== 'active') return null;
  return {
    category: 'requests',
    title: forumName,
    body: t('texts.approved'),
    path: `forums/${forumId}`,
  };
};

export const buildRequestNotification: EventBuilder<'forum:requests'> = (
  { forumId, forumName, requesterName },
  { t },
) => {
  if (requesterName === undefined) return null;
  return {
    category: 'requests',
    title: forumName,
    body: t('texts.requested', { name: requesterName }),
    path: `forums/${forumId}?tab=settings`,
  };
};

export const buildExtensionDecisionNotification: EventBuilder<'extension:decided'> = (
  { postId, title, decision },
  { t },
) => ({
  category: 'requests',
  title,
  body: t(`texts.extension.${decision}`),
  path: `posts/${postId}`,
});

export const buildExtensionRequestNotification: EventBuilder<'assignment:extensions'> = (
  { postId, title, requesterName },
  { t },
) => {
  if (requesterName === undefined) return null;
  return {
    category: 'requests',
    title,
    body: t('texts.extension.requested', { name: requesterName }),
    path: `posts/${postId}/extensions`,
  };
};
