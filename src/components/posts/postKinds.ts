import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKind } from '../assignments/assignmentKind';
import { eventKind } from '../events/eventKind';
import { questionKind } from '../questions/questionKind';
import { surveyKind } from '../surveys/surveyKind';
import type { PostKindDefinition } from './postKindDefinition';

/** Lists the kinds that have more than text and attachments. */
export const postKinds: Partial<Record<PostKind, PostKindDefinition>> = {
  event: eventKind,
  survey: surveyKind,
  assignment: assignmentKind,
  question: questionKind,
};
