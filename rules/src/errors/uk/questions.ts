export const questionErrors = {
  anonymityOff: 'Анонімні дописи тут вимкнено',
  notQuestion: 'Це стосується лише запитань',
  ownContentMark: 'Не можна позначати те, що ви написали самі',
};
