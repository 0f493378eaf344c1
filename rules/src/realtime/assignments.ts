import type { Answer } from '../assignments/types';

export interface AssignmentEvents {
  /** To the answer's student. */
  'answer:graded': {
    forumId: string;
    postId: string;
    title: string;
    maxScore: number;
    answer: Pick<Answer, 'id' | 'score'>;
  };
  /** To the student, after a hand-in on any device, or when their answer stops being late. */
  'ownAnswer:changed': { postId: string };
  /** To the graders, after a resubmission or a grade. */
  'answer:updated': { postId: string; answerId: string; revision: number };
  /** To the graders, after one or more answers or grades change. */
  'assignment:answers': { postId: string };
  /** To the graders, after a later due time has put these answers on time. */
  'lateMarks:cleared': { postId: string; answerIds: string[] };
}
