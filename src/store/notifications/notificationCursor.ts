import type { KeyValueStorage } from '../../services/keyValueStorage';

// The cursor is the server time up to which the user has been notified or has had the app open.
const CURSOR_KEY = 'notificationCursor';

export async function readNotificationCursor(storage: KeyValueStorage): Promise<number> {
  return Number(await storage.getItem(CURSOR_KEY));
}

export async function saveNotificationCursor(
  storage: KeyValueStorage,
  serverTimeMs: number,
): Promise<void> {
  // If storage is full, the only consequence is a repeated notification.
  await storage.setItem(CURSOR_KEY, String(serverTimeMs)).catch(() => {});
}
