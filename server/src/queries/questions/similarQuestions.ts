import type { Page } from '@quadside/rules/common/pagination';
import type { SimilarQuestion } from '@quadside/rules/questions/types';
import { loadActiveMembership } from '../../access/forums';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentMentionsAsText } from '../../presenters/mentions';
import { extractSearchTerms } from '../../services/searchTerms';

const MAX_TERM_COUNT = 10;
const MAX_RESULT_COUNT = 3;
const MIN_SHARED_WEIGHT_RATIO = 0.25;

// Long and rare terms weigh most, which discounts "how" and "the" without a list for each language.
const selectSimilarQuestionsStatement = defineStatement<SimilarQuestion>(`
  WITH weighted_terms AS MATERIALIZED (
    SELECT length(term) ^ 3 / ln(3 + matches.document_count) AS weight, matches.post_ids
    FROM unnest($2::text[]) AS term
    CROSS JOIN LATERAL (
      SELECT count(*) AS document_count,
             array_agg(post_id) FILTER (WHERE post_id IS NOT NULL) AS post_ids
      FROM search_documents WHERE terms @@ (SELECT build_search_query($1, ARRAY[term]))
    ) AS matches
  ), candidates AS (
    SELECT post_id, sum(weight) AS score
    FROM weighted_terms, unnest(post_ids) AS post_id
    GROUP BY post_id
    HAVING sum(weight) >= ${MIN_SHARED_WEIGHT_RATIO} * (SELECT sum(weight) FROM weighted_terms)
  )
  SELECT posts.id, expand_mentions(posts.preview) AS preview, posts.is_answered AS "isAnswered",
         posts.comment_count AS "commentCount"
  FROM candidates JOIN posts ON posts.id = candidates.post_id
  WHERE posts.forum_id = $1 AND posts.kind = 'question' AND NOT posts.deleted
  ORDER BY candidates.score DESC, posts.is_answered DESC, posts.sequence DESC
  LIMIT ${MAX_RESULT_COUNT}`);

/** Lists the forum's questions by the weight of the terms they share with `text`, highest first. */
export async function listSimilarQuestions(
  context: UserContext,
  forumId: string,
  text: string,
): Promise<Page<SimilarQuestion>> {
  await loadActiveMembership(context, forumId);
  const terms = [...new Set(extractSearchTerms(text))]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_TERM_COUNT);
  const rows = await context.db.runStatement(selectSimilarQuestionsStatement, [forumId, terms]);
  const items = rows.map((row) => ({
    ...row,
    preview: presentMentionsAsText(context, row.preview),
  }));
  return { items, nextCursor: null };
}
