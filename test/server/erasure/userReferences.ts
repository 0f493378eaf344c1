// Every column that refers to a user is in one of these lists.

/** Erasure leaves no row with the user's id in these columns. */
export const ERASED_REFERENCES = [
  'activities.actor_id',
  'activities.user_id',
  'answer_readers.user_id',
  'answer_reminders.user_id',
  'answer_seals.student_id',
  'answers.student_id',
  'attachment_links.owner_id',
  'blocks.blocked_id',
  'blocks.blocker_id',
  'content_reports.reporter_id',
  'calendar_feeds.user_id',
  'extension_requests.user_id',
  'extensions.user_id',
  'forums.creator_id',
  'forums.owner_id',
  'helpful_marks.user_id',
  'invitation_quotas.user_id',
  'memberships.user_id',
  'message_reports.reporter_id',
  'message_reports.sender_id',
  'roster_entries.inviter_id',
  'rsvps.user_id',
  'same_question_marks.user_id',
  'sessions.user_id',
  'votes.user_id',
];

/** These go on referring to the anonymised users row. */
export const KEPT_REFERENCES = [
  'users.id',
  // Posts stay with their files, and so do comments and the grades given to others.
  'posts.author_id',
  'attachments.uploader_id',
  'comments.author_id',
  'grades.grader_id',
  // The other person keeps the conversation, in which the user's messages are empty tombstones.
  'conversation_members.user_id',
  'conversation_members.other_user_id',
  'messages.sender_id',
];
