import type { InferType } from 'yup';
import { MAX_LENGTH } from '../common/limits';
import {
  clientIdSchema,
  createBooleanSchema,
  createObjectSchema,
  createTextSchema,
  createTimestampSchema,
} from '../common/schemas';

export const extensionGrantSchema = createObjectSchema({
  dueAt: createTimestampSchema(),
  /** Required if the extension lets a student who has read their classmates' answers hand in. */
  confirmReopening: createBooleanSchema().optional(),
});
export type ExtensionGrant = InferType<typeof extensionGrantSchema>;

export const newExtensionRequestSchema = createObjectSchema({
  dueAt: createTimestampSchema(),
  reason: createTextSchema(1, MAX_LENGTH.extensionReason),
  clientId: clientIdSchema,
});
export type NewExtensionRequest = InferType<typeof newExtensionRequestSchema>;
