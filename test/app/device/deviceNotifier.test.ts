import { HOUR_MS } from '@quadside/rules/common/durations';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import notifee, { AlarmType, AndroidImportance, EventType } from 'react-native-notify-kit';
import { createDeviceNotifier } from '../../../src/services/device/deviceNotifier';

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({}));

/** The trigger time of each pending notification, by id. */
const pendingTriggers = new Map<string, number>();
const nativeModule = {
  addListener() {},
  removeListeners() {},
  requestPermission: jest.fn(),
  getInitialNotification: jest.fn(async (): Promise<unknown> => null),
  displayNotification: jest.fn(async (_notification) => {}),
  getDisplayedNotifications: jest.fn(async (): Promise<unknown[]> => []),
  getTriggerNotificationIds: async () => [...pendingTriggers.keys()],
  createTriggerNotification: jest.fn(async ({ id }, trigger) =>
    pendingTriggers.set(id, trigger.timestamp),
  ),
  cancelTriggerNotificationsWithIds: async (ids) => ids.forEach((id) => pendingTriggers.delete(id)),
  cancelAllNotifications: async () => pendingTriggers.clear(),
};
NativeModules.NotifeeApiModule = nativeModule;

const tap = { type: EventType.PRESS, detail: { notification: { data: { path: 'posts/1' } } } };

function buildReminder(id: string, hourCount: number) {
  const triggerAtMs = Date.now() + hourCount * HOUR_MS;
  return {
    id,
    category: 'reminders' as const,
    title: 'Lab',
    body: 'Soon',
    path: 'posts/1',
    triggerAtMs,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  pendingTriggers.clear();
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
])('authorization status %i is reported as %s', async (authorizationStatus, expected) => {
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await createDeviceNotifier().requestPermission()).toBe(expected);
});

test.each([
  ['android', 'a&lt;b &amp; &lt;i>c'],
  ['ios', 'a<b & <i>c'],
] as const)('markup stays text on %s', async (platformName, expected) => {
  const platform = jest.replaceProperty(Platform, 'OS', platformName);
  await createDeviceNotifier().showNotification({ ...buildReminder('1', 0), body: 'a<b & <i>c' });
  platform.restore();
  expect(nativeModule.displayNotification.mock.calls[0][0].body).toBe(expected);
});

describe('reminders', () => {
  test('are moved and cancelled to match the new list', async () => {
    const notifier = createDeviceNotifier();
    await notifier.replaceReminders([buildReminder('moved', 1), buildReminder('cancelled', 2)]);
    await notifier.replaceReminders([buildReminder('moved', 3)]);
    expect([...pendingTriggers]).toEqual([['moved', Date.now() + 3 * HOUR_MS]]);
  });

  test('use the Android alarm type that falls back to an inexact alarm', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await createDeviceNotifier().replaceReminders([buildReminder('1', 1)]);
    platform.restore();
    const [, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  test('are limited to the soonest 64', async () => {
    const reminders = Array.from({ length: 100 }, (_, index) =>
      buildReminder(`${index}`, 100 - index),
    );
    await createDeviceNotifier().replaceReminders(reminders);
    expect(pendingTriggers.size).toBe(64);
    expect(Math.max(...pendingTriggers.values())).toBe(Date.now() + 64 * HOUR_MS);
  });

  test('are shown exactly once when they move into the past', async () => {
    const notifier = createDeviceNotifier();
    for (const hourCount of [2, -0.5, -0.5])
      await notifier.replaceReminders([buildReminder('1', hourCount)]);
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
    expect(pendingTriggers.size).toBe(0);
  });

  test.each([
    ['are not set again once displayed', 'Soon', 0],
    ['are set again if the displayed one names another time', 'Yesterday', 1],
  ])('%s', async (_name, body, expectedCount) => {
    nativeModule.getDisplayedNotifications.mockResolvedValueOnce([
      { id: '1', notification: { body } },
    ]);
    await createDeviceNotifier().replaceReminders([buildReminder('1', 0.01)]);
    expect(pendingTriggers.size).toBe(expectedCount);
  });

  test('match the later of two overlapping calls', async () => {
    const notifier = createDeviceNotifier();
    await Promise.all([
      notifier.replaceReminders([buildReminder('1', 2)]),
      notifier.replaceReminders([]),
    ]);
    expect(pendingTriggers.size).toBe(0);
  });

  test('are removed by a sign-out that overlaps their scheduling', async () => {
    const notifier = createDeviceNotifier();
    await Promise.all([
      notifier.replaceReminders([buildReminder('1', 2)]),
      notifier.unregisterDevice(),
    ]);
    expect(pendingTriggers.size).toBe(0);
  });
});

test('each category has an Android channel, and only urgent ones interrupt', async () => {
  const createChannels = jest.spyOn(notifee, 'createChannels');
  await createDeviceNotifier().registerDevice({ messages: 'Messages', posts: 'Posts' } as never);
  expect(createChannels.mock.calls[0][0]).toMatchObject([
    { id: 'messages', name: 'Messages', importance: AndroidImportance.HIGH },
    { id: 'posts', name: 'Posts', importance: AndroidImportance.DEFAULT },
  ]);
});

test('the background task is registered only during a session', async () => {
  const notifier = createDeviceNotifier();
  await notifier.registerDevice({ messages: 'Private messages' } as never);
  await notifier.unregisterDevice();
  expect(registerTaskAsync).toHaveBeenCalledWith('quadside.refresh', { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith('quadside.refresh');
});

describe('taps', () => {
  test('are delivered, and other events are not', () => {
    const listener = jest.fn();
    const unsubscribe = createDeviceNotifier().onNotification(listener);
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      ...tap,
      type: EventType.DISMISSED,
    });
    DeviceEventEmitter.emit('app.notifee.notification-event', tap);
    unsubscribe();
    expect(listener.mock.calls).toEqual([['posts/1']]);
  });

  test('in the background wait for a listener', async () => {
    const notifier = createDeviceNotifier();
    await notifier.showNotification(buildReminder('1', 0));
    DeviceEventEmitter.emit('app.notifee.notification-event-background', tap);
    const listener = jest.fn();
    const unsubscribe = notifier.onNotification(listener);
    unsubscribe();
    expect(listener.mock.calls).toEqual([['posts/1']]);
  });

  test('that launched the app are not delivered again to a later session', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(tap.detail);
    const notifier = createDeviceNotifier();
    const listeners = [jest.fn(), jest.fn()];
    for (const listener of listeners) {
      const unsubscribe = notifier.onNotification(listener);
      await jest.advanceTimersByTimeAsync(0);
      unsubscribe();
    }
    expect(listeners.map(({ mock }) => mock.calls)).toEqual([[['posts/1']], []]);
  });
});
