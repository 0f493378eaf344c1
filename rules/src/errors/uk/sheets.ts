export const sheetErrors = {
  sheetRequired: 'Виберіть щось одне: файл або вставлені адреси',
  sheetEmpty: 'Тут нікого немає. У книзі Excel список має бути на першому аркуші',
  sheetUnreadable: 'Файл пошкоджено, або його формат не підтримується. Збережіть його як CSV',
  sheetLegacyFormat:
    'Це застарілий або захищений паролем файл Office. Відкрийте його і збережіть як CSV',
  sheetUnmatchedQuote: 'У рядку {{rowNumber}} є зайві лапки. Приберіть їх і спробуйте ще раз',
  sheetTooManyRows: 'У списку може бути не більше {{max, number}} рядків. Розділіть його на кілька',
  sheetTooLarge: 'На цьому аркуші забагато клітинок. Залиште лише потрібні рядки й стовпці',
  sheetColumnMissing: 'У файлі немає такого стовпця',
  invalidLoginDomain: 'Введіть частину після @, наприклад uni.example',
  rosterEmailMissing: 'Немає адреси пошти',
  rosterEmailInvalid: 'Це не адреса електронної пошти',
  rosterDomainMissing: 'Це логін без домену. Введіть домен свого закладу',
  rosterDomainNotAllowed: 'Реєструватися можна лише з поштою закладу ({{domains}})',
  rosterDuplicate: 'Уже є в рядку {{rowNumber}}',
  rosterStudentIdConflict: 'У рядку {{rowNumber}} цей студентський номер указано для іншої адреси',
  rosterStudentIdInvalid: 'Студентський номер може мати не більше {{max}} символів',
  rosterStudentIdRounded:
    'Таблиця скоротила цей студентський номер до {{studentId}}. Задайте для стовпця текстовий формат',
  campusGradebookIsWorkbook:
    'Книгу Excel заповнити не можна. Експортуйте журнал як CSV або текст із табуляцією (у Moodle — як звичайний текстовий файл)',
  campusGradebookUnrecognized:
    'Немає стовпця із заголовком пошти, логіна чи студентського номера. Лише за іменами зіставлення не виконується',
  campusGradebookEncoding:
    'У файлі змішано кодування, тому збереження змінило б його. Експортуйте його ще раз',
  pairsRequired: 'Виберіть стовпець принаймні для одного завдання',
  pairedColumnRepeated: 'Кожен стовпець може відповідати лише одному завданню',
  pairedColumnUnavailable: 'Цього стовпця немає, або він не призначений для оцінок',
  pairedAssignmentUnavailable: 'Одне з цих завдань не належить до цього курсу',
};
