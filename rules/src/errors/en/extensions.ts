export const extensionErrors = {
  extensionNotAfterDeadline: 'Choose a time after the class’s due time',
  requestNotAfterDeadline: 'Choose a time after your current due time',
  extensionStudentNotFound: 'This person isn’t a student in this class',
  extensionRequestNotPending: 'This request has already been answered',
};
