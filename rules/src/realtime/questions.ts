import type { Question } from '../questions/types';

/** Sent to the whole forum. They never say who made a mark. */
export interface QuestionEvents {
  'question:changed': { forumId: string; postId: string } & Omit<Question, 'hasSameQuestion'>;
  'reply:helpful': { postId: string; commentId: string; helpfulCount: number };
}
