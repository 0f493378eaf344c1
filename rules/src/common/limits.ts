/** Maximum text lengths, in Unicode code points after trimming. */
export const MAX_LENGTH = {
  userName: 80,
  email: 254,
  password: 128,
  forumName: 80,
  forumDescription: 500,
  courseCode: 20,
  title: 200,
  surveyOption: 200,
  eventLocation: 200,
  postBody: 5_000,
  similarQuery: 200,
  commentBody: 2_000,
  messageText: 5_000,
  answerText: 20_000,
  feedback: 5_000,
  extensionReason: 2_000,
  reportNote: 500,
  fileName: 255,
  searchQuery: 200,
} as const;

export const MIN_LENGTH = { password: 8, forumName: 3 } as const;

export const MIN_SURVEY_OPTION_COUNT = 2;
export const MAX_SURVEY_OPTION_COUNT = 10;

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_MEGABYTES = 50;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
