export const extensionErrors = {
  extensionNotAfterDeadline: 'Виберіть час, пізніший за термін для всіх',
  requestNotAfterDeadline: 'Виберіть час, пізніший за ваш поточний термін',
  extensionStudentNotFound: 'Ця особа не є студентом цього курсу',
  extensionRequestNotPending: 'На цей запит уже відповіли',
};
