export const moderationErrors = {
  tooManyPins: 'Up to {{max}} posts can be pinned. Unpin one first.',
  commentsLocked: 'Comments are locked',
  tooManyMentions: 'Use at most {{max}} mentions',
  mentionNotMember: '@{{name}} isn’t a member here. Remove the mention.',
};
