import type { Post, PostKind, PostKindParts } from '@quadside/rules/posts/types';
import { mergeAssignment } from './mergeAssignment';
import { mergeEvent } from './mergeEvent';
import { mergeQuestion } from './mergeQuestion';
import { mergeSurvey } from './mergeSurvey';

/** Returns the kind's part of `received`, which may be removed, with the viewer's own state. */
type MergeKindParts = (cached: Post, received: Post) => PostKindParts;

/** Lists the kinds whose part differs between viewers. */
const kindMergers: Partial<Record<PostKind, MergeKindParts>> = {
  event: mergeEvent,
  survey: mergeSurvey,
  assignment: mergeAssignment,
  question: mergeQuestion,
};

/** Applies a post that was sent to the whole forum to the viewer's cached copy. */
export function mergePost(cached: Post, received: Post): Post {
  return { ...received, ...kindMergers[received.kind]?.(cached, received) };
}
