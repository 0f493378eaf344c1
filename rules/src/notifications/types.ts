export const NOTIFICATION_CATEGORIES = [
  'messages',
  'posts',
  'comments',
  'grades',
  'requests',
  'reminders',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Which categories a user wants, on all their devices. Each is on until they turn it off. */
export type NotificationToggles = Record<NotificationCategory, boolean>;
