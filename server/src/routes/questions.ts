import { idParamsSchema } from '@quadside/rules/common/schemas';
import { anonymitySchema, markSchema, similarQuerySchema } from '@quadside/rules/questions/schemas';
import { setAnonymityAllowed } from '../actions/questions/anonymity';
import { setReplyApproval } from '../actions/questions/approvals';
import { setHelpful, setSameQuestion } from '../actions/questions/marks';
import { defineRoute, type Route } from '../http/defineRoute';
import { getForum } from '../queries/forums/forums';
import { listSimilarQuestions } from '../queries/questions/similarQuestions';

export const questionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/forums/:id/similar-questions',
    summary: 'List up to three earlier questions that resemble a text',
    params: idParamsSchema,
    query: similarQuerySchema,
    handle: (context, { params, query }) => listSimilarQuestions(context, params.id, query.q),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/same-question',
    summary: 'Say whether I have the same question',
    params: idParamsSchema,
    body: markSchema,
    handle: (context, { params, body }) => setSameQuestion(context, params.id, body.marked),
  }),
  defineRoute({
    method: 'put',
    path: '/comments/:id/helpful',
    summary: 'Say whether I found a reply to a question helpful',
    params: idParamsSchema,
    body: markSchema,
    handle: (context, { params, body }) => setHelpful(context, params.id, body.marked),
  }),
  defineRoute({
    method: 'put',
    path: '/comments/:id/endorsed',
    summary: 'Endorse a reply in a class that I teach, or take that back',
    params: idParamsSchema,
    body: markSchema,
    handle: (context, { params, body }) =>
      setReplyApproval(context, params.id, 'endorsed', body.marked),
  }),
  defineRoute({
    method: 'put',
    path: '/comments/:id/accepted',
    summary: 'Accept one reply to my question, or take that back',
    params: idParamsSchema,
    body: markSchema,
    handle: (context, { params, body }) =>
      setReplyApproval(context, params.id, 'accepted', body.marked),
  }),
  defineRoute({
    method: 'put',
    path: '/forums/:id/anonymity',
    summary: 'Allow or stop new anonymous questions and replies in a class that I teach',
    params: idParamsSchema,
    body: anonymitySchema,
    async handle(context, { params, body }) {
      await setAnonymityAllowed(context, params.id, body.allowsAnonymous);
      return getForum(context, params.id);
    },
  }),
];
