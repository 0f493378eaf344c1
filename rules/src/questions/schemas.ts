import { MAX_LENGTH } from '../common/limits';
import { createBooleanSchema, createObjectSchema, createTextSchema } from '../common/schemas';

export const similarQuerySchema = createObjectSchema({
  q: createTextSchema(1, MAX_LENGTH.similarQuery),
});

export const markSchema = createObjectSchema({ marked: createBooleanSchema() });

export const anonymitySchema = createObjectSchema({ allowsAnonymous: createBooleanSchema() });
