import { idParamsSchema } from '@quadside/rules/common/schemas';
import { voteSchema } from '@quadside/rules/surveys/schemas';
import { castVote } from '../actions/surveys/castVote';
import { defineRoute, type Route } from '../http/defineRoute';

export const surveyRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/posts/:id/vote',
    summary: 'Vote in a survey, replacing any earlier vote, and return the post',
    params: idParamsSchema,
    body: voteSchema,
    handle: (context, { params, body }) => castVote(context, params.id, body.optionIds),
  }),
];
