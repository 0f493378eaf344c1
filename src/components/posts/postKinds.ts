import type { PostKind } from '@quadside/rules/posts/types';
import { assignmentKind } from '../assignments/assignmentKind';
import { eventKind } from '../events/eventKind';
import type { PostKindDefinition } from './postKindDefinition';

/** Lists the kinds that have more than text and attachments. */
export const postKinds: Partial<Record<PostKind, PostKindDefinition>> = {
  event: eventKind,
  assignment: assignmentKind,
};
