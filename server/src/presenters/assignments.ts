import {
  canSeeGrade,
  getAnswersRefusal,
  getHandInRefusal,
  getStudentDeadline,
  hasDeadlinePassed,
  isGrader,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Assignment, OwnAnswerSummary } from '@quadside/rules/assignments/types';
import type { Context } from '../context';
import { normalizeTimestamp } from './timestamps';

export interface AssignmentRow {
  title: string;
  maxScore: number;
  participation: Participation;
  myAnswer: OwnAnswerSummary | null;
}

/** A removed assignment remains only for those who still have answers to read. */
export function presentAssignment(
  { now }: Context,
  { title, maxScore, participation, myAnswer }: AssignmentRow,
): Assignment | undefined {
  const { isRemoved, dueAt, closedAt } = participation;
  if (isRemoved && !isGrader(participation) && !myAnswer) return undefined;
  return {
    title,
    dueAt: normalizeTimestamp(dueAt),
    closedAt: closedAt && normalizeTimestamp(closedAt),
    maxScore,
    allowLate: participation.allowLate,
    holdScores: participation.holdScores,
    state: hasDeadlinePassed(participation, now) ? 'ended' : 'open',
    deadline: getStudentDeadline(participation).toISOString(),
    isGrader: isGrader(participation),
    handInRefusal: getHandInRefusal(participation, now),
    answersRefusal: getAnswersRefusal(participation, now),
    myAnswer: myAnswer && {
      ...myAnswer,
      submittedAt: normalizeTimestamp(myAnswer.submittedAt),
      score: canSeeGrade(participation, true) ? myAnswer.score : null,
    },
  };
}
