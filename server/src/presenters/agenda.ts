import type { AgendaItem } from '@quadside/rules/agenda/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import { ICalCalendar, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';

const REFRESH_INTERVAL_SECONDS = HOUR_MS / SECOND_MS;

export interface AgendaItemRow extends Omit<AgendaItem, 'startsAt' | 'endsAt'> {
  startsAt: Date;
  endsAt: Date;
}

export function presentAgendaItem(row: AgendaItemRow): AgendaItem {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

/** A deadline of 23:59:59.999 must not be rounded into the next day. */
function truncateToMinute(time: Date): Date {
  return new Date(time.getTime() - (time.getTime() % MINUTE_MS));
}

/** RFC 5545 forbids control characters in text values. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function presentCalendarEvent(
  { language, now, settings }: Context,
  row: AgendaItemRow,
): ICalEventData {
  const t = getTranslator(language);
  const { postId, kind, title, forumName, state, isExtended } = row;
  const url = new URL(`/app/posts/${postId}`, settings.PUBLIC_URL).href;
  const descriptionLines = [
    state && t(`agenda.states.${state}`),
    isExtended && t('agenda.extended'),
    url,
  ];
  return {
    id: postId,
    stamp: now,
    start: truncateToMinute(row.startsAt),
    end: kind === 'event' ? row.endsAt : null,
    summary: replaceControlCharacters(t(`agenda.summaries.${kind}`, { title, forumName })),
    description: descriptionLines.filter(Boolean).join('\n'),
    location: replaceControlCharacters(row.location) || null,
    url,
    transparency:
      state === 'going' ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
  };
}

/** All times are in UTC, so the calendar app applies its own time zone and clock changes. */
export function presentCalendar(context: Context, rows: AgendaItemRow[]): string {
  const calendar = new ICalCalendar({
    name: getTranslator(context.language)('agenda.calendarName'),
    prodId: { company: 'Quadside', product: 'Agenda' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: rows.map((row) => presentCalendarEvent(context, row)),
  });
  return calendar.toString();
}
