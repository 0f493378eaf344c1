import type { UserSummary } from '../accounts/types';
import type { Schedule } from '../assignments/types';

export type ExtensionRequestStatus = 'pending' | 'granted' | 'declined';

/** What a grader did to one student's extension or request. */
export type ExtensionDecision = 'granted' | 'declined' | 'ended';

export interface ExtensionRequest {
  /** The due time that the student asked for. */
  dueAt: string;
  /** Only for its student and the teachers of the class. */
  reason?: string;
  status: ExtensionRequestStatus;
  requestedAt: string;
}

/** One student's extension of one assignment, and their latest request for one. */
export interface StudentExtension {
  student: UserSummary;
  /** Null unless it ends later than the assignment. */
  extension: Schedule | null;
  /** Whether `extension` has yet to end, by the server's clock. */
  isActive: boolean;
  request: ExtensionRequest | null;
}

export interface ExtensionSummary {
  /** The students whose extension has yet to end, by name. */
  extendedStudents: UserSummary[];
  pendingRequestCount: number;
}
