export const surveyErrors = {
  tooFewOptions: 'Give at least {{min}} options',
  tooManyOptions: 'A survey has at most {{max}} options',
  duplicateOption: 'Options must be different',
  closeTimeInPast: 'Choose a time in the future',
  surveyFrozen: 'Someone has voted, so the options can’t be changed',
  surveyClosed: 'Survey closed',
  voteEmpty: 'Choose an option',
  singleChoiceOnly: 'Choose only one option',
  unknownOption: 'That option isn’t in this survey any more. Choose again',
};
