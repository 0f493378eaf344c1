import { number, type InferType } from 'yup';
import { MAX_LENGTH } from '../common/limits';
import {
  attachmentIdsSchema,
  clientIdSchema,
  createBooleanSchema,
  createIntegerSchema,
  createMessage,
  createObjectSchema,
  createTextSchema,
  createTimestampSchema,
  createUuidSchema,
} from '../common/schemas';
import { countCharacters } from '../common/text';

const MAX_SCORE_LIMIT = 10_000;
const MAX_REVISION = 1_000_000_000;

const titleSchema = createTextSchema(1, MAX_LENGTH.title);
const maxScoreSchema = createIntegerSchema(1, MAX_SCORE_LIMIT);

/** The `assignment` part of a new post. */
export const newAssignmentSchema = createObjectSchema({
  title: titleSchema,
  dueAt: createTimestampSchema(),
  maxScore: maxScoreSchema,
  allowLate: createBooleanSchema().optional(),
  holdScores: createBooleanSchema().optional(),
});
export type NewAssignment = InferType<typeof newAssignmentSchema>;

/** The `assignment` part of an edit. */
export const assignmentChangesSchema = createObjectSchema({
  title: titleSchema.optional(),
  dueAt: createTimestampSchema().optional(),
  maxScore: maxScoreSchema.optional(),
  allowLate: createBooleanSchema().optional(),
  /** Required if the edit lets students who have read their classmates' answers hand in. */
  confirmReopening: createBooleanSchema().optional(),
});
export type AssignmentChanges = InferType<typeof assignmentChangesSchema>;

export function hasAnswerContent(text: string | undefined, files: unknown): boolean {
  return (Array.isArray(files) && files.length > 0) || countCharacters(text ?? '') > 0;
}

export const handInSchema = createObjectSchema({
  text: createTextSchema(0, MAX_LENGTH.answerText)
    .optional()
    .test('hasContent', createMessage('answerEmpty'), (text, { parent }) =>
      hasAnswerContent(text, (parent as { attachmentIds?: unknown }).attachmentIds),
    ),
  attachmentIds: attachmentIdsSchema,
  sealId: createUuidSchema().optional(),
  clientId: clientIdSchema,
});
export type HandIn = InferType<typeof handInSchema>;

const scoreNotIntegerMessage = createMessage('scoreNotInteger');
const scoreSchema = number()
  .typeError(scoreNotIntegerMessage)
  .integer(scoreNotIntegerMessage)
  .defined()
  .nullable();

/** A grade of any assignment. A null score leaves the answer ungraded. */
export const gradeSchema = createObjectSchema({
  score: scoreSchema,
  feedback: createTextSchema(0, MAX_LENGTH.feedback).nullable().optional(),
  revision: createIntegerSchema(0, MAX_REVISION),
});
export type GradeInput = InferType<typeof gradeSchema>;

/** Narrows gradeSchema to scores from 0 to `maxScore`. */
export function createGradeSchema(maxScore: number): typeof gradeSchema {
  const message = createMessage('scoreOutOfRange', { max: maxScore });
  return gradeSchema.shape({ score: scoreSchema.min(0, message).max(maxScore, message) });
}
