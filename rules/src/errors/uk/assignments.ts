export const assignmentErrors = {
  dueTimeInPast: 'Виберіть час у майбутньому',
  maxScoreBelowGivenScore: 'Уже виставлено оцінку {{score}}, тому найвищий бал не може бути меншим',
  reopeningNotConfirmed:
    'Це дозволить здати роботу студентам, які бачили роботи одногрупників. Підтвердьте, щоб продовжити',
  gradersOnly: 'Це можуть лише викладачі, які керують цим завданням',
  gradersDoNotHandIn: 'Ви керуєте цим завданням, тож не можете здати роботу',
  assignmentEnded: 'Це завдання завершено',
  assignmentRemoved: 'Це завдання видалено',
  availableAfterDeadline: 'Доступно, коли мине термін',
  answerEmpty: 'Напишіть відповідь або прикріпіть файл',
  answerNotHandedIn: 'Ви не здали роботу',
  scoreNotInteger: 'Оцінка має бути цілим числом, лише цифрами',
  scoreOutOfRange: 'Оцінка має бути від 0 до {{max}}',
  staleRevision: 'Відколи ви відкрили цю роботу, її оцінили або перездали',
};
