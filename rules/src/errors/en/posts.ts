export const postErrors = {};
