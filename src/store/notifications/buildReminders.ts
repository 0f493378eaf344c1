import { HOUR_MS } from '@quadside/rules/common/durations';
import type { Language } from '@quadside/rules/common/languages';
import type { UpcomingEvent } from '@quadside/rules/events/types';
import type { i18n as I18n } from 'i18next';
import type { Reminder } from '../../services/notifier';
import { createDateFormatters } from '../../utils/dateFormatters';

const REMINDER_LEAD_MS = HOUR_MS;

/** `clockOffsetMs` is server time minus device time, so a wrong device clock shifts nothing. */
export function buildReminders(
  i18n: I18n,
  events: UpcomingEvent[],
  clockOffsetMs: number,
): Reminder[] {
  const t = i18n.getFixedT(null, 'notifications');
  return events.map(({ postId, title, startsAt, location }) => {
    const startTime = new Date(startsAt);
    const formatters = createDateFormatters(i18n.t, i18n.language as Language, startTime);
    const time = formatters.formatDayAndTime(startTime);
    return {
      id: `reminder:${postId}`,
      category: 'reminders',
      title,
      body: location
        ? t('texts.reminderWithLocation', { time, location })
        : t('texts.reminder', { time }),
      path: `posts/${postId}`,
      triggerAtMs: startTime.getTime() - REMINDER_LEAD_MS - clockOffsetMs,
    };
  });
}
