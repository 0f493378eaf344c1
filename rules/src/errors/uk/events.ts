export const eventErrors = {
  endNotAfterStart: 'Кінець має бути пізніше за початок',
  eventEnded: 'Ця подія завершилася',
};
