import type { Survey, Tally } from '../surveys/types';

export interface SurveyEvents {
  /** To the voters who are active members, after one or more votes. */
  'survey:tally': { forumId: string; postId: string; tally: Tally };
  /** To the voter, whose other devices still show the earlier choice. */
  'survey:voted': { forumId: string; postId: string; survey: Survey };
}
