import { loadAssignmentAsGrader } from '../../access/assignments';
import type { UserContext } from '../../context';
import { publishPostChange } from '../posts/postEvents';
import { publishReleasedGrades } from './answerEvents';

/** Holds or releases the scores. Also applies to a removed assignment, whose answers remain. */
export function setScoreHold(
  context: UserContext,
  postId: string,
  holdScores: boolean,
): Promise<void> {
  const { db } = context;
  return db.runTransaction(async () => {
    await loadAssignmentAsGrader(context, postId);
    // Waits for the grades being saved, which hold a shared lock, so that each is published once.
    const [updatedCount] = await db.models.Assignment.update(
      { holdScores },
      { where: { postId, holdScores: !holdScores } },
    );
    if (updatedCount === 0) return;
    await publishPostChange(context, postId);
    if (!holdScores) await publishReleasedGrades(context, postId);
  });
}
