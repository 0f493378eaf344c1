import { createBooleanSchema, createObjectSchema } from '../common/schemas';
import { NOTIFICATION_CATEGORIES } from './types';

export const updateTogglesSchema = createObjectSchema(
  Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, createBooleanSchema().optional()]),
  ),
);
