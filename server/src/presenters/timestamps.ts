/** PostgreSQL writes a JSON timestamp with a UTC offset instead of "Z". */
export function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}
