import type { AgendaItem } from '@quadside/rules/agenda/types';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';

export type AgendaPeriod = 'earlier' | 'today' | 'tomorrow' | 'thisWeek' | 'nextWeek' | 'later';

/** Days and weeks are those of the device's time zone. */
export function getAgendaPeriod({ startsAt }: AgendaItem, now: Date): AgendaPeriod {
  const dayCount = differenceInCalendarDays(startsAt, now);
  if (dayCount < 0) return 'earlier';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  const weekCount = differenceInCalendarISOWeeks(startsAt, now);
  if (weekCount === 0) return 'thisWeek';
  return weekCount === 1 ? 'nextWeek' : 'later';
}

function isOutstanding({ state }: AgendaItem): boolean {
  return state === null || state === 'toDo' || state === 'going';
}

/** Returns the soonest future item that the user has not handed in, voted in or declined. */
export function findNextItem(items: AgendaItem[], now: Date): AgendaItem | undefined {
  return items.find((item) => new Date(item.startsAt) > now && isOutstanding(item));
}
