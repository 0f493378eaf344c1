import type { UserSummary } from '../accounts/types';
import type { Attachment } from '../files/types';

type AssignmentState = 'open' | 'ended';

/** Why a member cannot hand in. Each value is also an error code. */
export type HandInRefusal =
  'gradersDoNotHandIn' | 'assignmentRemoved' | 'assignmentEnded' | 'classArchived';

/** Why a member cannot read other students' answers. Each value is also an error code. */
export type AnswersRefusal = 'assignmentRemoved' | 'availableAfterDeadline';

/** When an assignment, or one student's extension of it, ends. */
export interface Schedule {
  dueAt: string;
  /** Set if a grader ended it before `dueAt`. */
  closedAt: string | null;
}

export interface OwnAnswerSummary {
  submittedAt: string;
  late: boolean;
  attachmentCount: number;
  score: number | null;
}

/** The `assignment` part of a post, as of the server's clock at the time of the request. */
export interface Assignment extends Schedule {
  /** Empty once the post is removed. */
  title: string;
  maxScore: number;
  allowLate: boolean;
  /** While true, students receive nothing of their grades. */
  holdScores: boolean;
  state: AssignmentState;
  /** When the assignment ends, or ended, for the viewer. */
  deadline: string;
  /** The viewer's extension, which `state` and `deadline` already take into account. */
  extension: Schedule | null;
  /** Whether the viewer may change and end the assignment, and read and grade every answer. */
  isGrader: boolean;
  /** Null if the viewer may hand in. */
  handInRefusal: HandInRefusal | null;
  /** Null if the viewer may read other students' answers. */
  answersRefusal: AnswersRefusal | null;
  myAnswer: OwnAnswerSummary | null;
  /** Set while the viewer has sealed an answer and can still deliver its files. */
  sealExpiresAt: string | null;
}

/** All that a student receives of a classmate's answer. */
export interface SharedAnswer {
  id: string;
  postId: string;
  student: UserSummary;
  text: string;
  attachments: Attachment[];
}

export interface Grade {
  /** Null until graded; 0 is a score. */
  score: number | null;
  feedback: string | null;
  gradedBy: UserSummary | null;
  gradedAt: string | null;
}

/** One hand-in and the grade that it received. */
export interface AnswerVersion extends Grade {
  versionNumber: number;
  text: string;
  attachments: Attachment[];
  submittedAt: string;
  late: boolean;
  /** Graders only. */
  writtenAfterSeeingOthers?: boolean;
}

/** An answer's latest version, as its student and the graders receive it. */
export interface Answer extends SharedAnswer, AnswerVersion {
  /** Graders only. Changes with every version and every grade. */
  revision?: number;
}

export type VisibleAnswer = Answer | SharedAnswer;

export function isFullAnswer(answer: VisibleAnswer): answer is Answer {
  return 'submittedAt' in answer;
}

/** The number of scores in an inclusive range. */
export interface HistogramBin {
  from: number;
  to: number;
  count: number;
}

export interface AnswerStatistics {
  /** Everyone who has answered, plus the active members who are yet to. */
  studentCount: number;
  answerCount: number;
  gradedCount: number;
  lateCount: number;
  /** Null until an answer is graded. */
  medianScore: number | null;
  histogram: HistogramBin[];
}

/** The `details` of the error `reopeningNotConfirmed`. */
export interface ReopeningDetails {
  students: UserSummary[];
}

/** The `details` of the error `staleRevision`. */
export interface StaleRevisionDetails {
  answer: Answer;
}
