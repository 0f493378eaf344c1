/**
 * SQL that is true if `textSql`, a result of normalize_search_text, contains every word of
 * `querySql`. The subquery builds the patterns once instead of for each row.
 */
export function buildContainsWordsSql(textSql: string, querySql: string): string {
  return `${textSql} LIKE ALL ((SELECT build_search_patterns(${querySql}))::text[])`;
}
