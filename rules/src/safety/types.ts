import type { UserSummary } from '../accounts/types';
import type { Comment, Post } from '../posts/types';

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'cheating', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface BlockedUser extends UserSummary {
  blockedAt: string;
}

/** A post or a comment with its open reports. Reporters are never named. */
export interface ReportedContent {
  /** The id of the comment, or else of the post. */
  id: string;
  post: Post;
  /** Null if the post itself is reported. */
  comment: Comment | null;
  reporterCount: number;
  reasons: ReportReason[];
  /** The latest ten notes, newest first. */
  notes: string[];
}
