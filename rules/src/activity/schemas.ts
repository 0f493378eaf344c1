import type { InferType } from 'yup';
import {
  createArraySchema,
  createObjectSchema,
  createTimestampSchema,
  createUuidSchema,
} from '../common/schemas';
import { MAX_UNSEEN_ACTIVITY_COUNT } from './types';

/** Selects the items in `ids`, and every item created up to `until`. */
export const seenActivitySchema = createObjectSchema({
  ids: createArraySchema(createUuidSchema(), MAX_UNSEEN_ACTIVITY_COUNT, 'invalidValue').optional(),
  until: createTimestampSchema().optional(),
});
export type SeenActivityInput = InferType<typeof seenActivitySchema>;
