export interface Question {
  /** Whether a reply is endorsed or accepted. */
  isAnswered: boolean;
  sameQuestionCount: number;
  /** Whether the viewer marked "Same question". */
  hasSameQuestion: boolean;
}

/** A teacher endorses any number of replies, and the asker accepts one. */
export type ReplyApproval = 'endorsed' | 'accepted';

/** The state of a comment on a question. */
export interface Reply extends Record<ReplyApproval, boolean> {
  helpfulCount: number;
  /** Whether the viewer marked it as helpful. */
  isHelpful: boolean;
}

export interface SimilarQuestion {
  id: string;
  preview: string;
  isAnswered: boolean;
  commentCount: number;
}
