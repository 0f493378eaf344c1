import type { InferType } from 'yup';
import { searchQueryFields } from '../common/pagination';
import { createObjectSchema } from '../common/schemas';

export const gradebookQuerySchema = createObjectSchema(searchQueryFields);
export type GradebookQuery = InferType<typeof gradebookQuerySchema>;
