export const gradebook = {
  title: 'Calificaciones',
  fileName: 'Calificaciones de {{className}}',
  removedAssignment: 'Tarea eliminada',
  columns: {
    name: 'Nombre',
    email: 'Correo electrónico',
    studentId: 'Número de matrícula',
    assignment: '{{title}} (sobre {{maxScore}})',
    total: 'Total',
  },
  formerMember: '{{name}} (dejó la clase)',
  answersFileName: 'Entregas de {{title}}',
  answerTextFileName: 'Respuesta escrita.txt',
};
