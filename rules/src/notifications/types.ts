export const NOTIFICATION_CATEGORIES = [
  'messages',
  'posts',
  'deadlines',
  'comments',
  'grades',
  'requests',
  'reminders',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** A category's toggle governs its alerts and its mail. `email` governs the mail of all of them. */
export const NOTIFICATION_TOGGLES = [...NOTIFICATION_CATEGORIES, 'email'] as const;

/** What a user wants, on all their devices. Each toggle is on until they turn it off. */
export type NotificationToggles = Record<(typeof NOTIFICATION_TOGGLES)[number], boolean>;

/** Worded by the server for one reader. The bell, a device's alert and mail all show this text. */
export interface UserNotification {
  category: NotificationCategory;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  /** The link path below `/app/` that it opens, such as `posts/123`. */
  path: string;
  /** Another screen that already shows the change, besides the one at `path`. */
  relatedPath?: string;
  createdAt: string;
}
