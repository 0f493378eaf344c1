import { calculatePercent } from '@quadside/rules/surveys/percent';
import type { Survey } from '@quadside/rules/surveys/types';
import { POST } from '../posts/support';

/** The tally of a single-choice survey. */
export function buildTally(yesCount: number, noCount: number) {
  const voterCount = yesCount + noCount;
  const options = [
    { id: 'yes', label: 'Yes', votes: yesCount, percent: calculatePercent(yesCount, voterCount) },
    { id: 'no', label: 'No', votes: noCount, percent: calculatePercent(noCount, voterCount) },
  ];
  return { options, voterCount, tallyVersion: voterCount };
}

export function buildSurveyPost(overrides: Partial<Survey> = {}) {
  const survey: Survey = {
    question: 'Shall we meet on Friday?',
    options: [
      { id: 'yes', label: 'Yes' },
      { id: 'no', label: 'No' },
    ],
    multiple: false,
    closesAt: null,
    closed: false,
    hasVotes: Boolean(overrides.voterCount),
    myOptionIds: [],
    ...overrides,
  };
  return { ...POST, kind: 'survey' as const, body: '', survey };
}
