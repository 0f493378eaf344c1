export const accountErrors = {};
