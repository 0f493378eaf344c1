export const eventErrors = {
  endNotAfterStart: 'The end must be after the start',
  eventEnded: 'This event has ended',
};
