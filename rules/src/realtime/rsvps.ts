interface GoingCount {
  forumId: string;
  postId: string;
  goingCount: number;
}

export interface RsvpEvents {
  /** To the member who responded, whose other devices must update their reminders. */
  'rsvp:changed': GoingCount & { going: boolean | null };
  /** To the whole forum, after one or more responses. */
  'rsvp:count': GoingCount;
}
