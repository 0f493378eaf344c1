export const surveyErrors = {
  tooFewOptions: 'Додайте не менше {{min}} варіантів',
  tooManyOptions: 'В опитуванні може бути не більше {{max}} варіантів',
  duplicateOption: 'Варіанти мають відрізнятися',
  closeTimeInPast: 'Виберіть час у майбутньому',
  surveyFrozen: 'Хтось уже проголосував, тому варіанти змінити не можна',
  surveyClosed: 'Опитування закрито',
  voteEmpty: 'Виберіть варіант',
  singleChoiceOnly: 'Виберіть лише один варіант',
  unknownOption: 'Цього варіанта вже немає в опитуванні. Виберіть знову',
};
