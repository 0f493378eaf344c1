import type { InferType, TestConfig } from 'yup';
import { assignmentChangesSchema, newAssignmentSchema } from '../assignments/schemas';
import { MAX_LENGTH } from '../common/limits';
import { pageQueryFields } from '../common/pagination';
import {
  attachmentIdsSchema,
  clientIdSchema,
  createBooleanSchema,
  createEnumSchema,
  createMessage,
  createObjectSchema,
} from '../common/schemas';
import { eventChangesSchema, newEventSchema } from '../events/schemas';
import { createMentionTextSchema } from '../mentions/schemas';
import { newSurveySchema, surveyChangesSchema } from '../surveys/schemas';
import { hasRequiredAttachments, hasRequiredContent } from './content';
import { FEED_FILTERS, POST_KINDS, type PostKind } from './types';

const bodySchema = createMentionTextSchema(0, MAX_LENGTH.postBody).optional();

/** Requires a field on posts of `kind`, and refuses it on every other kind. */
function requireForKind(kind: PostKind): TestConfig {
  return {
    name: 'requiredForKind',
    test: (part, { parent, createError }) =>
      (part !== undefined) === (parent.kind === kind) ||
      createError({ message: createMessage(part === undefined ? 'required' : 'wrongPostKind') }),
  };
}

export const newPostSchema = createObjectSchema({
  kind: createEnumSchema(POST_KINDS),
  body: bodySchema.test('hasContent', createMessage('postEmpty'), (body, { parent }) =>
    hasRequiredContent(parent.kind, body ?? '', parent.attachmentIds?.length > 0),
  ),
  attachmentIds: attachmentIdsSchema.test(
    'hasAttachments',
    createMessage('mediaEmpty'),
    (attachmentIds, { parent }) =>
      hasRequiredAttachments(parent.kind, Boolean(attachmentIds?.length)),
  ),
  clientId: clientIdSchema,
  anonymous: createBooleanSchema().optional(),
  event: newEventSchema.optional().test(requireForKind('event')),
  survey: newSurveySchema.optional().test(requireForKind('survey')),
  assignment: newAssignmentSchema.optional().test(requireForKind('assignment')),
});
export type NewPost = InferType<typeof newPostSchema>;

/** A field that is left out keeps its value. The kind of a post never changes. */
export const postChangesSchema = createObjectSchema({
  body: bodySchema,
  attachmentIds: attachmentIdsSchema,
  event: eventChangesSchema.optional(),
  survey: surveyChangesSchema.optional(),
  assignment: assignmentChangesSchema.optional(),
});
export type PostChanges = InferType<typeof postChangesSchema>;

export const feedQuerySchema = createObjectSchema({
  ...pageQueryFields,
  filter: createEnumSchema(FEED_FILTERS).optional(),
});
export type FeedQuery = InferType<typeof feedQuerySchema>;

export const commentsQuerySchema = createObjectSchema({
  ...pageQueryFields,
  include: createEnumSchema(['post']).optional(),
});
export type CommentsQuery = InferType<typeof commentsQuerySchema>;

export const commentChangesSchema = createObjectSchema({
  body: createMentionTextSchema(1, MAX_LENGTH.commentBody),
});

export const newCommentSchema = commentChangesSchema.shape({
  clientId: clientIdSchema,
  // Defaults to true for the asker of an anonymous question.
  anonymous: createBooleanSchema().optional(),
});
export type NewComment = InferType<typeof newCommentSchema>;
