export const notificationErrors = {
  invalidTimeZone: 'Укажіть назву часового поясу, наприклад Europe/Kyiv',
  invalidUnsubscribeLink: 'Це посилання недійсне. Вимкніть листи у своєму профілі Quadside',
};
