export const accountErrors = {
  invalidEmail: 'Enter an email address like name@university.edu',
  incorrectCredentials: 'That email and password don’t match',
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
};
