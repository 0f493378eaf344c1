import type { InferType } from 'yup';
import { MAX_LENGTH } from '../common/limits';
import { pageQueryFields, searchQueryFields } from '../common/pagination';
import {
  attachmentIdsSchema,
  clientIdSchema,
  createIntegerSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  createUuidSchema,
} from '../common/schemas';

const MAX_CHANGE_NUMBER = 999_999_999;

export const contactQuerySchema = createObjectSchema(searchQueryFields);
export type ContactQuery = InferType<typeof contactQuerySchema>;

export const newConversationSchema = createObjectSchema({ userId: createUuidSchema() });

export const newMessageSchema = createObjectSchema({
  text: createTextSchema(0, MAX_LENGTH.messageText)
    .optional()
    .test(
      'hasContent',
      createMessage('messageEmpty'),
      (text, { parent }) => Boolean(text?.trim()) || parent.attachmentIds?.length > 0,
    ),
  attachmentIds: attachmentIdsSchema,
  clientId: clientIdSchema,
});
export type NewMessage = InferType<typeof newMessageSchema>;

/** Without `sequence`, the whole conversation is marked as read. */
export const readPositionSchema = createObjectSchema({
  sequence: createIntegerSchema(0, MAX_CHANGE_NUMBER).optional(),
});

const changeNumberParameterSchema = createStringSchema().matches(/^\d{1,9}$/, {
  message: createMessage('integerOutOfRange', { min: 0, max: MAX_CHANGE_NUMBER }),
});

/** `before` starts the first page below that sequence number. */
export const messageHistoryQuerySchema = createObjectSchema({
  ...pageQueryFields,
  before: changeNumberParameterSchema.optional(),
});
export type MessageHistoryQuery = InferType<typeof messageHistoryQuerySchema>;

export const messageChangesQuerySchema = createObjectSchema({
  ...pageQueryFields,
  after: changeNumberParameterSchema,
});
export type MessageChangesQuery = InferType<typeof messageChangesQuerySchema>;

export const sendMessageEventSchema = newMessageSchema.shape({
  conversationId: createUuidSchema(),
});
export type SendMessageEvent = InferType<typeof sendMessageEventSchema>;

export const readConversationEventSchema = readPositionSchema.shape({
  conversationId: createUuidSchema(),
});
export type ReadConversationEvent = InferType<typeof readConversationEventSchema>;
