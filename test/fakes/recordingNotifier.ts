import type {
  LocalNotification,
  Notifier,
  PermissionStatus,
  Reminder,
} from '../../src/services/notifier';

/** Records every call, and keeps in `device` what a phone would hold as a result. */
export function createRecordingNotifier() {
  const listeners = new Set<(path: string) => void>();
  const device = {
    permission: 'undetermined' as PermissionStatus,
    /** What the user chooses in the system's permission prompt. */
    promptResult: 'granted' as PermissionStatus,
    /** The path of the notification that launches the app. */
    launchPath: null as string | null,
    notifications: [] as LocalNotification[],
    reminders: [] as Reminder[],
  };

  function removeNotification(id: string) {
    device.notifications = device.notifications.filter((notification) => notification.id !== id);
  }

  const notifier = {
    getPermission: jest.fn(async () => device.permission),
    requestPermission: jest.fn(async () => (device.permission = device.promptResult)),
    openSettings: jest.fn(async () => {}),
    registerDevice: jest.fn(async () => {}),
    unregisterDevice: jest.fn(async () => {
      device.notifications = [];
      device.reminders = [];
    }),
    onNotification(listener: (path: string) => void) {
      listeners.add(listener);
      if (device.launchPath) listener(device.launchPath);
      device.launchPath = null;
      return () => void listeners.delete(listener);
    },
    showNotification: jest.fn(async (notification: LocalNotification) => {
      removeNotification(notification.id);
      device.notifications.push(notification);
    }),
    dismissNotification: jest.fn(async (id: string) => removeNotification(id)),
    replaceReminders: jest.fn(async (reminders: Reminder[]) => {
      device.reminders = reminders;
    }),
  } satisfies Notifier;

  return {
    ...notifier,
    device,
    tapNotification: ({ path }: LocalNotification) => listeners.forEach((notify) => notify(path)),
  };
}
