import type { NotificationCategory, UserNotification } from '../notifications/types';

/** The toggle that governs each kind of activity. */
export const ACTIVITY_CATEGORIES = {
  joinRequest: 'requests',
  joinApproved: 'requests',
  lecturerJoined: 'requests',
  report: 'requests',
  extensionRequest: 'requests',
  extensionGranted: 'deadlines',
  extensionDeclined: 'deadlines',
  extensionEnded: 'deadlines',
  newAssignment: 'deadlines',
  dueTimeMoved: 'deadlines',
  eventMoved: 'deadlines',
  grade: 'grades',
  reply: 'comments',
  mention: 'comments',
} as const satisfies Record<string, NotificationCategory>;
export type ActivityKind = keyof typeof ACTIVITY_CATEGORIES;

/** The length of the list of unseen items. A badge shows this many as "99+". */
export const MAX_UNSEEN_ACTIVITY_COUNT = 100;

/** A notification that the bell lists. */
export interface Activity extends UserNotification {
  /** A repetition, such as a due time that moves again, replaces the item with this id. */
  id: string;
  kind: ActivityKind;
  /** The comment of a reply or a mention, in the post at `path`. */
  commentId: string | null;
  forumName: string;
  /** The due time that `body` states, for a client that formats it in the device's time zone. */
  dueAt: string | null;
  /** Likewise, the times of a moved event. */
  eventTimes: { startsAt: string; endsAt: string } | null;
  seen: boolean;
}

export interface UnseenActivity {
  items: Pick<Activity, 'id' | 'path'>[];
}
