export const agenda = {
  calendarName: 'Quadside',
  summaries: {
    assignment: 'Due: {{title}} ({{forumName}})',
    event: '{{title}} ({{forumName}})',
    survey: 'Survey closes: {{title}} ({{forumName}})',
  },
  states: {
    toDo: 'You haven’t handed in an answer.',
    overdue: 'You can still hand in a late answer.',
    handedIn: 'You’ve handed in your answer.',
    going: 'You’re going.',
    notGoing: 'You’re not going.',
    voted: 'You’ve voted.',
  },
  extended: 'This due time includes your extension.',
};
