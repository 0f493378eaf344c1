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
  /** To the student, whose other devices must cancel their deadline reminder. */
  'answer:received': { postId: string };
  /** To the graders, after a resubmission or a grade. */
  'answer:updated': { postId: string; answerId: string; revision: number };
  /** To the graders, after one or more hand-ins or grades. */
  'assignment:answers': { postId: string };
}
