import type { Language } from '@quadside/rules/common/languages';

export interface TimeReader {
  language: Language;
  timeZone: string;
}

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', uk: 'uk-UA' };

// Constructing a formatter costs about a hundred times as much as using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** PostgreSQL writes a JSON timestamp with a UTC offset instead of "Z". */
export function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

function getFormatter({ language, timeZone }: TimeReader, second?: '2-digit'): Intl.DateTimeFormat {
  const key = `${language} ${timeZone} ${second}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(DATE_LOCALES[language], {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      second,
      timeZone,
      timeZoneName: 'short',
    });
  formatters.set(key, formatter);
  return formatter;
}

/** "Mon, 29 Mar 2027, 18:00 CEST". */
export function formatLocalTime(reader: TimeReader, time: Date): string {
  return getFormatter(reader).format(time);
}

/** "Mon, 29 Mar 2027, 17:58:02 CEST". */
export function formatExactLocalTime(reader: TimeReader, time: Date): string {
  return getFormatter(reader, '2-digit').format(time);
}

export function formatLocalTimeRange(reader: TimeReader, start: Date, end: Date): string {
  return getFormatter(reader).formatRange(start, end);
}
