import { getOptionIds } from '../../../support/surveys';
import { targetResource, type AccessRow } from '../requests';
import { MEMBERS, allowOnly } from '../roles';

const newSurvey = {
  kind: 'survey',
  survey: { question: 'Which day?', options: ['Monday', 'Tuesday'], multiple: false },
};
const changes = { survey: { closesAt: null } };

export const surveyRows: AccessRow[] = [
  ['POST /forums/:id/posts for a survey', MEMBERS, targetResource('forum', newSurvey)],
  ['GET /posts/:id of a survey', MEMBERS, targetResource('surveyPost')],
  ['PATCH /posts/:id of a survey', allowOnly('student'), targetResource('surveyPost', changes)],
  [
    'PUT /posts/:id/vote',
    MEMBERS,
    ({ surveyPost }) => ({
      params: { id: surveyPost.id },
      body: { optionIds: getOptionIds(surveyPost, 'No') },
    }),
    'tally',
  ],
];
