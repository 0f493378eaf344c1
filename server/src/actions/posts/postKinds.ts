import type { PostKind } from '@quadside/rules/posts/types';
import type { PostKindActions } from './postKindActions';

/** Lists the kinds that store data of their own. */
export const postKindActions: Partial<Record<PostKind, PostKindActions>> = {};
