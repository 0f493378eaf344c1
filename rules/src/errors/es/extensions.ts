export const extensionErrors = {
  extensionNotAfterDeadline: 'Elige un momento posterior a la fecha límite de la clase',
  requestNotAfterDeadline: 'Elige un momento posterior a tu fecha límite actual',
  extensionStudentNotFound: 'Esta persona no es estudiante de esta clase',
  extensionRequestNotPending: 'Esta solicitud ya tiene respuesta',
};
