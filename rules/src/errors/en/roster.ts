export const rosterErrors = {
  rosterFull: 'A class’s roster can hold at most {{max}} people',
  invitationEnded: 'This invitation is no longer open',
};
