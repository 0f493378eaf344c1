export const assignmentErrors = {};
