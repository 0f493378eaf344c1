export const eventErrors = {
  endNotAfterStart: 'El fin debe ser posterior al inicio',
  eventEnded: 'Este evento ha terminado',
};
