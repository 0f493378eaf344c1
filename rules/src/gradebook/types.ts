import type { UserSummary } from '../accounts/types';
import type { Assignment } from '../assignments/types';
import type { Page } from '../common/pagination';

export interface GradebookAssignment {
  postId: string;
  title: string;
  maxScore: number;
  holdScores: boolean;
  /** A removed assignment keeps its column while it has answers, but counts towards no total. */
  isRemoved: boolean;
}

export interface GradebookCell {
  postId: string;
  answerId: string;
  /** The score of the answer's latest version. Null until graded; 0 is a score. */
  score: number | null;
  late: boolean;
}

export interface GradebookRow {
  student: UserSummary;
  /** False for a former member, who keeps a row because they have answers. */
  isMember: boolean;
  /** Null for a former member. */
  email: string | null;
  /** The campus's student ID from the roster. Null for a former member. */
  studentId: string | null;
  /** One for each assignment that the student has answered, in no particular order. */
  cells: GradebookCell[];
  /** Null if nothing is graded. */
  totalScore: number | null;
}

export interface GradebookPage extends Page<GradebookRow> {
  /** In the order they were posted. */
  assignments: GradebookAssignment[];
}

export interface OwnGrade {
  postId: string;
  isRemoved: boolean;
  assignment: Assignment;
}

export interface OwnGrades {
  /** Newest assignment first. */
  grades: OwnGrade[];
}
