/**
 * SQL that exposes a person's roster entry, if any, as `roster_entries`. Both arguments are SQL
 * expressions, such as `$1` and `users.email`.
 */
export function joinRosterEntry(forumIdSql: string, emailSql: string): string {
  return `
    LEFT JOIN roster_entries
      ON roster_entries.forum_id = ${forumIdSql} AND roster_entries.email = ${emailSql}`;
}
