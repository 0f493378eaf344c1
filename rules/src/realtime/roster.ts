export interface RosterEvents {
  /** To the addressee, when an invitation opens or ends. */
  'invitation:changed': { forumId: string };
}
