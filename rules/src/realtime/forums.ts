import type { Forum, ForumSummary, MembershipStatus } from '../forums/types';

export interface ForumEvents {
  /** To the whole forum: the fields that are the same for every member. */
  'forum:updated': ForumSummary & Pick<Forum, 'joinCode' | 'ownerId' | 'allowsAnonymous'>;
  /** To the whole class, when it is archived or restored. */
  'forum:archive': { forumId: string; isArchived: boolean };
  /** To the moderators, when the join requests or the new lecturers change. */
  'forum:requests': {
    forumId: string;
    forumName: string;
  };
  /** To the reader, whose other devices still count those posts as unread. */
  'forum:read': { forumId: string; lastReadSequence: number; unreadCount: number };
  /** To the member who muted or unmuted the forum, for their other devices. */
  'forum:mute': { forumId: string; muted: boolean };
  /** To the member. The two statuses are equal if only the member's rights changed. */
  'membership:changed': {
    forumId: string;
    forumName: string;
    status: MembershipStatus;
    previousStatus: MembershipStatus;
  };
}
