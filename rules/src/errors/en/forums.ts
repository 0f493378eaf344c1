export const forumErrors = {};
