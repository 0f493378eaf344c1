export const receipts = {
  subject: 'Квитанція про здачу роботи: {{title}}',
  removedTitle: 'видалене завдання',
  summary:
    'Вашу роботу здано: {{title}}, курс «{{forumName}}».\n\nОтримано: {{time}}\nВерсія: {{versionNumber}}',
  late: 'Вона надійшла після терміну й має позначку про запізнення.',
  file_one: '{{fileName}}\nРозмір: {{count, number}} байт\nSHA-256: {{sha256}}',
  file_few: '{{fileName}}\nРозмір: {{count, number}} байти\nSHA-256: {{sha256}}',
  file_many: '{{fileName}}\nРозмір: {{count, number}} байтів\nSHA-256: {{sha256}}',
  file_other: '{{fileName}}\nРозмір: {{count, number}} байти\nSHA-256: {{sha256}}',
  noFiles: 'Файлів у ній немає.',
  footer: 'Збережіть цей лист як квитанцію. Переглянути роботу можна тут: {{url}}',
};
