export const safetyErrors = {
  blockingSelf: 'You can’t block yourself',
  recipientBlocked: 'Unblock this person to send them a message',
  messagesNotAccepted: 'This person isn’t accepting your messages',
  reportingOwnContent: 'You can’t report something you wrote',
  reportReasonRequired: 'Choose a reason',
  reportNoteRequired: 'Say what is wrong',
  messageDeleted: 'This message has been deleted',
};
