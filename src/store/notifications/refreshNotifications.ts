import type { UpcomingEvent } from '@quadside/rules/events/types';
import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { Forum } from '@quadside/rules/forums/types';
import type { Conversation } from '@quadside/rules/messages/types';
import type { NotificationToggles } from '@quadside/rules/notifications/types';
import type { Post } from '@quadside/rules/posts/types';
import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../../services/appServices';
import { TOGGLES_PATH } from '../api/notificationsApi';
import { openBackgroundSession, type BackgroundSession } from './backgroundSession';
import {
  buildMessageNotification,
  buildPostNotification,
  type NotificationContent,
} from './buildNotifications';
import { buildReminders } from './buildReminders';
import { readNotificationCursor, saveNotificationCursor } from './notificationCursor';

const MAX_POSTS_PER_FORUM = 3;

interface UnreadItem {
  createdAt: string;
  content: NotificationContent | null;
}

async function listUnreadMessages(session: BackgroundSession): Promise<UnreadItem[]> {
  const { items } = await session.fetchData<Page<Conversation>>('/conversations', MAX_PAGE_SIZE);
  return items.flatMap(({ lastMessage, otherMember: sender, unreadCount }) => {
    if (lastMessage === null || unreadCount === 0) return [];
    const content = buildMessageNotification({ ...lastMessage, sender }, session);
    return { createdAt: lastMessage.createdAt, content };
  });
}

async function listUnreadPosts(session: BackgroundSession): Promise<UnreadItem[]> {
  const forums = await session.fetchData<Page<Forum>>('/forums', MAX_PAGE_SIZE);
  const unreadForums = forums.items.filter(({ unreadCount }) => unreadCount > 0);
  const itemsByForum = await Promise.all(
    unreadForums.map(async ({ id, name, unreadCount }) => {
      const limit = Math.min(unreadCount, MAX_POSTS_PER_FORUM);
      const posts = await session.fetchData<Page<Post>>(`/forums/${id}/posts`, limit);
      return posts.items.map((post) => ({
        createdAt: post.createdAt,
        content: buildPostNotification({ post, forumName: name }, session),
      }));
    }),
  );
  return itemsByForum.flat();
}

async function refreshReminders(
  { notifier }: AppServices,
  i18n: I18n,
  session: BackgroundSession,
): Promise<void> {
  const { items } = await session.fetchData<Page<UpcomingEvent>>('/me/events', MAX_PAGE_SIZE);
  await notifier.replaceReminders(buildReminders(i18n, items, session.getClockOffsetMs()));
}

/**
 * Updates the reminders, and announces the unread messages and posts that arrived while no socket
 * was connected. Rejects if a request fails; the next run then covers the same period.
 */
export async function refreshNotifications(services: AppServices, i18n: I18n): Promise<void> {
  const { notifier, storage } = services;
  if ((await notifier.getPermission()) !== 'granted') return;
  const cursorMs = await readNotificationCursor(storage);
  const session = await openBackgroundSession(services, i18n);
  if (session === null) return;

  const toggles = await session.fetchData<NotificationToggles>(TOGGLES_PATH);
  const [messages, posts] = await Promise.all([
    toggles.messages ? listUnreadMessages(session) : [],
    toggles.posts ? listUnreadPosts(session) : [],
    toggles.reminders ? refreshReminders(services, i18n, session) : notifier.replaceReminders([]),
  ]);

  const newItems = [...messages, ...posts]
    .filter(({ createdAt }) => Date.parse(createdAt) > cursorMs)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  for (const { createdAt, content } of newItems) {
    if (content) await notifier.showNotification({ ...content, id: content.path });
    await saveNotificationCursor(storage, Date.parse(createdAt));
  }
}
