import type { UserSummary } from '../accounts/types';

interface EventDetails {
  title: string;
  startsAt: string;
  endsAt: string;
  /** Empty if the organiser gave none. */
  location: string;
}

/** The `event` part of a post. Its description is the post's body. */
export interface ForumEvent extends EventDetails {
  goingCount: number;
  /** The viewer's RSVP, or null if they have not responded. */
  going: boolean | null;
}

/** An event that has not started and that the viewer is going to. */
export interface UpcomingEvent extends EventDetails {
  postId: string;
  forumId: string;
  forumName: string;
}

export interface Attendee extends UserSummary {
  respondedAt: string;
}
