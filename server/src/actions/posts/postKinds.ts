import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKindActions } from '../assignments/assignments';
import { eventKindActions } from '../events/eventKindActions';
import { surveyKindActions } from '../surveys/surveys';
import type { PostKindActions } from './postKindActions';

/** Lists the kinds that store data of their own. */
export const postKindActions: Partial<Record<PostKind, PostKindActions>> = {
  event: eventKindActions,
  survey: surveyKindActions,
  assignment: assignmentKindActions,
};
