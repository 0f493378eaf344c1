import type { Attachment } from '../files/types';
import type { GradebookAssignment } from '../gradebook/types';
import type { SheetColumn } from './types';

/** Sends the scores of the assignment `postId` to the column `columnIndex`. */
export interface ColumnPair {
  postId: string;
  columnIndex: number;
}

export interface ScoreColumn extends SheetColumn {
  /** Null when the file does not state it. */
  maxScore: number | null;
}

export interface UnmatchedRow {
  rowNumber: number;
  name: string;
  /** The row's address, login or student ID; empty if it has none. */
  identifier: string;
  /**
   * `conflict`: the address and the student ID disagree on who this is.
   * `misaligned`: the row has more cells than the header.
   */
  reason: 'unknown' | 'conflict' | 'misaligned';
}

export interface MatchReport {
  matchedCount: number;
  /** People in the file whose cells stay as they are. */
  unmatchedRows: UnmatchedRow[];
  /** Students of the class who have no row in the file. `email` is null for a former member. */
  unmatchedStudents: { id: string; name: string; email: string | null }[];
}

export interface FillInPreview extends MatchReport {
  assignments: GradebookAssignment[];
  columns: ScoreColumn[];
  suggestedPairs: ColumnPair[];
  hasBareLogins: boolean;
}

export interface FillInCounts {
  changedCellCount: number;
  /** The changed cells that held a different number. */
  replacedCellCount: number;
  /** The cells that were left alone, despite a score, because they mark the student as excused. */
  excusedCellCount: number;
}

export interface FillInResult extends MatchReport, FillInCounts {
  /** An unclaimed attachment of the caller, which is deleted after 24 hours. */
  file: Attachment;
}
