import type { Post, PostKindParts } from '@quadside/rules/posts/types';
import { canSeeTally } from '@quadside/rules/surveys/permissions';
import type { Survey, Tally } from '@quadside/rules/surveys/types';

/** Responses and events arrive in any order, so `survey` keeps its own tally unless it is older. */
export function mergeTally(survey: Survey, tally: Pick<Survey, keyof Tally>): Survey {
  const { options, voterCount = 0, tallyVersion = 0 } = tally;
  if (tallyVersion <= (survey.tallyVersion ?? 0)) return survey;
  return { ...survey, options, voterCount, tallyVersion, hasVotes: voterCount > 0 };
}

export function mergeSurvey({ survey: cached }: Post, { survey: received }: Post): PostKindParts {
  if (!cached || !received) return {};
  const survey = { ...received, myOptionIds: cached.myOptionIds };
  return { survey: canSeeTally(survey) ? mergeTally(survey, cached) : survey };
}
