import type { UserRole } from '../accounts/types';
import type { ForumType } from '../forums/types';
import { isSealActive } from '../seals/permissions';
import type { AnswersRefusal, HandInRefusal, Schedule } from './types';

/** The facts about one assignment and one active member that decide what the member may do. */
export interface Participation extends Schedule {
  extension: Schedule | null;
  allowLate: boolean;
  holdScores: boolean;
  isRemoved: boolean;
  isAuthor: boolean;
  teaches: boolean;
  hasAnswered: boolean;
  sealExpiresAt: string | null;
}

export function canCreateAssignment(userRole: UserRole, forumType: ForumType): boolean {
  return userRole === 'lecturer' && forumType === 'class';
}

/** Anyone can sign up as a lecturer, so that role alone never opens another's assignment. */
export function isGrader({ teaches, isAuthor }: Participation): boolean {
  return teaches || isAuthor;
}

function getEndTime({ dueAt, closedAt }: Schedule): Date {
  return new Date(closedAt ?? dueAt);
}

/** An extension never shortens a student's time, so it applies only if it ends after the class's. */
export function getEffectiveExtension(participation: Participation): Schedule | null {
  const { extension } = participation;
  return extension && getEndTime(extension) > getEndTime(participation) ? extension : null;
}

export function getStudentDeadline(participation: Participation): Date {
  return getEndTime(getEffectiveExtension(participation) ?? participation);
}

export function hasDeadlinePassed(participation: Participation, now: Date): boolean {
  const { closedAt } = getEffectiveExtension(participation) ?? participation;
  // A request that waited for the lock of "End now" has a `now` earlier than closedAt.
  return closedAt !== null || now >= getStudentDeadline(participation);
}

/** Returns null if the member may hand in at `now`. */
export function getHandInRefusal(participation: Participation, now: Date): HandInRefusal | null {
  if (isGrader(participation)) return 'gradersDoNotHandIn';
  if (participation.isRemoved) return 'assignmentRemoved';
  if (!hasDeadlinePassed(participation, now)) return null;
  return participation.allowLate && !participation.hasAnswered ? null : 'assignmentEnded';
}

/** Returns null if the member may read others' answers. Nobody who can still hand in may. */
export function getAnswersRefusal(participation: Participation, now: Date): AnswersRefusal | null {
  if (isGrader(participation)) return null;
  if (participation.isRemoved) return 'assignmentRemoved';
  const canHandIn =
    getHandInRefusal(participation, now) === null || isSealActive(participation.sealExpiresAt, now);
  return canHandIn ? 'availableAfterDeadline' : null;
}

/** Whether the member may see an answer's time, lateness and earlier versions. */
export function canSeeAnswerDetails(participation: Participation, isOwnAnswer: boolean): boolean {
  return isOwnAnswer || isGrader(participation);
}

/** Whether the member may see an answer's score, feedback and grader. */
export function canSeeGrade(participation: Participation, isOwnAnswer: boolean): boolean {
  return isGrader(participation) || (isOwnAnswer && !participation.holdScores);
}
