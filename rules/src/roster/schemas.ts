import type { InferType } from 'yup';
import { searchQueryFields } from '../common/pagination';
import { createEnumSchema, createObjectSchema, createUuidSchema } from '../common/schemas';
import { ROSTER_FILTERS } from './types';

export const rosterQuerySchema = createObjectSchema({
  ...searchQueryFields,
  filter: createEnumSchema(ROSTER_FILTERS).optional(),
});
export type RosterQuery = InferType<typeof rosterQuerySchema>;

export const rosterEntryParamsSchema = createObjectSchema({
  id: createUuidSchema(),
  entryId: createUuidSchema(),
});
