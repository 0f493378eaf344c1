// Also used in JSON Schema, which has no case-insensitive flag.
export const UUID_PATTERN = /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

/** Accepts an ISO 8601 date-time with a UTC offset, in the years 1000 to 2999. */
export function isTimestamp(value: unknown): value is string {
  if (typeof value !== 'string' || !TIMESTAMP_PATTERN.test(value)) return false;
  if (Number.isNaN(Date.parse(value))) return false;
  // Date.parse rolls 30 February over into March, so the date must survive a round trip.
  const calendarDate = value.slice(0, 10);
  return new Date(calendarDate).toISOString().startsWith(calendarDate);
}
