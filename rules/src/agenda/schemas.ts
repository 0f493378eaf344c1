import { createObjectSchema, createTextSchema, createUuidSchema } from '../common/schemas';

const MAX_SIGNATURE_LENGTH = 100;

export const calendarFeedParamsSchema = createObjectSchema({
  id: createUuidSchema(),
  signature: createTextSchema(1, MAX_SIGNATURE_LENGTH),
});
