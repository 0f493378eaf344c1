import type { NotificationToggles } from '../notifications/types';

export interface NotificationEvents {
  /** To the user, so that their other devices follow. Holds only the toggles that changed. */
  'notifications:toggled': Partial<NotificationToggles>;
}
