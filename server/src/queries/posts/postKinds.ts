import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKindQuery } from '../assignments/assignmentKindQuery';
import { eventKindQuery } from '../events/eventKindQuery';
import { questionKindQuery } from '../questions/questionKindQuery';
import { surveyKindQuery } from '../surveys/surveyKindQuery';
import type { PostKindQuery } from './postKindQuery';

/** Lists the kinds that store data of their own. */
export const postKindQueries: Partial<Record<PostKind, PostKindQuery>> = {
  event: eventKindQuery,
  survey: surveyKindQuery,
  assignment: assignmentKindQuery,
  question: questionKindQuery,
};
