export const questionErrors = {
  anonymityOff: 'Anonymous posting is turned off here',
  notQuestion: 'This only applies to questions',
  ownContentMark: 'You can’t mark something that you wrote yourself',
};
