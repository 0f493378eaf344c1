export const assignmentErrors = {
  dueTimeInPast: 'Choose a time in the future',
  maxScoreBelowGivenScore: 'A score of {{score}} has been given, so the maximum can’t be lower',
  reopeningNotConfirmed:
    'This lets students hand in who have seen their classmates’ answers. Confirm to go ahead',
  gradersOnly: 'Only the lecturers who run this assignment can do that',
  gradersDoNotHandIn: 'You run this assignment, so you can’t hand in an answer',
  assignmentEnded: 'This assignment has ended',
  assignmentRemoved: 'This assignment was removed',
  availableAfterDeadline: 'Available after the deadline',
  answerEmpty: 'Write an answer or attach a file',
  answerNotHandedIn: 'You haven’t handed in an answer',
  scoreNotInteger: 'Score must be a whole number, in digits only',
  scoreOutOfRange: 'Score must be 0–{{max}}',
  staleRevision: 'This answer has been graded or resubmitted since you opened it',
};
