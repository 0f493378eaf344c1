import type { InferType } from 'yup';
import { hasAnswerContent } from '../assignments/schemas';
import { DAY_MS } from '../common/durations';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, MAX_LENGTH } from '../common/limits';
import {
  clientIdSchema,
  createArraySchema,
  createIntegerSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
} from '../common/schemas';

export const MAX_SEAL_DELAY_MS = 365 * DAY_MS;

const sealedFileSchema = createObjectSchema({
  fileName: createTextSchema(1, MAX_LENGTH.fileName),
  sizeBytes: createIntegerSchema(0, MAX_ATTACHMENT_BYTES),
  sha256: createStringSchema().matches(/^[0-9a-fA-F]{64}$/, createMessage('invalidSha256')),
});
export type SealedFile = InferType<typeof sealedFileSchema>;

export const newSealSchema = createObjectSchema({
  text: createTextSchema(0, MAX_LENGTH.answerText)
    .optional()
    .test('hasContent', createMessage('answerEmpty'), (text, { parent }) =>
      hasAnswerContent(text, (parent as { files?: unknown }).files),
    ),
  files: createArraySchema(sealedFileSchema, MAX_ATTACHMENT_COUNT, 'tooManyAttachments'),
  /** Time since the student submitted. It orders a delayed seal, and never backdates one. */
  delayMs: createIntegerSchema(0, MAX_SEAL_DELAY_MS).optional(),
  clientId: clientIdSchema,
});
export type NewSeal = InferType<typeof newSealSchema>;
