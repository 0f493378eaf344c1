export const accounts = {
  deletedUser: 'Deleted user',
};
