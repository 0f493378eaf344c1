export const safetyErrors = {
  blockingSelf: 'No puedes bloquearte',
  recipientBlocked: 'Desbloquea a esta persona para enviarle un mensaje',
  messagesNotAccepted: 'Esta persona no acepta tus mensajes',
  reportingOwnContent: 'No puedes denunciar algo que has escrito tú',
  reportReasonRequired: 'Elige un motivo',
  reportNoteRequired: 'Explica qué ocurre',
  messageDeleted: 'Este mensaje se ha eliminado',
};
