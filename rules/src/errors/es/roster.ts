export const rosterErrors = {
  rosterFull: 'Una lista de clase admite {{max}} personas como máximo',
  invitationEnded: 'Esta invitación ya no está vigente',
};
