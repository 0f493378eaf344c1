import type { Activity, UnseenActivity } from '../activity/types';
import type { NotificationToggles, UserNotification } from '../notifications/types';

export interface NotificationEvents {
  /** To the reader: an item for the bell, or a private message or new post to alert them to. */
  'notification:new': Activity | UserNotification;
  /** To the reader, so that their other devices follow. Holds what is still unseen. */
  'activity:seen': UnseenActivity;
  /** To the user, so that their other devices follow. Holds only the toggles that changed. */
  'notifications:toggled': Partial<NotificationToggles>;
}
