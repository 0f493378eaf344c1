import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKindQuery } from '../assignments/assignmentKindQuery';
import type { PostKindQuery } from './postKindQuery';

/** Lists the kinds that store data of their own. */
export const postKindQueries: Partial<Record<PostKind, PostKindQuery>> = {
  assignment: assignmentKindQuery,
};
