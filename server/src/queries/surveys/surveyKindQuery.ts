import { presentSurvey, type SurveyRow } from '../../presenters/surveys';
import type { PostKindQuery } from '../posts/postKindQuery';
import { TALLY_SQL } from './tallies';

/** The row is null for a removed post. */
export const surveyKindQuery: PostKindQuery<SurveyRow | null> = {
  sql: `
    SELECT json_build_object(
      'question', surveys.question,
      'multiple', surveys.multiple,
      'closesAt', surveys.closes_at,
      'myOptionIds', (SELECT option_ids FROM votes WHERE post_id = posts.id AND user_id = $1),
      'tally', ${TALLY_SQL})
    FROM surveys WHERE surveys.post_id = posts.id`,
  present: (context, row) => (row ? { survey: presentSurvey(context, row) } : {}),
};
