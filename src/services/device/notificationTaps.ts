import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { Notifier } from '../notifier';

/** Starts collecting taps at once, since one can arrive before any screen has mounted. */
export function createTapSubscriber(): Notifier['onNotification'] {
  let currentListener: ((path: string) => void) | null = null;
  let pendingNotification: Notification | undefined;
  let hasReadInitialNotification = false;

  function deliverTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') return;
    pendingNotification = currentListener ? undefined : notification;
    currentListener?.(path);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) deliverTap(detail.notification);
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    currentListener = listener;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    if (pendingNotification) {
      deliverTap(pendingNotification);
    } else if (!hasReadInitialNotification) {
      void notifee.getInitialNotification().then((initial) => deliverTap(initial?.notification));
    }
    // Android returns the launching notification again on every call.
    hasReadInitialNotification = true;
    return () => {
      currentListener = null;
      unsubscribe();
    };
  };
}
