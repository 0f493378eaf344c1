import {
  NOTIFICATION_CATEGORIES,
  type NotificationToggles,
} from '@quadside/rules/notifications/types';

export interface TogglesRow {
  /** Only the toggles that the user has set. */
  toggles: Partial<NotificationToggles>;
}

export function presentToggles(row: TogglesRow | undefined): NotificationToggles {
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, row?.toggles[category] ?? true]),
  ) as NotificationToggles;
}
