import type { GradeChange } from '@quadside/rules/assignments/grading';
import {
  canSeeAnswerDetails,
  canSeeGrade,
  isGrader,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import type { AnswerVersion, Grade, VisibleAnswer } from '@quadside/rules/assignments/types';
import type { Attachment } from '@quadside/rules/files/types';
import type { UserContext } from '../context';
import { presentUserSummary, type UserSummaryRow } from './users';

export interface AnswerVersionRow {
  studentId: string;
  versionNumber: number;
  text: string;
  attachments: Attachment[];
  submittedAt: Date;
  late: boolean;
  writtenAfterSeeingOthers: boolean;
  score: number | null;
  feedback: string | null;
  grader: UserSummaryRow | null;
  gradedAt: Date | null;
}

export interface AnswerRow extends AnswerVersionRow {
  id: string;
  postId: string;
  student: UserSummaryRow;
  revision: number;
}

export interface GradeChangeRow extends Omit<GradeChange, 'gradedBy' | 'gradedAt'> {
  grader: UserSummaryRow;
  gradedAt: Date;
}

const NO_GRADE: Grade = { score: null, feedback: null, gradedBy: null, gradedAt: null };

function presentGrade(context: UserContext, row: AnswerVersionRow): Grade {
  return {
    score: row.score,
    feedback: row.feedback,
    gradedBy: row.grader && presentUserSummary(context, row.grader),
    gradedAt: row.gradedAt?.toISOString() ?? null,
  };
}

/** For the answer's own student and the graders. */
export function presentAnswerVersion(
  context: UserContext,
  participation: Participation,
  row: AnswerVersionRow,
): AnswerVersion {
  const isOwnAnswer = row.studentId === context.viewer.id;
  return {
    versionNumber: row.versionNumber,
    text: row.text,
    attachments: row.attachments,
    submittedAt: row.submittedAt.toISOString(),
    late: row.late,
    ...(canSeeGrade(participation, isOwnAnswer) ? presentGrade(context, row) : NO_GRADE),
    ...(isGrader(participation) && { writtenAfterSeeingOthers: row.writtenAfterSeeingOthers }),
  };
}

export function presentAnswer(
  context: UserContext,
  participation: Participation,
  row: AnswerRow,
): VisibleAnswer {
  const sharedAnswer = {
    id: row.id,
    postId: row.postId,
    student: presentUserSummary(context, row.student),
    text: row.text,
    attachments: row.attachments,
  };
  if (!canSeeAnswerDetails(participation, row.studentId === context.viewer.id)) return sharedAnswer;
  return {
    ...sharedAnswer,
    ...presentAnswerVersion(context, participation, row),
    ...(isGrader(participation) && { revision: row.revision }),
  };
}

/** For graders only. */
export function presentGradeChange(
  context: UserContext,
  { grader, gradedAt, ...change }: GradeChangeRow,
): GradeChange {
  return {
    ...change,
    gradedBy: presentUserSummary(context, grader),
    gradedAt: gradedAt.toISOString(),
  };
}
