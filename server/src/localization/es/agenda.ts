export const agenda = {
  calendarName: 'Quadside',
  summaries: {
    assignment: 'Vence: {{title}} ({{forumName}})',
    event: '{{title}} ({{forumName}})',
    survey: 'Cierre de encuesta: {{title}} ({{forumName}})',
  },
  states: {
    toDo: 'Aún no has entregado.',
    overdue: 'Aún puedes entregar con retraso.',
    handedIn: 'Ya has entregado.',
    going: 'Vas a asistir.',
    notGoing: 'No vas a asistir.',
    voted: 'Ya has votado.',
  },
  extended: 'Esta fecha límite incluye tu prórroga.',
};
