import type { UserRole, UserSummary } from '../accounts/types';

export const FORUM_TYPES = ['class', 'discussion'] as const;
export type ForumType = (typeof FORUM_TYPES)[number];

export const FORUM_VISIBILITIES = ['private', 'public'] as const;
export type ForumVisibility = (typeof FORUM_VISIBILITIES)[number];

/** The statuses of a membership that has not ended. */
export const CURRENT_STATUSES = ['active', 'pending'] as const;
export type CurrentStatus = (typeof CURRENT_STATUSES)[number];
export type MembershipStatus = CurrentStatus | 'removed';

export type MembershipRole = 'owner' | 'member';

/** The part of an active membership that permissions depend on. */
export interface MembershipRights {
  role: MembershipRole;
  /** True only in a class, for its creator and the co-lecturers that a teacher appointed. */
  teaches: boolean;
}

/** What anyone may know of a public forum. */
export interface ForumSummary {
  id: string;
  type: ForumType;
  name: string;
  description: string;
  courseCode: string | null;
  visibility: ForumVisibility;
  memberCount: number;
}

export interface ForumSearchResult extends ForumSummary {
  membershipStatus: CurrentStatus | null;
}

/** A forum as one of its active members sees it. */
export interface Forum extends ForumSummary {
  joinCode: string;
  ownerId: string;
  createdAt: string;
  /** Set while a class is archived, which makes it read-only. */
  archivedAt: string | null;
  /** Whether new questions and replies may be anonymous, which they may only in a class. */
  allowsAnonymous: boolean;
  membership: MembershipRights & { lastReadSequence: number; muted: boolean };
  /** The sequence number of the latest post that `unreadCount` accounts for. */
  lastPostSequence: number;
  unreadCount: number;
  /** One line of the latest live post, or null if there is none. */
  latestPostPreview: string | null;
  /** Pending join requests; 0 unless the viewer moderates. */
  requestCount: number;
  /** Posts and comments that have open reports; 0 unless the viewer moderates. */
  reportCount: number;
  /** Lecturers who joined without approval and await a decision; 0 unless the viewer teaches. */
  newLecturerCount: number;
}

/** The viewer's own membership or join request. */
export interface OwnMembership {
  forumId: string;
  forumName: string;
  status: CurrentStatus;
}

export interface Member extends MembershipRights {
  forumId: string;
  userId: string;
  user: UserSummary;
  userRole: UserRole;
  /** Present only for the teachers of a class. */
  email?: string;
  status: CurrentStatus;
  /** While the status is pending, the time of the request. */
  joinedAt: string;
}

/** What would happen if the viewer left a forum now. */
export interface LeavePreview {
  /** The default next owner; null unless the viewer owns the forum and others remain. */
  successor: UserSummary | null;
  isLastMember: boolean;
  isLastTeacher: boolean;
  /** The answers that would be deleted with the forum; 0 unless isLastMember. */
  deletedAnswerCount: number;
}

export type ForumDeparture = Pick<ForumSummary, 'id' | 'type' | 'name'> & LeavePreview;

/** What would happen if the viewer deleted their account now. */
export interface DeletionPreview {
  /** The forums that the viewer owns, or teaches alone. */
  forums: ForumDeparture[];
}
