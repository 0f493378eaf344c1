import { SECOND_MS } from '@quadside/rules/common/durations';
import type {
  LocalNotification,
  Notifier,
  PermissionStatus,
  Reminder,
} from '../../src/services/notifier';

// Polled, because a timeout stops counting while the computer sleeps and overflows after 24 days.
const REMINDER_POLL_INTERVAL_MS = 15 * SECOND_MS;

function readPermission(): PermissionStatus {
  // Safari on iOS lacks the API. Chrome on Android has it, but its constructor always throws.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Shows notifications and reminders for as long as the page is open. */
export function createBrowserNotifier(): Notifier {
  const shownNotifications = new Map<string, Notification>();
  const listeners = new Set<(path: string) => void>();
  let pendingReminders: Reminder[] = [];

  async function showNotification({ id, title, body, path }: LocalNotification): Promise<void> {
    if (readPermission() !== 'granted') return;
    // Replacing by tag alone is silent. The tag merges the copies that several tabs raise.
    shownNotifications.get(id)?.close();
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(path));
    });
    shownNotifications.set(id, notification);
  }

  async function dismissNotification(id: string): Promise<void> {
    shownNotifications.get(id)?.close();
    shownNotifications.delete(id);
  }

  async function replaceReminders(reminders: Reminder[]): Promise<void> {
    const nowMs = Date.now();
    const pendingIds = pendingReminders.map(({ id }) => id);
    // A correction of the clock offset can move a reminder that was shown back into the future.
    pendingReminders = reminders.filter(
      ({ id, body, triggerAtMs }) =>
        triggerAtMs > nowMs && shownNotifications.get(id)?.body !== body,
    );
    const dueReminders = reminders.filter(
      ({ id, triggerAtMs }) => triggerAtMs <= nowMs && pendingIds.includes(id),
    );
    await Promise.all(dueReminders.map(showNotification));
  }

  let pollTimer: number | undefined;

  return {
    getPermission: async () => readPermission(),

    async requestPermission() {
      if (readPermission() === 'undetermined') await Notification.requestPermission();
      return readPermission();
    },

    async registerDevice() {
      window.clearInterval(pollTimer);
      pollTimer = window.setInterval(
        () => replaceReminders(pendingReminders),
        REMINDER_POLL_INTERVAL_MS,
      );
    },

    async unregisterDevice() {
      window.clearInterval(pollTimer);
      pendingReminders = [];
      await Promise.all([...shownNotifications.keys()].map(dismissNotification));
    },

    onNotification(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    showNotification,
    dismissNotification,
    replaceReminders,
  };
}
