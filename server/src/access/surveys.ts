import type { ForumVisibility, MembershipStatus } from '@quadside/rules/forums/types';
import type { UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { RequestError } from '../errors';
import { assertActiveMember } from './forums';

/** A survey in a forum where the viewer is an active member. */
export interface SurveyAccess {
  multiple: boolean;
  closesAt: Date | null;
  revision: number;
  optionIds: string[];
}

interface SurveyAccessRow extends SurveyAccess {
  visibility: ForumVisibility;
  status: MembershipStatus | null;
  deleted: boolean;
}

const selectAccessStatement = defineStatement<SurveyAccessRow>(`
  SELECT forums.visibility, memberships.status, posts.deleted,
         surveys.multiple, surveys.closes_at AS "closesAt", surveys.revision,
         ARRAY(SELECT id FROM survey_options WHERE post_id = posts.id) AS "optionIds"
  FROM posts
  JOIN forums ON forums.id = posts.forum_id
  LEFT JOIN memberships ON memberships.forum_id = forums.id AND memberships.user_id = $1
  LEFT JOIN surveys ON surveys.post_id = posts.id
  WHERE posts.id = $2 AND posts.kind = 'survey'`);

export async function loadSurveyAccess(
  { db, viewer }: UserContext,
  postId: string,
): Promise<SurveyAccess> {
  const [row] = await db.runStatement(selectAccessStatement, [viewer.id, postId]);
  assertActiveMember(row);
  if (row.deleted) throw new RequestError(409, 'postRemoved');
  return row;
}
