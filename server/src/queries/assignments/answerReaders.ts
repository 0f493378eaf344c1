import { getHandInRefusal, type Participation } from '@quadside/rules/assignments/permissions';
import { selectParticipation } from '../../access/assignments';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import type { UserSummaryRow } from '../../presenters/users';

const selectReadersStatement = defineStatement<UserSummaryRow & { participation: Participation }>(`
  SELECT users.id, users.name, users.avatar_id AS "avatarId",
         ${selectParticipation('memberships')} AS participation
  FROM answer_readers
  JOIN assignments ON assignments.post_id = answer_readers.post_id
  JOIN posts ON posts.id = assignments.post_id
  JOIN users ON users.id = answer_readers.user_id
  JOIN memberships ON memberships.forum_id = posts.forum_id AND memberships.user_id = users.id
  WHERE answer_readers.post_id = $1 AND memberships.status = 'active'
  ORDER BY memberships.search_name`);

/** Lists the members who have seen their classmates' answers and may nevertheless hand in. */
export async function listReadersWhoCanHandIn(
  { db, now }: Context,
  postId: string,
): Promise<UserSummaryRow[]> {
  const readers = await db.runStatement(selectReadersStatement, [postId]);
  return readers.filter(({ participation }) => getHandInRefusal(participation, now) === null);
}
