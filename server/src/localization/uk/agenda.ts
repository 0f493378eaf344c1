export const agenda = {
  calendarName: 'Quadside',
  summaries: {
    assignment: 'Термін: {{title}} ({{forumName}})',
    event: '{{title}} ({{forumName}})',
    survey: 'Закриття опитування: {{title}} ({{forumName}})',
  },
  states: {
    toDo: 'Ви ще не здали роботу.',
    overdue: 'Ви ще можете здати роботу із запізненням.',
    handedIn: 'Ви здали роботу.',
    going: 'Ви йдете.',
    notGoing: 'Ви не йдете.',
    voted: 'Ви проголосували.',
  },
  extended: 'Цей термін ураховує ваше продовження.',
};
