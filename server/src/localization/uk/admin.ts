export const admin = {
  testMail: {
    subject: 'Тестовий лист Quadside',
    text: 'Сервер Quadside за адресою {{publicUrl}} може надсилати листи на цю пошту.',
  },
};
