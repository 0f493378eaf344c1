import type { ReopeningDetails } from '@quadside/rules/assignments/types';
import type { Context } from '../../context';
import { RequestError } from '../../errors';
import { presentUserSummary } from '../../presenters/users';
import { listReadersWhoCanHandIn } from '../../queries/assignments/answerReaders';

/**
 * Runs `applyChange`, then throws if it lets a student who has read classmates' answers hand in,
 * unless `confirmReopening` is set. The caller's transaction holds the assignment's lock.
 */
export async function guardReopening(
  context: Context,
  { postId, confirmReopening }: { postId: string; confirmReopening?: boolean },
  applyChange: () => Promise<unknown>,
): Promise<void> {
  const readersBefore = await listReadersWhoCanHandIn(context, postId);
  await applyChange();
  const readersAfter = await listReadersWhoCanHandIn(context, postId);

  const confirmedIds = new Set(readersBefore.map(({ id }) => id));
  const students = readersAfter
    .filter(({ id }) => !confirmedIds.has(id))
    .map((reader) => presentUserSummary(context, reader));
  if (students.length > 0 && !confirmReopening) {
    const details: ReopeningDetails = { students };
    throw new RequestError(409, 'reopeningNotConfirmed', { details });
  }
}
