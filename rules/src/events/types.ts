import type { UserSummary } from '../accounts/types';

/** The `event` part of a post. Its description is the post's body. */
export interface ForumEvent {
  title: string;
  startsAt: string;
  endsAt: string;
  /** Empty if the organiser gave none. */
  location: string;
  goingCount: number;
  /** The viewer's RSVP, or null if they have not responded. */
  going: boolean | null;
}

export interface Attendee extends UserSummary {
  respondedAt: string;
}
