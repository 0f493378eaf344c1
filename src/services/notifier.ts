import type { NotificationCategory } from '@quadside/rules/notifications/types';

/** `unsupported`: this browser cannot show notifications at all. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  category: NotificationCategory;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  /** The link path below `/app/` that a tap opens, such as `posts/123`. */
  path: string;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds on the device's clock. */
  triggerAtMs: number;
}

/** Local notifications. No push service is involved, so the app itself has to raise each one. */
export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system's settings for this app. Absent in browsers, which have no such link. */
  openSettings?: () => Promise<void>;
  /** Prepares this device for a session. `categoryNames` appear in the system's settings. */
  registerDevice(categoryNames: Record<NotificationCategory, string>): Promise<void>;
  /** Removes every notification and reminder, and stops the background refresh. */
  unregisterDevice(): Promise<void>;
  /**
   * Calls `listener` with the path of each tapped notification, including one that launched the
   * app. Returns a function that unsubscribes.
   */
  onNotification(listener: (path: string) => void): () => void;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Replaces all pending reminders. One whose time has passed is shown at once if it was still
   * pending, and is otherwise ignored, so none is shown twice.
   */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
