import type { InferType } from 'yup';
import { MAX_LENGTH } from '../common/limits';
import {
  createEnumSchema,
  createMessage,
  createObjectSchema,
  createTextSchema,
  createUuidSchema,
  idParamsSchema,
} from '../common/schemas';
import { REPORT_REASONS } from './types';

export const blockParamsSchema = createObjectSchema({ userId: createUuidSchema() });

export const reportedContentParamsSchema = idParamsSchema.shape({ contentId: createUuidSchema() });

export const newReportSchema = createObjectSchema({
  reason: createEnumSchema(REPORT_REASONS).defined(createMessage('reportReasonRequired')),
  note: createTextSchema(0, MAX_LENGTH.reportNote)
    .optional()
    .test(
      'explainsOther',
      createMessage('reportNoteRequired'),
      (note, { parent }) => parent.reason !== 'other' || Boolean(note?.trim()),
    ),
});
export type NewReport = InferType<typeof newReportSchema>;
