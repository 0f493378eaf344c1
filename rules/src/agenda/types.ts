export const AGENDA_KINDS = ['assignment', 'event', 'survey'] as const;
export type AgendaKind = (typeof AGENDA_KINDS)[number];

/** An assignment is overdue if its deadline has passed and it still takes the viewer's answer. */
export type AgendaState = 'toDo' | 'overdue' | 'handedIn' | 'going' | 'notGoing' | 'voted';

/** A deadline, an event or a closing survey, as it applies to the viewer. */
export interface AgendaItem {
  postId: string;
  forumId: string;
  forumName: string;
  kind: AgendaKind;
  title: string;
  /** The viewer's own deadline, the event's start, or the survey's close. */
  startsAt: string;
  /** Equal to `startsAt` unless the item is an event. */
  endsAt: string;
  /** Empty unless the item is an event with a location. */
  location: string;
  /** Null for a grader, and for a member who has not responded or voted. */
  state: AgendaState | null;
  /** Whether `startsAt` comes from the viewer's extension. */
  isExtended: boolean;
}

export interface CalendarFeed {
  /** Relative to the server's address, and readable without a token. Null while the feed is off. */
  url: string | null;
}
