export const accountErrors = {
  invalidEmail: 'Введіть адресу на зразок name@university.edu',
  emailDomainNotAllowed: 'Використайте пошту свого закладу ({{domains}})',
  lecturerDomainNotAllowed:
    'Використайте службову пошту ({{domains}}) або зареєструйтеся як студент',
  incorrectCredentials: 'Неправильна пошта або пароль',
  accountSuspended: 'Цей акаунт призупинено. Зверніться до ІТ-служби закладу',
  incorrectPassword: 'Це не ваш поточний пароль',
  avatarRequiresImage: 'Виберіть зображення JPEG, PNG або WebP',
  deletionKeywordRequired: 'Введіть {{keyword}} великими латинськими літерами',
  tooManySuccessors: 'За раз можна вибрати нових власників щонайбільше для {{max}} форумів',
  malformedCode: 'Введіть {{length}}-значний код із листа',
  incorrectCode: 'Код неправильний. Перевірте найновіший лист',
  expiredCode: 'Термін дії коду минув. Виберіть «Надіслати ще раз», щоб отримати новий',
  tooManyCodeAttempts:
    'Забагато неправильних кодів. Виберіть «Надіслати ще раз», щоб отримати новий',
  unknownTicket: 'Цей запит застарів або вже підтверджений. Увійдіть або почніть знову',
  invalidServerAddress: 'Введіть адресу на зразок quadside.university.edu',
};
