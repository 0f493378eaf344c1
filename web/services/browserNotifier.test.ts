import { MINUTE_MS } from '@quadside/rules/common/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBrowserNotifier } from './browserNotifier';

const shownBodies: string[] = [];

class FakeNotification extends EventTarget {
  static permission = 'granted';
  body: string;

  constructor(_title: string, { body }) {
    super();
    this.body = body;
    shownBodies.push(body);
  }

  close() {}
}

beforeEach(() => {
  shownBodies.length = 0;
  vi.stubGlobal('Notification', FakeNotification);
  vi.stubGlobal('window', { Notification: FakeNotification });
  vi.stubGlobal('navigator', { userAgent: 'Chromium' });
});

afterEach(() => void vi.unstubAllGlobals());

/** Schedules the reminder of one event, and then makes it due. */
async function triggerReminder(notifier, body: string) {
  const reminder = { id: 'reminder:1', title: 'Study group', body };
  await notifier.replaceReminders([{ ...reminder, triggerAtMs: Date.now() + MINUTE_MS }]);
  await notifier.replaceReminders([{ ...reminder, triggerAtMs: Date.now() }]);
}

test('a reminder that is scheduled again after it was shown is not repeated', async () => {
  const notifier = createBrowserNotifier();

  await triggerReminder(notifier, 'Starts at 17:00');
  await triggerReminder(notifier, 'Starts at 17:00');

  expect(shownBodies).toEqual(['Starts at 17:00']);
});

test('an event that is postponed after its reminder gets another', async () => {
  const notifier = createBrowserNotifier();

  await triggerReminder(notifier, 'Starts at 17:00');
  await triggerReminder(notifier, 'Starts at 19:00');

  expect(shownBodies).toEqual(['Starts at 17:00', 'Starts at 19:00']);
});
