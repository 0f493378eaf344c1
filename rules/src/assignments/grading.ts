import type { InferType } from 'yup';
import type { UserSummary } from '../accounts/types';
import { searchQueryFields } from '../common/pagination';
import { createEnumSchema, createObjectSchema } from '../common/schemas';
import type { Grade } from './types';

/** A student gets at most one reminder of an assignment in this period. */
export const REMINDER_INTERVAL_HOURS = 24;

export const ANSWER_FILTERS = ['all', 'toGrade', 'graded', 'late'] as const;
export type AnswerFilter = (typeof ANSWER_FILTERS)[number];

/** `q`, and any filter but `all`, are for graders only. */
export const answersQuerySchema = createObjectSchema({
  ...searchQueryFields,
  filter: createEnumSchema(ANSWER_FILTERS).optional(),
});
export type AnswersQuery = InferType<typeof answersQuerySchema>;

export const missingStudentsQuerySchema = createObjectSchema(searchQueryFields);
export type MissingStudentsQuery = InferType<typeof missingStudentsQuerySchema>;

/** An active member who is expected to answer and has not. */
export interface MissingStudent extends UserSummary {
  /** When the student's extension ends, or ended. */
  extendedUntil: string | null;
  remindedAt: string | null;
}

export interface ReminderResult {
  sentCount: number;
  /** Skipped because they were reminded within REMINDER_INTERVAL_HOURS. */
  recentlyRemindedCount: number;
}

/** One saved grade in the history of an answer. */
export interface GradeChange extends Grade {
  revision: number;
  versionNumber: number;
  gradedBy: UserSummary;
  gradedAt: string;
}
