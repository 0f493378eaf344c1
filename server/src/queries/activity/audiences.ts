import type { Context } from '../../context';
import type { ActivitySubject } from '../../db/jobQueue';
import { defineStatement } from '../../db/statements';

type AudienceRow = { userId: string };

const selectMembersStatement = defineStatement<AudienceRow>(`
  SELECT user_id AS "userId" FROM memberships WHERE forum_id = $1 AND status = 'active'`);

export const selectModeratorsStatement = defineStatement<AudienceRow>(`
  SELECT owner_id AS "userId" FROM forums WHERE id = $1
  UNION SELECT user_id FROM memberships WHERE forum_id = $1 AND teaches`);

const selectAttendeesStatement = defineStatement<AudienceRow>(`
  SELECT user_id AS "userId" FROM rsvps WHERE post_id = $1 AND going`);

function selectAudience(
  { db }: Context,
  { kind, forumId, postId }: ActivitySubject,
): Promise<AudienceRow[]> {
  switch (kind) {
    case 'joinRequest':
    case 'lecturerJoined':
    case 'report':
      return db.runStatement(selectModeratorsStatement, [forumId]);
    case 'newAssignment':
    case 'dueTimeMoved':
      return db.runStatement(selectMembersStatement, [forumId]);
    case 'eventMoved':
      return db.runStatement(selectAttendeesStatement, [postId]);
    default:
      throw new Error(`Activity of kind "${kind}" requires recipientIds`);
  }
}

export async function listRecipientIds(
  context: Context,
  subject: ActivitySubject,
): Promise<string[]> {
  const userIds =
    subject.recipientIds ?? (await selectAudience(context, subject)).map(({ userId }) => userId);
  return userIds.filter((userId) => !subject.excludedIds?.includes(userId));
}
