import type {
  GradebookAssignment,
  GradebookCell,
  GradebookRow,
} from '@quadside/rules/gradebook/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Table } from '../sheets/encodeTable';
import { presentUserSummary, type UserSummaryRow } from './users';

export type StudentScoresRow = UserSummaryRow & Omit<GradebookRow, 'student'>;

export interface ClassScores {
  assignments: GradebookAssignment[];
  rows: GradebookRow[];
}

/** A removed assignment's stored title is empty. */
export function presentAssignmentTitle({ language }: Context, title: string): string {
  return title || getTranslator(language)('gradebook.removedAssignment');
}

export function presentGradebookRow(context: Context, row: StudentScoresRow): GradebookRow {
  const { isMember, cells, totalScore } = row;
  return {
    student: presentUserSummary(context, row),
    isMember,
    email: isMember ? row.email : null,
    studentId: isMember ? row.studentId : null,
    cells,
    totalScore,
  };
}

/** Returns a score or null for each of `assignments`. */
export function listScores(
  assignments: GradebookAssignment[],
  cells: GradebookCell[],
): (number | null)[] {
  const scoresByPostId = new Map(cells.map(({ postId, score }) => [postId, score]));
  return assignments.map(({ postId }) => scoresByPostId.get(postId) ?? null);
}

export function presentGradebookTable(
  { language }: Context,
  { assignments, rows }: ClassScores,
): Table {
  const t = getTranslator(language);
  return {
    title: t('gradebook.title'),
    headings: [
      t('gradebook.columns.name'),
      t('gradebook.columns.email'),
      t('gradebook.columns.studentId'),
      ...assignments.map(({ title, maxScore }) =>
        t('gradebook.columns.assignment', { title, maxScore }),
      ),
      t('gradebook.columns.total'),
    ],
    rows: rows.map(({ student: { name }, isMember, email, studentId, cells, totalScore }) => [
      isMember ? name : t('gradebook.formerMember', { name }),
      email,
      studentId,
      ...listScores(assignments, cells),
      totalScore,
    ]),
  };
}
