import { MINUTE_MS } from '@quadside/rules/common/durations';
import ICAL from 'ical.js';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { AgendaItemRow } from './agenda';

// jCal (RFC 7265), the JSON form of iCalendar.
type Property = [name: string, parameters: object, valueType: string, value: string];
type Component = [name: string, properties: Property[], subcomponents: Component[]];

const REFRESH_INTERVAL = 'PT1H';

// RFC 5545 allows 75 bytes in a line, and ical.js does not count a continuation's leading space.
ICAL.foldLength = 74;

/** A deadline of 23:59:59.999 must not be rounded into the next day. */
function truncateToMinute(time: Date): Date {
  return new Date(time.getTime() - (time.getTime() % MINUTE_MS));
}

/** RFC 5545 forbids control characters in text values. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function formatJcalTime(time: Date): string {
  return time.toISOString().replace(/\.\d+Z$/, 'Z');
}

function presentCalendarEvent({ language, now, settings }: Context, row: AgendaItemRow): Component {
  const t = getTranslator(language);
  const { postId, kind, title, forumName, location, state, isExtended } = row;
  const url = new URL(`/app/posts/${postId}`, settings.PUBLIC_URL).href;
  const summary = t(`agenda.summaries.${kind}`, { title, forumName });
  const descriptionLines = [
    state && t(`agenda.states.${state}`),
    isExtended && t('agenda.extended'),
    url,
  ];
  const properties: Property[] = [
    ['uid', {}, 'text', postId],
    ['dtstamp', {}, 'date-time', formatJcalTime(now)],
    ['dtstart', {}, 'date-time', formatJcalTime(truncateToMinute(row.startsAt))],
    ['summary', {}, 'text', replaceControlCharacters(summary)],
    ['description', {}, 'text', descriptionLines.filter(Boolean).join('\n')],
    ['url', {}, 'uri', url],
    ['transp', {}, 'text', state === 'going' ? 'OPAQUE' : 'TRANSPARENT'],
  ];
  if (kind === 'event') properties.push(['dtend', {}, 'date-time', formatJcalTime(row.endsAt)]);
  if (location) properties.push(['location', {}, 'text', replaceControlCharacters(location)]);
  return ['vevent', properties, []];
}

/** All times are in UTC, so the calendar app applies its own time zone and clock changes. */
export function presentCalendar(context: Context, rows: AgendaItemRow[]): string {
  const name = getTranslator(context.language)('agenda.calendarName');
  // The value type "unknown" keeps ical.js from adding a VALUE parameter.
  const properties: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Quadside//Agenda//EN'],
    ['name', {}, 'unknown', name],
    ['x-wr-calname', {}, 'unknown', name],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  const events = rows.map((row) => presentCalendarEvent(context, row));
  return ICAL.stringify(['vcalendar', properties, events] satisfies Component);
}
