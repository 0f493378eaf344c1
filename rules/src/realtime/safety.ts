export interface BlockChange {
  userId: string;
  isBlocked: boolean;
  /** The blocker's conversation with `userId`, if there is one. */
  conversationId: string | null;
}

export interface SafetyEvents {
  /** Sent to the blocker's devices only. */
  'block:changed': BlockChange;
  /** Sent to a forum's moderators when a report is made or dismissed. */
  'forum:reports': { forumId: string };
}
