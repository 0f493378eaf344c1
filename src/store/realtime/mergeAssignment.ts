import {
  getAnswersRefusal,
  getHandInRefusal,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post, PostKindParts } from '@quadside/rules/posts/types';

/** Combines an assignment that was sent to the whole class with the viewer's own part in it. */
export function personalizeAssignment(
  assignment: Assignment,
  { isGrader, myAnswer }: Pick<Assignment, 'isGrader' | 'myAnswer'>,
  isRemoved = false,
): Assignment {
  const participation: Participation = {
    ...assignment,
    isRemoved,
    isAuthor: false,
    teaches: isGrader,
    hasAnswered: myAnswer !== null,
  };
  // The device's clock decides nothing: this time is on the server's side of the deadline.
  const now = new Date(assignment.state === 'ended' ? assignment.deadline : 0);
  return {
    ...assignment,
    isGrader,
    myAnswer,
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
