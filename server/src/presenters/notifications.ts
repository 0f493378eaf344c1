import { truncateLine } from '@quadside/rules/common/truncateLine';
import type { Message } from '@quadside/rules/messages/types';
import {
  NOTIFICATION_TOGGLES,
  type NotificationToggles,
  type UserNotification,
} from '@quadside/rules/notifications/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import { presentAuthor, type AuthorRow } from './authors';
import { presentMentionsAsText } from './mentions';

export interface TogglesRow {
  /** Only the toggles that the user has set. */
  toggles: Partial<NotificationToggles>;
}

export interface PostNotificationRow extends AuthorRow {
  readerId: string;
  postId: string;
  forumId: string;
  forumName: string;
  preview: string;
  createdAt: Date;
}

export function presentToggles(row: TogglesRow | undefined): NotificationToggles {
  return Object.fromEntries(
    NOTIFICATION_TOGGLES.map((name) => [name, row?.toggles[name] ?? true]),
  ) as NotificationToggles;
}

export function presentMessageNotification(message: Message, senderName: string): UserNotification {
  const fileNames = message.attachments.map(({ fileName }) => fileName);
  return {
    category: 'messages',
    title: senderName,
    body: truncateLine(message.text || fileNames.join(', ')),
    path: `messages/${message.conversationId}`,
    relatedPath: 'messages',
    createdAt: message.createdAt,
  };
}

export function presentPostNotification(
  context: Context,
  row: PostNotificationRow,
): UserNotification {
  const { name } = presentAuthor({ ...context, viewer: { id: row.readerId } }, row);
  const text = presentMentionsAsText(context, row.preview);
  return {
    category: 'posts',
    title: row.forumName,
    body: getTranslator(context.language)('notifications.authored', { name, text }),
    path: `posts/${row.postId}`,
    relatedPath: `forums/${row.forumId}`,
    createdAt: row.createdAt.toISOString(),
  };
}
