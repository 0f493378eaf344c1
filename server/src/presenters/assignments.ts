import {
  canSeeGrade,
  getAnswersRefusal,
  getEffectiveExtension,
  getHandInRefusal,
  getStudentDeadline,
  hasDeadlinePassed,
  isGrader,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Assignment, OwnAnswerSummary, Schedule } from '@quadside/rules/assignments/types';
import { isSealActive } from '@quadside/rules/seals/permissions';
import type { Context } from '../context';
import { normalizeTimestamp } from './timestamps';

export interface AssignmentRow {
  title: string;
  maxScore: number;
  participation: Participation;
  myAnswer: OwnAnswerSummary | null;
}

function presentSchedule({ dueAt, closedAt }: Schedule): Schedule {
  return { dueAt: normalizeTimestamp(dueAt), closedAt: closedAt && normalizeTimestamp(closedAt) };
}

export function presentExtension(participation: Participation): Schedule | null {
  const extension = getEffectiveExtension(participation);
  return extension && presentSchedule(extension);
}

/** A removed assignment remains only for those who still have answers to read. */
export function presentAssignment(
  { now }: Context,
  { title, maxScore, participation, myAnswer }: AssignmentRow,
): Assignment | undefined {
  const { isRemoved, sealExpiresAt } = participation;
  if (isRemoved && !isGrader(participation) && !myAnswer) return undefined;
  return {
    title,
    ...presentSchedule(participation),
    maxScore,
    allowLate: participation.allowLate,
    holdScores: participation.holdScores,
    state: hasDeadlinePassed(participation, now) ? 'ended' : 'open',
    deadline: getStudentDeadline(participation).toISOString(),
    extension: presentExtension(participation),
    isGrader: isGrader(participation),
    handInRefusal: getHandInRefusal(participation, now),
    answersRefusal: getAnswersRefusal(participation, now),
    sealExpiresAt:
      sealExpiresAt && isSealActive(sealExpiresAt, now) ? normalizeTimestamp(sealExpiresAt) : null,
    myAnswer: myAnswer && {
      ...myAnswer,
      submittedAt: normalizeTimestamp(myAnswer.submittedAt),
      score: canSeeGrade(participation, true) ? myAnswer.score : null,
    },
  };
}
