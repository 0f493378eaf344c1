import { createGradeSchema, type GradeInput } from '@quadside/rules/assignments/schemas';
import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import { loadAnswerAsGrader } from '../../access/answers';
import { loadAssignmentAsGrader, lockAssignmentShared } from '../../access/assignments';
import type { UserContext } from '../../context';
import { RequestError } from '../../errors';
import { parseInput } from '../../parseInput';
import { getAnswer } from '../../queries/assignments/answers';
import { publishAnswerRevision, publishAnswersChange, publishGrade } from './answerEvents';

/** Grades the answer's latest version, unless the answer has changed since `input.revision`. */
export async function gradeAnswer(
  context: UserContext,
  answerId: string,
  input: GradeInput,
): Promise<VisibleAnswer> {
  const { db, viewer, now } = context;
  const { postId, studentId } = await loadAnswerAsGrader(context, answerId);

  return db.runTransaction(async () => {
    // The maximum score is read under the lock, so it cannot drop below this score meanwhile.
    await lockAssignmentShared(context, postId);
    const access = await loadAssignmentAsGrader(context, postId);
    const { score, feedback, revision } = parseInput(createGradeSchema(access.maxScore), input);

    const [, [answer]] = await db.models.Answer.update(
      { revision: revision + 1 },
      { where: { id: answerId, revision }, returning: true },
    );
    if (!answer) {
      const details = { answer: await getAnswer(context, access, studentId) };
      throw new RequestError(409, 'staleRevision', { details });
    }

    const version = await db.models.AnswerVersion.findOne({
      attributes: ['id'],
      where: { answerId, versionNumber: answer.latestVersionNumber },
      rejectOnEmpty: true,
    });
    await db.models.Grade.create({
      versionId: version.id,
      revision: answer.revision,
      score,
      feedback: feedback || null,
      graderId: viewer.id,
      gradedAt: now,
    });
    if (!access.participation.holdScores) {
      await publishGrade(context, { postId, studentId }, { id: answerId, score, feedback });
    }
    publishAnswerRevision(context, { postId, answerId, revision: answer.revision });
    publishAnswersChange(context, postId);
    return getAnswer(context, access, studentId);
  });
}
