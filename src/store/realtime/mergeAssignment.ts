import {
  getAnswersRefusal,
  getEffectiveExtension,
  getHandInRefusal,
  getStudentDeadline,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post, PostKindParts } from '@quadside/rules/posts/types';

/** Combines an assignment that was sent to the whole class with the viewer's own part in it. */
export function personalizeAssignment(
  assignment: Assignment,
  {
    isGrader,
    myAnswer,
    extension,
    sealExpiresAt,
    state: ownState,
  }: Pick<Assignment, 'extension' | 'state' | 'isGrader' | 'myAnswer' | 'sealExpiresAt'>,
  isRemoved = false,
): Assignment {
  const participation: Participation = {
    ...assignment,
    extension,
    isRemoved,
    isAuthor: false,
    teaches: isGrader,
    hasAnswered: myAnswer !== null,
    sealExpiresAt,
  };
  const effectiveExtension = getEffectiveExtension(participation);
  const state = effectiveExtension && assignment.state === 'ended' ? ownState : assignment.state;
  const deadline = getStudentDeadline(participation).toISOString();
  // The device's clock decides nothing: this time is on the server's side of the deadline.
  const now = new Date(state === 'ended' ? deadline : 0);
  return {
    ...assignment,
    state,
    deadline,
    extension: effectiveExtension,
    isGrader,
    myAnswer,
    sealExpiresAt,
    handInRefusal: getHandInRefusal(participation, now),
    answersRefusal: getAnswersRefusal(participation, now),
  };
}

export function mergeAssignment({ assignment: cached }: Post, received: Post): PostKindParts {
  if (!cached) return {};
  if (received.assignment)
    return { assignment: personalizeAssignment(received.assignment, cached) };
  // A removed assignment remains only for those who still have answers to read.
  if (!cached.isGrader && !cached.myAnswer) return {};
  return { assignment: personalizeAssignment({ ...cached, title: '' }, cached, true) };
}
