/** PostgreSQL writes a JSON timestamp with a UTC offset instead of "Z". */
export function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

/** In UTC, because the server does not know the recipient's time zone. */
export function formatMailTime(time: Date): string {
  const timestamp = time.toISOString();
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 19)} UTC`;
}
