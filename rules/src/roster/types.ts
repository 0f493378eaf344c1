import type { RosterRow } from '../sheets/types';

export const ROSTER_FILTERS = ['all', 'joined', 'notJoined'] as const;
export type RosterFilter = (typeof ROSTER_FILTERS)[number];

/**
 * `queued` and `invited` differ only in whether the mail has gone. A declined invitation keeps its
 * status, because a change would show that the address has an account.
 */
export type RosterStatus = 'queued' | 'invited' | 'requested' | 'joined' | 'removed' | 'closed';

/** A listed person, as the teachers of the class see them. */
export interface RosterEntry extends RosterRow {
  id: string;
  status: RosterStatus;
}

export interface RosterSummary {
  entryCount: number;
  joinedCount: number;
  /** Invitations that have not been accepted, including the queued ones. */
  invitedCount: number;
  /** Invitations whose mail has not gone yet. */
  queuedCount: number;
  /** The number of invitation mails that one teacher may send in a day. */
  dailyMailLimit: number;
}

export interface RosterImportResult {
  /** People who were not on the roster before. */
  addedCount: number;
  /** The added people who are neither members nor removed. */
  invitedCount: number;
  /** Listed people whose name or student ID changed. */
  updatedCount: number;
  /** People in the import who were removed from the class, and are therefore not invited. */
  removedCount: number;
}

/** An open invitation, as its addressee sees it. */
export interface Invitation {
  forumId: string;
  forumName: string;
  courseCode: string | null;
  /** Null if nobody teaches the class any more. */
  teacherName: string | null;
}

export interface BulkApprovalResult {
  approvedCount: number;
  /** The requests of lecturers and of removed people, which need a decision each. */
  remainingCount: number;
}
