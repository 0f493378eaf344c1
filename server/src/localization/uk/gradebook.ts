export const gradebook = {
  title: 'Журнал оцінок',
  fileName: 'Журнал оцінок {{className}}',
  removedAssignment: 'Видалене завдання',
  columns: {
    name: 'Ім’я',
    email: 'Електронна пошта',
    studentId: 'Студентський номер',
    assignment: '{{title}} (макс. {{maxScore}})',
    total: 'Разом',
  },
  formerMember: '{{name}} (уже не на курсі)',
  answersFileName: 'Роботи {{title}}',
  answerTextFileName: 'Текст відповіді.txt',
};
