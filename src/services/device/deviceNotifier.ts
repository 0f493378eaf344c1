import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { createOperationQueue } from '../../utils/operationQueue';
import type { LocalNotification, Notifier, PermissionStatus, Reminder } from '../notifier';
import { registerBackgroundTask, unregisterBackgroundTask } from './backgroundTask';
import { createTapSubscriber } from './notificationTaps';

// iOS keeps this many pending notifications for an app, and silently drops the others.
const MAX_PENDING_REMINDERS = 64;

// The library rejects a time that has passed, and iOS truncates the time to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2_000;

const HEADS_UP_CHANNEL_IDS = ['messages', 'reminders'];

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** On Android the library parses titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNativeNotification(notification: LocalNotification): Notification {
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    data: { path: notification.path },
    android: { channelId: notification.category, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(toNativeNotification(notification));
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  return notifee.createTriggerNotification(toNativeNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerAtMs,
    // Without the "Alarms & reminders" permission, the library sets an inexact alarm instead.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

/** A correction of the clock offset can move a reminder that was shown back into the future. */
async function omitDisplayedReminders(reminders: Reminder[]): Promise<Reminder[]> {
  const displayed = await notifee.getDisplayedNotifications();
  const bodiesById = new Map(displayed.map(({ id, notification }) => [id, notification.body]));
  return reminders.filter(({ id, body }) => bodiesById.get(id) !== escapeText(body));
}

async function replaceReminders(allReminders: Reminder[]): Promise<void> {
  const reminders = await omitDisplayedReminders(allReminders);
  const pendingIds = await notifee.getTriggerNotificationIds();
  const earliestTriggerMs = Date.now() + MIN_TRIGGER_DELAY_MS;
  const overdueReminders = reminders.filter(
    ({ id, triggerAtMs }) => triggerAtMs < earliestTriggerMs && pendingIds.includes(id),
  );
  const futureReminders = reminders
    .filter(({ triggerAtMs }) => triggerAtMs >= earliestTriggerMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_PENDING_REMINDERS);
  const obsoleteIds = pendingIds.filter((id) => !futureReminders.some((next) => next.id === id));

  await notifee.cancelTriggerNotifications(obsoleteIds);
  // Unchanged reminders are set again too: iOS stores a local time, which a new time zone shifts.
  await Promise.all([
    ...futureReminders.map(scheduleReminder),
    ...overdueReminders.map(showNotification),
  ]);
}

export function createDeviceNotifier(): Notifier {
  // An update takes several native calls, so overlapping ones could leave a stale reminder.
  const enqueueUpdate = createOperationQueue();

  return {
    getPermission: async () =>
      PERMISSION_STATUSES[(await notifee.getNotificationSettings()).authorizationStatus],
    requestPermission: async () =>
      PERMISSION_STATUSES[(await notifee.requestPermission()).authorizationStatus],
    // The library's function does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async registerDevice(categoryNames) {
      await notifee.createChannels(
        Object.entries(categoryNames).map(([id, name]) => ({
          id,
          name,
          sound: 'default',
          importance: HEADS_UP_CHANNEL_IDS.includes(id)
            ? AndroidImportance.HIGH
            : AndroidImportance.DEFAULT,
        })),
      );
      await registerBackgroundTask();
    },

    async unregisterDevice() {
      await enqueueUpdate(() => notifee.cancelAllNotifications());
      await unregisterBackgroundTask();
    },

    onNotification: createTapSubscriber(),
    showNotification,
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    replaceReminders: (reminders) => enqueueUpdate(() => replaceReminders(reminders)),
  };
}
