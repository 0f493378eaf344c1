export const gradebook = {
  title: 'Gradebook',
  fileName: '{{className}} gradebook',
  removedAssignment: 'Removed assignment',
  columns: {
    name: 'Name',
    email: 'Email',
    studentId: 'Student ID',
    assignment: '{{title}} (out of {{maxScore}})',
    total: 'Total',
  },
  formerMember: '{{name}} (left the class)',
  answersFileName: '{{title}} answers',
  answerTextFileName: 'Typed answer.txt',
};
