export const postErrors = {
  postEmpty: 'Write something or attach a file',
  mediaEmpty: 'Attach at least one photo or file',
  tooManyFormulas: 'Use at most {{max}} formulas',
  postRemoved: 'Post removed',
  postKindNotAllowed: 'You can’t create this kind of post here',
  wrongPostKind: 'This doesn’t apply to this kind of post',
};
