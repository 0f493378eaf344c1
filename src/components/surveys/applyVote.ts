import { calculatePercent } from '@quadside/rules/surveys/percent';
import type { Survey } from '@quadside/rules/surveys/types';

/** Predicts the survey after the viewer votes for `optionIds`. A first vote has no tally to adjust. */
export function applyVote(survey: Survey, optionIds: string[]): Survey {
  const { voterCount, myOptionIds } = survey;
  if (voterCount === undefined || myOptionIds.length === 0) {
    return { ...survey, myOptionIds: optionIds };
  }
  const options = survey.options.map(({ id, label, votes: previousVotes = 0 }) => {
    const votes = previousVotes + Number(optionIds.includes(id)) - Number(myOptionIds.includes(id));
    return { id, label, votes, percent: calculatePercent(votes, voterCount) };
  });
  return { ...survey, options, myOptionIds: optionIds };
}
