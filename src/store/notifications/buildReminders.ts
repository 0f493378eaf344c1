import type { AgendaItem, AgendaState } from '@quadside/rules/agenda/types';
import { DAY_MS, HOUR_MS } from '@quadside/rules/common/durations';
import type { Language } from '@quadside/rules/common/languages';
import type { i18n as I18n } from 'i18next';
import type { Reminder } from '../../services/notifier';
import { createDateFormatters } from '../../utils/dateFormatters';

/** An item in any other state has no reminder. */
const LEAD_MS_BY_STATE: Partial<Record<AgendaState, number>> = { going: HOUR_MS, toDo: DAY_MS };

function buildReminderBody(
  i18n: I18n,
  { kind, startsAt, location, forumName }: AgendaItem,
): string {
  const t = i18n.getFixedT(null, 'notifications');
  const formatters = createDateFormatters(i18n.t, i18n.language as Language, new Date(startsAt));
  const time = formatters.formatDayAndTime(startsAt);
  if (kind === 'assignment') return t('texts.deadlineReminder', { time, forumName });
  return location
    ? t('texts.reminderWithLocation', { time, location })
    : t('texts.reminder', { time });
}

/** `clockOffsetMs` is server time minus device time, so a wrong device clock shifts nothing. */
export function buildReminders(i18n: I18n, items: AgendaItem[], clockOffsetMs: number): Reminder[] {
  return items.flatMap((item) => {
    const leadMs = item.state && LEAD_MS_BY_STATE[item.state];
    if (!leadMs) return [];
    return {
      id: `reminder:${item.postId}`,
      category: 'reminders',
      title: item.title,
      body: buildReminderBody(i18n, item),
      path: `posts/${item.postId}`,
      triggerAtMs: Date.parse(item.startsAt) - leadMs - clockOffsetMs,
    };
  });
}
