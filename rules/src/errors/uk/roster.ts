export const rosterErrors = {
  rosterFull: 'У списку групи може бути не більше {{max}} осіб',
  invitationEnded: 'Це запрошення вже не діє',
};
