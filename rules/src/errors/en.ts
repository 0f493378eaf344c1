export const englishErrors = {
  // Any request
  required: 'This is required',
  invalidValue: 'This isn’t a valid value',
  invalidCharacters: 'This contains characters that can’t be saved',
  invalidTimestamp: 'Use a real date and time with a time zone, like 2027-03-29T16:00:00Z',
  invalidChoice: 'Choose one of: {{choices}}',
  invalidCursor: 'This list has changed. Refresh it and try again',
  integerOutOfRange: 'Enter a whole number from {{min, number}} to {{max, number}}',
  tooShort: 'Use at least {{min, number}} characters',
  tooLong: 'Use at most {{max, number}} characters',
  tooManyAttachments: 'Attach at most {{max}} files',
  malformedRequest: 'The server couldn’t read that request',
  requestTooLarge: 'That is too much to send at once',
  unauthenticated: 'Sign in to continue',
  forbidden: 'You don’t have permission to do that',
  notFound: 'That isn’t available. It may have been removed',
  serviceUnavailable: 'The server is busy. Try again in a moment',
  internalError: 'Something went wrong on the server. Try again',

  // Rate limits and quotas
  tooManyAttempts: 'Too many wrong tries. Try again {{minutes, relativetime(minute)}}',
  tooManyMails:
    'Too many emails have been requested. Check your inbox and spam folder, or try again {{minutes, relativetime(minute)}}',
  tooManyRequests: 'That’s a lot at once. Wait a minute and try again',
  tooManyUploads: 'Too many files are uploading at once. Try again in a moment',
  tooManyConnections: 'Quadside is open in too many places. Close some tabs and try again',
  storageQuotaExceeded:
    'This file doesn’t fit in your {{quotaMegabytes, number}} MB of storage. Delete posts or messages with files you no longer need, then try again',

  // Accounts
  invalidEmail: 'Enter an email address like name@university.edu',
  emailDomainNotAllowed: 'Use your campus email address ({{domains}})',
  lecturerDomainNotAllowed: 'Use your staff email address ({{domains}}), or sign up as a student',
  incorrectCredentials: 'That email and password don’t match',
  accountSuspended: 'This account is suspended. Contact your campus IT service',
  incorrectPassword: 'That isn’t your current password',
  avatarRequiresImage: 'Choose a JPEG, PNG or WebP picture',
  deletionKeywordRequired: 'Type {{keyword}} in capital letters',
  tooManySuccessors: 'Choose new owners for at most {{max}} forums at once',
  malformedCode: 'Enter the {{length}} digits from the email',
  incorrectCode: 'That code isn’t right. Check the latest email',
  expiredCode: 'That code has expired. Choose “Send again” for a new one',
  tooManyCodeAttempts: 'Too many wrong codes. Choose “Send again” for a new one',
  unknownTicket: 'This request has expired or was already confirmed. Sign in, or start again',
  invalidServerAddress: 'Enter an address like quadside.university.edu',

  // Forums
  classRequiresLecturer: 'Only lecturers can create a class',
  courseCodeRequiresClass: 'Only a class has a course code',
  publicClassRequiresTeacher: 'Only an owner who teaches this class can make it public',
  classArchived: 'This class is archived, so it can’t be changed or joined',
  archiveRequiresTeacher: 'Only a class can be archived or restored, by a lecturer who teaches it',
  joinCodeLength: 'A join code has {{length}} letters and digits',
  joinCodeCharacters: 'Join codes never contain 0, O, 1, I, L or symbols',
  joinCodeUnknown: 'No class or forum has this code. Check it, or ask for the current one',
  joinTargetRequired: 'Give either a join code or a forum',
  membershipRequired: 'Only members can see this',
  requestPending: 'Request pending',
  membershipEnded: 'This person has left or withdrawn their request',
  approvalRequired: 'Approve this person’s request first',
  requestAlreadyApproved: 'This request has already been approved',
  teacherRequiresLecturer: 'Only a lecturer can be a co-lecturer',
  lastMemberRemaining: 'Everyone else has just left, so leaving now would delete it all',
  successorUnavailable: 'That person is no longer in {{forumName}}. Choose another owner',

  // Rosters
  rosterFull: 'A class’s roster can hold at most {{max}} people',
  invitationEnded: 'This invitation is no longer open',

  // Posts
  postEmpty: 'Write something or attach a file',
  mediaEmpty: 'Attach at least one photo or file',
  tooManyFormulas: 'Use at most {{max}} formulas',
  postRemoved: 'Post removed',
  postKindNotAllowed: 'You can’t create this kind of post here',
  wrongPostKind: 'This doesn’t apply to this kind of post',

  // Moderation
  tooManyPins: 'Up to {{max}} posts can be pinned. Unpin one first',
  commentsLocked: 'Comments are locked',
  tooManyMentions: 'Use at most {{max}} mentions',
  mentionNotMember: '@{{name}} isn’t a member here. Remove the mention',

  // Questions
  anonymityOff: 'Anonymous posting is turned off here',
  pictureNotAnonymous:
    'The camera details of {{fileName}} can’t be removed. Attach a screenshot or a smaller JPEG instead',
  notQuestion: 'This only applies to questions',
  ownContentMark: 'You can’t mark something that you wrote yourself',

  // Events
  endNotAfterStart: 'The end must be after the start',
  eventEnded: 'This event has ended',

  // Surveys
  tooFewOptions: 'Give at least {{min}} options',
  tooManyOptions: 'A survey has at most {{max}} options',
  duplicateOption: 'Options must be different',
  closeTimeInPast: 'Choose a time in the future',
  surveyFrozen: 'Someone has voted, so the options can’t be changed',
  surveyClosed: 'Survey closed',
  voteEmpty: 'Choose an option',
  singleChoiceOnly: 'Choose only one option',
  unknownOption: 'That option isn’t in this survey any more. Choose again',

  // Assignments
  dueTimeInPast: 'Choose a time in the future',
  maxScoreBelowGivenScore: 'A score of {{score}} has been given, so the maximum can’t be lower',
  reopeningNotConfirmed:
    'This lets students hand in who have seen their classmates’ answers. Confirm to go ahead',
  gradersOnly: 'Only the lecturers who run this assignment can do that',
  gradersDoNotHandIn: 'You run this assignment, so you can’t hand in an answer',
  assignmentEnded: 'This assignment has ended',
  assignmentRemoved: 'This assignment was removed',
  availableAfterDeadline: 'Available after the deadline',
  answerEmpty: 'Write an answer or attach a file',
  answerNotHandedIn: 'You haven’t handed in an answer',
  scoreNotInteger: 'Score must be a whole number, in digits only',
  scoreOutOfRange: 'Score must be 0–{{max}}',
  staleRevision: 'This answer has been graded or resubmitted since you opened it',

  // Extensions
  extensionNotAfterDeadline: 'Choose a time after the class’s due time',
  requestNotAfterDeadline: 'Choose a time after your current due time',
  extensionStudentNotFound: 'This person isn’t a student in this class',
  extensionRequestNotPending: 'This request has already been answered',

  // Sealed answers
  invalidSha256: 'A SHA-256 checksum has 64 hexadecimal digits',
  sealSuperseded: 'You have submitted a newer answer since',
  sealMismatch: 'This isn’t the text and files that you secured your time with',

  // Files
  fileRequired: 'Send exactly one file, in the multipart field “file”',
  fileTooLarge: 'Files can be at most {{maxMegabytes}} MB',
  fileIsExecutable: 'Programs and installers can’t be attached',
  fileIsNotText: 'This file can’t be shown as text. Open or save it instead',
  fileIncomplete: 'Only part of the file arrived. Try again',
  attachmentUnavailable: 'One of the files is no longer on the server and has to be uploaded again',
  linkExpired: 'This link has expired. Open the file from Quadside again',
  rangeNotSatisfiable: 'That range is outside the file',

  // Roster and gradebook files
  sheetRequired: 'Choose a file or paste addresses, but not both',
  sheetEmpty: 'Nobody is listed here. In a workbook, the list has to be on the first sheet',
  sheetUnreadable:
    'This file is damaged, or in a format that can’t be read. Save it again as CSV UTF-8',
  sheetLegacyFormat: 'This is an old or password-protected Office file. Open it and save it as CSV',
  sheetUnmatchedQuote: 'Row {{rowNumber}} has a stray quotation mark. Remove it and try again',
  sheetTooManyRows: 'A list can have at most {{max, number}} rows. Split it into several',
  sheetTooLarge: 'This sheet has too many cells. Keep only the rows and columns you need',
  sheetColumnMissing: 'The file has no such column',
  invalidLoginDomain: 'Enter the part after the @, like uni.example',
  rosterEmailMissing: 'No email address',
  rosterEmailInvalid: 'This isn’t an email address',
  rosterDomainMissing: 'This is a login without a domain. Enter your campus’s domain',
  rosterDomainNotAllowed: 'Only campus addresses can sign up ({{domains}})',
  rosterDuplicate: 'Already listed in row {{rowNumber}}',
  rosterStudentIdConflict: 'Row {{rowNumber}} gives the same student ID to another address',
  rosterStudentIdInvalid: 'A student ID can have at most {{max}} characters',
  rosterStudentIdRounded:
    'The spreadsheet shortened this student ID to {{studentId}}. Format the column as text',
  campusGradebookIsWorkbook:
    'An Excel workbook can’t be filled in. Export the gradebook as CSV or tab-separated text (in Moodle, “Plain text file”)',
  campusGradebookUnrecognized:
    'No column is headed as an email address, login or student ID. Names alone are never matched',
  campusGradebookEncoding:
    'This file mixes text encodings, so saving it would alter it. Export it again',
  pairsRequired: 'Choose a column for at least one assignment',
  pairedColumnRepeated: 'Each column can take only one assignment',
  pairedColumnUnavailable: 'That column is missing or can’t take scores',
  pairedAssignmentUnavailable: 'One of these assignments isn’t in this class',

  // Messages
  messageEmpty: 'Write a message or attach a file',
  noSharedForum: 'You can only message people who share a forum with you',
  noLongerShareForum: 'You no longer share a forum',
  conversationWithSelf: 'Choose someone other than yourself',

  // Blocks and reports
  blockingSelf: 'You can’t block yourself',
  recipientBlocked: 'Unblock this person to send them a message',
  messagesNotAccepted: 'This person isn’t accepting your messages',
  reportingOwnContent: 'You can’t report something you wrote',
  reportReasonRequired: 'Choose a reason',
  reportNoteRequired: 'Say what is wrong',
  messageDeleted: 'This message has been deleted',

  // Notifications
  invalidTimeZone: 'Use the name of a time zone, like Europe/Berlin',
  invalidUnsubscribeLink: 'This link isn’t valid. Turn off emails in your Quadside profile instead',
};
