import type { InferType } from 'yup';
import { MAX_LENGTH } from './limits';
import { createMessage, createObjectSchema, createStringSchema, createTextSchema } from './schemas';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
// Fits a forum's name and course code even when normalisation expands each character to 12 bytes.
const MAX_CURSOR_LENGTH = 3_000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Query parameters of every list. A `limit` above MAX_PAGE_SIZE is clamped. */
export const pageQueryFields = {
  cursor: createTextSchema(0, MAX_CURSOR_LENGTH).optional(),
  limit: createStringSchema()
    .matches(/^[1-9]\d{0,8}$/, {
      message: createMessage('integerOutOfRange', { min: 1, max: MAX_PAGE_SIZE }),
    })
    .optional(),
};

export const searchQueryFields = {
  ...pageQueryFields,
  q: createTextSchema(0, MAX_LENGTH.searchQuery).optional(),
};

export const pageQuerySchema = createObjectSchema(pageQueryFields);
export type PageQuery = InferType<typeof pageQuerySchema>;
