import type { InferType } from 'yup';
import { MAX_LENGTH, MIN_LENGTH } from '../common/limits';
import { searchQueryFields } from '../common/pagination';
import {
  clientIdSchema,
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createMessage,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  createUuidSchema,
  skipAbsent,
} from '../common/schemas';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, normalizeJoinCode } from './joinCodes';
import { CURRENT_STATUSES, FORUM_TYPES, FORUM_VISIBILITIES } from './types';

const MAX_POST_SEQUENCE = 2 ** 31 - 1;
const JOIN_CODE_CHARACTERS_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]*$`);

const nameSchema = createTextSchema(MIN_LENGTH.forumName, MAX_LENGTH.forumName);

const optionalForumFields = {
  description: createTextSchema(0, MAX_LENGTH.forumDescription).optional(),
  courseCode: createTextSchema(0, MAX_LENGTH.courseCode).nullable().optional(),
  visibility: createEnumSchema(FORUM_VISIBILITIES).optional(),
};

export const createForumSchema = createObjectSchema({
  clientId: clientIdSchema,
  type: createEnumSchema(FORUM_TYPES),
  name: nameSchema,
  ...optionalForumFields,
});
export type CreateForumInput = InferType<typeof createForumSchema>;

export const updateForumSchema = createObjectSchema({
  name: nameSchema.optional(),
  ...optionalForumFields,
});
export type UpdateForumInput = InferType<typeof updateForumSchema>;

const joinCodeSchema = createStringSchema()
  .test(
    'joinCodeLength',
    createMessage('joinCodeLength', { length: JOIN_CODE_LENGTH }),
    skipAbsent((code) => normalizeJoinCode(code).length === JOIN_CODE_LENGTH),
  )
  .test(
    'joinCodeCharacters',
    createMessage('joinCodeCharacters'),
    skipAbsent((code) => JOIN_CODE_CHARACTERS_PATTERN.test(normalizeJoinCode(code))),
  )
  .transform(normalizeJoinCode);

export const joinForumSchema = createObjectSchema({
  forumId: createUuidSchema().optional(),
  joinCode: joinCodeSchema
    .optional()
    .test(
      'exactlyOneTarget',
      createMessage('joinTargetRequired'),
      (joinCode, { parent }) => (joinCode === undefined) !== (parent.forumId === undefined),
    ),
});
export type JoinForumInput = InferType<typeof joinForumSchema>;

export const forumSearchQuerySchema = createObjectSchema(searchQueryFields);
export type ForumSearchQuery = InferType<typeof forumSearchQuerySchema>;

export const memberListQuerySchema = createObjectSchema({
  ...searchQueryFields,
  status: createEnumSchema(CURRENT_STATUSES).optional(),
});
export type MemberListQuery = InferType<typeof memberListQuerySchema>;

export const memberParamsSchema = createObjectSchema({
  id: createUuidSchema(),
  userId: createUuidSchema(),
});

export const updateMemberSchema = createObjectSchema({
  status: createEnumSchema(['active'] as const).optional(),
  teaches: createBooleanSchema().optional(),
});
export type UpdateMemberInput = InferType<typeof updateMemberSchema>;

export const deleteMemberQuerySchema = createObjectSchema({
  // Keeps a rejection or withdrawal from ending a membership that was approved in the meantime.
  status: createEnumSchema(['pending'] as const).optional(),
  successorId: createUuidSchema().optional(),
  // Refuses a departure that would delete the forum because the others left in the meantime.
  keepForum: createEnumSchema(['true'] as const).optional(),
});
export type DeleteMemberQuery = InferType<typeof deleteMemberQuerySchema>;

export const markReadSchema = createObjectSchema({
  sequence: createIntegerSchema(0, MAX_POST_SEQUENCE),
});
