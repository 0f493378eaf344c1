import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKindQuery } from '../assignments/assignmentKindQuery';
import { eventKindQuery } from '../events/eventKindQuery';
import type { PostKindQuery } from './postKindQuery';

/** Lists the kinds that store data of their own. */
export const postKindQueries: Partial<Record<PostKind, PostKindQuery>> = {
  event: eventKindQuery,
  assignment: assignmentKindQuery,
};
