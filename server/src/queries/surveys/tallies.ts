import type { Tally } from '@quadside/rules/surveys/types';
import { joinViewerMembership } from '../../access/forums';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentTally, type TallyRow } from '../../presenters/surveys';

/** SQL for a TallyRow. Needs `surveys` in scope. */
export const TALLY_SQL = `json_build_object(
  'voterCount', surveys.voter_count,
  'tallyVersion', surveys.tally_version,
  'options', (
    SELECT json_agg(json_build_object('id', id, 'label', label, 'votes', vote_count) ORDER BY position)
    FROM survey_options WHERE survey_options.post_id = surveys.post_id))`;

interface TallyRecipients {
  forumId: string;
  /** The voters who are still active members. */
  recipientIds: string[];
}

const selectTallyStatement = defineStatement<TallyRecipients & { tally: TallyRow }>(`
  SELECT posts.forum_id AS "forumId", ${TALLY_SQL} AS tally,
         to_json(ARRAY(
           SELECT votes.user_id FROM votes
           ${joinViewerMembership('posts.forum_id', 'votes.user_id')}
           WHERE votes.post_id = posts.id
         )) AS "recipientIds"
  FROM surveys JOIN posts ON posts.id = surveys.post_id
  WHERE surveys.post_id = $1`);

/** Returns undefined if the survey has been removed. */
export async function getTallyWithRecipients(
  { db }: Context,
  postId: string,
): Promise<(TallyRecipients & { tally: Tally }) | undefined> {
  const [row] = await db.runStatement(selectTallyStatement, [postId]);
  return row && { ...row, tally: presentTally(row.tally) };
}
