export const moderationErrors = {
  tooManyPins: 'Закріпити можна до {{max}} дописів. Спершу відкріпіть один.',
  commentsLocked: 'Коментарі закрито',
  tooManyMentions: 'Використайте не більше {{max}} згадок',
  mentionNotMember: '@{{name}} не є тут учасником. Приберіть згадку.',
};
