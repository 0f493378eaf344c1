export const safetyErrors = {
  blockingSelf: 'Не можна заблокувати себе',
  recipientBlocked: 'Розблокуйте цю особу, щоб написати їй',
  messagesNotAccepted: 'Ця особа не приймає ваших повідомлень',
  reportingOwnContent: 'Не можна скаржитися на те, що ви написали самі',
  reportReasonRequired: 'Виберіть причину',
  reportNoteRequired: 'Опишіть, що не так',
  messageDeleted: 'Це повідомлення видалено',
};
