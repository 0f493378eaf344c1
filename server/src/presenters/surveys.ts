import { calculatePercent } from '@quadside/rules/surveys/percent';
import { canSeeTally, isSurveyClosed } from '@quadside/rules/surveys/permissions';
import type { Survey, Tally } from '@quadside/rules/surveys/types';
import type { Context } from '../context';
import { normalizeTimestamp } from './timestamps';

export interface TallyRow {
  options: { id: string; label: string; votes: number }[];
  voterCount: number;
  tallyVersion: number;
}

export interface SurveyRow {
  question: string;
  multiple: boolean;
  closesAt: string | null;
  myOptionIds: string[] | null;
  tally: TallyRow;
}

export function presentTally({ options, voterCount, tallyVersion }: TallyRow): Tally {
  return {
    options: options.map((option) => ({
      ...option,
      percent: calculatePercent(option.votes, voterCount),
    })),
    voterCount,
    tallyVersion,
  };
}

export function presentSurvey({ now }: Context, row: SurveyRow): Survey {
  const survey: Survey = {
    question: row.question,
    multiple: row.multiple,
    closesAt: row.closesAt && normalizeTimestamp(row.closesAt),
    closed: isSurveyClosed(row.closesAt, now),
    hasVotes: row.tally.voterCount > 0,
    options: row.tally.options.map(({ id, label }) => ({ id, label })),
    myOptionIds: row.myOptionIds ?? [],
  };
  return canSeeTally(survey) ? { ...survey, ...presentTally(row.tally) } : survey;
}
