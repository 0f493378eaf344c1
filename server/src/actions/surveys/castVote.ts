import type { Post } from '@quadside/rules/posts/types';
import { isSurveyClosed } from '@quadside/rules/surveys/permissions';
import { loadSurveyAccess, type SurveyAccess } from '../../access/surveys';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { InvalidInputError, RequestError } from '../../errors';
import { getPost } from '../../queries/posts/posts';
import { publishTally } from './publishTally';

// Every voter needs the survey's row lock, so it is never held across a network round trip.
const upsertVoteStatement = defineStatement<{ postId: string }>(`
  WITH locked_survey AS (
    SELECT post_id FROM surveys WHERE post_id = $2 AND revision = $3 FOR NO KEY UPDATE
  )
  INSERT INTO votes (post_id, user_id, option_ids)
  SELECT post_id, $1, $4 FROM locked_survey
  ON CONFLICT (post_id, user_id) DO UPDATE SET option_ids = excluded.option_ids
  RETURNING post_id AS "postId"`);

function assertValidChoice(survey: SurveyAccess, optionIds: string[]): void {
  if (!optionIds.every((id) => survey.optionIds.includes(id))) {
    throw new InvalidInputError({ optionIds: { code: 'unknownOption' } });
  }
  if (!survey.multiple && optionIds.length > 1) {
    throw new InvalidInputError({ optionIds: { code: 'singleChoiceOnly' } });
  }
}

/** Replaces the viewer's whole choice with `optionIds`. */
export async function castVote(
  context: UserContext,
  postId: string,
  optionIds: string[],
): Promise<Post> {
  const { db, events, now, viewer } = context;
  const access = await loadSurveyAccess(context, postId);
  if (isSurveyClosed(access.closesAt, now)) throw new RequestError(409, 'surveyClosed');
  const uniqueIds = [...new Set(optionIds)];
  assertValidChoice(access, uniqueIds);

  const values = [viewer.id, postId, access.revision, uniqueIds];
  const [storedVote] = await db.runStatement(upsertVoteStatement, values);
  // The survey was edited or removed after it was loaded, so the choice is validated again.
  if (!storedVote) return castVote(context, postId, optionIds);

  publishTally(context, postId);
  const post = await getPost(context, postId);
  const { forumId, survey } = post;
  if (survey) events.emitToUsers([viewer.id], 'survey:voted', { forumId, postId, survey });
  return post;
}
