import type { InferType } from 'yup';
import { searchQueryFields } from '../common/pagination';
import { createObjectSchema, createUuidSchema } from '../common/schemas';

export const contentSearchQuerySchema = createObjectSchema({
  ...searchQueryFields,
  forumId: createUuidSchema().optional(),
});
export type ContentSearchQuery = InferType<typeof contentSearchQuerySchema>;
