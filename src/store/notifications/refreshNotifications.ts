import type { AgendaItem } from '@quadside/rules/agenda/types';
import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { NotificationToggles, UserNotification } from '@quadside/rules/notifications/types';
import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../../services/appServices';
import { TOGGLES_PATH } from '../api/notificationsApi';
import { openBackgroundSession, type BackgroundSession } from './backgroundSession';
import { buildReminders } from './buildReminders';
import { readNotificationCursor, saveNotificationCursor } from './notificationCursor';

async function refreshReminders(
  { notifier }: AppServices,
  i18n: I18n,
  session: BackgroundSession,
): Promise<void> {
  const { items } = await session.fetchData<Page<AgendaItem>>('/agenda', { limit: MAX_PAGE_SIZE });
  await notifier.replaceReminders(buildReminders(i18n, items, session.getClockOffsetMs()));
}

/**
 * Updates the reminders, and shows the notifications that the server raised while no socket
 * was connected. Rejects if a request fails; the next run then covers the same period.
 */
export async function refreshNotifications(services: AppServices, i18n: I18n): Promise<void> {
  const { notifier, storage } = services;
  if ((await notifier.getPermission()) !== 'granted') return;
  const cursorMs = await readNotificationCursor(storage);
  const session = await openBackgroundSession(services, i18n);
  if (session === null) return;

  const toggles = await session.fetchData<NotificationToggles>(TOGGLES_PATH);
  await (toggles.reminders
    ? refreshReminders(services, i18n, session)
    : notifier.replaceReminders([]));

  const after = new Date(cursorMs).toISOString();
  const { items } = await session.fetchData<{ items: UserNotification[] }>('/notifications', {
    after,
  });
  for (const item of items) {
    if (toggles[item.category]) await notifier.showNotification({ ...item, id: item.path });
    await saveNotificationCursor(storage, Date.parse(item.createdAt));
  }
}
