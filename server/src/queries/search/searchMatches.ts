// The SQL that chooses a page of search results. Its parameters are the query's terms ($2), the
// cursor ($3, $4) and the row limit ($5).
//
// The GIN index is unordered, so it must read every match: cheap for rare terms, costly for common
// ones. Reading by time is the reverse. Samples of the newest documents decide between the two.

/** A term is rare if less than this fraction of `recent_documents` has it. */
const RARE_TERM_FREQUENCY = 0.2;
/** In pages. Tried if one of `recent_documents` matches. */
const FIRST_SAMPLE_SIZE = 5;
/** In pages. Each is tried in turn, if the GIN index holds more matches than that. */
const FALLBACK_SAMPLE_SIZES = [25, 125];

const AFTER_CURSOR = '(created_at, id) < ($3, $4)';
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';
const CUTOFF = '(SELECT min_created_at FROM cutoff)';

const MATCH_COLUMNS =
  'documents.id, post_id, comment_id, forum_id, created_at, title, details, file_names';

const SELECT_FORUM_DOCUMENTS = `
  SELECT * FROM search_documents WHERE forum_id = searched_forums.id AND ${AFTER_CURSOR}`;

/** One forum's equal share of a sample of `documentCountSql` documents: its newest. */
function selectSampleShare(documentCountSql: string): string {
  return `
    ${SELECT_FORUM_DOCUMENTS} ${NEWEST_FIRST}
    LIMIT (SELECT ceil(${documentCountSql} / count(*)::real) FROM searched_forums)`;
}

const SELECT_RECENT_DOCUMENTS = `
  SELECT forum_id, terms, query
  FROM searched_forums CROSS JOIN LATERAL (${selectSampleShare('$5::integer')}) AS documents
  LIMIT $5`;

const SELECT_RARE_TERMS = `
  SELECT term FROM unnest($2) AS term
  WHERE (
    SELECT avg((terms @@ build_search_query(forum_id, ARRAY[term]))::integer) FROM recent_documents
  ) < ${RARE_TERM_FREQUENCY}`;

// A prefix scan reads all of a term's index entries, so common terms are checked in the rows instead.
// OFFSET 0 keeps the planner from scanning the forum's B-tree.
const SELECT_MATCHES_BY_TERM = `
  SELECT ${MATCH_COLUMNS}
  FROM searched_forums CROSS JOIN LATERAL (
    SELECT * FROM search_documents
    WHERE ${AFTER_CURSOR} AND terms @@ build_search_query(
      searched_forums.id, (SELECT coalesce(array_agg(term), $2) FROM rare_terms))
    OFFSET 0
  ) AS documents
  WHERE forum_id = searched_forums.id AND terms @@ query`;

/** If a sample holds a full page of matches, no result is older than the last. Otherwise null. */
function selectSampleCutoff(pageCount: number, conditionSql: string): string {
  return `(
    SELECT created_at
    FROM searched_forums CROSS JOIN LATERAL (
      SELECT created_at FROM (${selectSampleShare(`$5 * ${pageCount}`)}) AS documents
      WHERE terms @@ query LIMIT $5
    ) AS matches
    WHERE ${conditionSql}
    ORDER BY created_at DESC OFFSET $5 - 1 LIMIT 1
  )`;
}

const CUTOFF_CANDIDATES = [
  selectSampleCutoff(
    FIRST_SAMPLE_SIZE,
    'EXISTS (SELECT FROM recent_documents WHERE terms @@ query)',
  ),
  ...FALLBACK_SAMPLE_SIZES.map((pageCount) =>
    selectSampleCutoff(pageCount, `EXISTS (SELECT FROM matches_by_term OFFSET $5 * ${pageCount})`),
  ),
];

// OFFSET 0 keeps the planner from scanning the GIN index.
const SELECT_MATCHES_SINCE_CUTOFF = `
  SELECT matches.*
  FROM searched_forums CROSS JOIN LATERAL (
    SELECT ${MATCH_COLUMNS}
    FROM (
      ${SELECT_FORUM_DOCUMENTS} AND created_at >= ${CUTOFF} ${NEWEST_FIRST} OFFSET 0
    ) AS documents
    WHERE terms @@ query
    ${NEWEST_FIRST} LIMIT $5
  ) AS matches`;

/**
 * SQL for a page of the matching `search_documents` in the forums that `forumIdsSql` selects.
 * PostgreSQL evaluates a CTE only as far as it is read, so the unused alternative costs little.
 */
export function selectSearchMatches(forumIdsSql: string): string {
  return `
    WITH searched_forums AS (
      SELECT id, build_search_query(id, $2) AS query FROM (${forumIdsSql}) AS forum_ids (id)
    ),
    recent_documents AS (${SELECT_RECENT_DOCUMENTS}),
    rare_terms AS (${SELECT_RARE_TERMS}),
    matches_by_term AS (${SELECT_MATCHES_BY_TERM}),
    cutoff AS (SELECT coalesce(${CUTOFF_CANDIDATES.join(', ')}) AS min_created_at)
    SELECT * FROM matches_by_term WHERE ${CUTOFF} IS NULL
    UNION ALL
    ${SELECT_MATCHES_SINCE_CUTOFF} WHERE ${CUTOFF} IS NOT NULL
    ${NEWEST_FIRST} LIMIT $5`;
}
