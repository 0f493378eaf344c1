/** SQL for a timestamp as the API sends it, which is cheaper than parsing and formatting a Date. */
export function buildIsoTimestampSql(timestampSql: string): string {
  return `to_char(${timestampSql} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
