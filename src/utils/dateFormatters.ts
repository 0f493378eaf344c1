import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/rules/common/durations';
import type { Language } from '@quadside/rules/common/languages';
import type { Locale } from 'date-fns';
// Metro does not tree-shake, so each function is imported from its own module.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { uk } from 'date-fns/locale/uk';
import type { TFunction } from 'i18next';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, uk };

/** A Date or an ISO 8601 timestamp. */
type DateInput = Date | string;

/** Times are in the device's time zone. The year appears only when it is not the current one. */
export interface DateFormatters {
  /** "now", "5m", "2h", "6d", then "15 Jan". */
  formatAge(date: DateInput): string;
  /** "Fri 15 Jan". */
  formatDay(date: DateInput): string;
  /** "Friday 15 January". */
  formatLongDay(date: DateInput): string;
  /** "23:59". */
  formatTime(date: DateInput): string;
  /** "Fri 15 Jan, 23:59". */
  formatDayAndTime(date: DateInput): string;
  /** "Fri 15 Jan, 23:58:02". */
  formatExactTime(date: DateInput): string;
  /** "Wed 13 Jan, 17:00–19:00", with both days if they differ. */
  formatTimeRange(start: DateInput, end: DateInput): string;
  /** "in 90 minutes", "in 47 hours", "in 2 days" or "3 hours ago". */
  formatRelativeTime(date: DateInput): string;
}

/** Hours and days start at two, because "1 hour" would also stand for 119 minutes. */
function getDistanceUnit(distanceMs: number): 'second' | 'minute' | 'hour' | 'day' {
  if (distanceMs < MINUTE_MS) return 'second';
  if (distanceMs < 2 * HOUR_MS) return 'minute';
  return distanceMs < 2 * DAY_MS ? 'hour' : 'day';
}

export function createDateFormatters(t: TFunction, language: Language, now: Date): DateFormatters {
  const locale = DATE_LOCALES[language];

  function formatDay(date: DateInput): string {
    const pattern = t(isSameYear(date, now) ? 'dates.patterns.day' : 'dates.patterns.dayWithYear');
    return format(date, pattern, { locale });
  }

  function formatWithDay(date: DateInput, timePattern: string): string {
    return t('dates.dayAndTime', {
      day: formatDay(date),
      time: format(date, timePattern, { locale }),
    });
  }

  function formatDayAndTime(date: DateInput): string {
    return formatWithDay(date, 'p');
  }

  function formatAge(date: DateInput): string {
    const minutes = differenceInMinutes(now, date);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (minutes < 1) return t('dates.age.now');
    if (hours < 1) return t('dates.age.minutes', { minutes });
    if (days < 1) return t('dates.age.hours', { hours });
    if (days < 7) return t('dates.age.days', { days });
    const pattern = t(
      isSameYear(date, now) ? 'dates.patterns.date' : 'dates.patterns.dateWithYear',
    );
    return format(date, pattern, { locale });
  }

  function formatTimeRange(start: DateInput, end: DateInput): string {
    const startText = formatDayAndTime(start);
    return isSameDay(start, end)
      ? t('dates.sameDayRange', { start: startText, end: format(end, 'p', { locale }) })
      : t('dates.multiDayRange', { start: startText, end: formatDayAndTime(end) });
  }

  function formatRelativeTime(date: DateInput): string {
    const distanceMs = Math.abs(new Date(date).getTime() - now.getTime());
    const unit = getDistanceUnit(distanceMs);
    // Rounding down never overstates the time left before a deadline.
    return formatDistanceStrict(date, now, {
      addSuffix: true,
      locale,
      unit,
      roundingMethod: 'floor',
    });
  }

  return {
    formatAge,
    formatDay,
    formatLongDay: (date) => format(date, t('dates.patterns.longDay'), { locale }),
    formatTime: (date) => format(date, 'p', { locale }),
    formatDayAndTime,
    formatExactTime: (date) => formatWithDay(date, 'pp'),
    formatTimeRange,
    formatRelativeTime,
  };
}
