import type { GradebookAssignment, GradebookRow } from '@quadside/rules/gradebook/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Table } from '../services/tableFormats';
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

export function presentGradebookTable(
  { language }: Context,
  { assignments, rows }: ClassScores,
): Table {
  const t = getTranslator(language);
  return {
    headings: [
      t('gradebook.columns.name'),
      t('gradebook.columns.email'),
      t('gradebook.columns.studentId'),
      ...assignments.map(({ title, maxScore }) =>
        t('gradebook.columns.assignment', { title, maxScore }),
      ),
      t('gradebook.columns.total'),
    ],
    rows: rows.map(({ student: { name }, isMember, email, studentId, cells, totalScore }) => {
      const scoresByPostId = new Map(cells.map(({ postId, score }) => [postId, score]));
      return [
        isMember ? name : t('gradebook.formerMember', { name }),
        email,
        studentId,
        ...assignments.map(({ postId }) => scoresByPostId.get(postId) ?? null),
        totalScore,
      ];
    }),
  };
}
