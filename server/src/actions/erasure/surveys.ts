import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { publishTally } from '../surveys/publishTally';
import type { DeletedUser } from './erasureStep';

// A survey is always locked before its votes, and several surveys in the order of their ids.
const lockVotedSurveysStatement = defineStatement<{ postId: string }>(`
  SELECT post_id AS "postId" FROM surveys JOIN votes USING (post_id)
  WHERE votes.user_id = $1
  ORDER BY post_id
  FOR NO KEY UPDATE OF surveys`);

const deleteVotesStatement = defineStatement('DELETE FROM votes WHERE user_id = $1');

/** Deletes every vote of `user`, and subtracts each from its survey's tally. */
export function eraseVotes(context: Context, user: DeletedUser): Promise<void> {
  const { db } = context;
  return db.runTransaction(async () => {
    const surveys = await db.runStatement(lockVotedSurveysStatement, [user.id]);
    await db.runStatement(deleteVotesStatement, [user.id]);
    for (const { postId } of surveys) publishTally(context, postId);
  });
}
