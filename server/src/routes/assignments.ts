import { answersQuerySchema } from '@quadside/rules/assignments/grading';
import { handInSchema } from '@quadside/rules/assignments/schemas';
import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import { loadAnswerWithHistory, loadReadableAnswer } from '../access/answers';
import { loadAssignmentAccess } from '../access/assignments';
import { endAssignment } from '../actions/assignments/assignments';
import { handInAnswer } from '../actions/assignments/handInAnswer';
import { defineRoute, type Route } from '../http/defineRoute';
import { getAnswer, listAnswers, listEarlierVersions } from '../queries/assignments/answers';
import { getPost } from '../queries/posts/posts';

export const assignmentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/posts/:id/end',
    summary: 'End an assignment now',
    params: idParamsSchema,
    async handle(context, { params }) {
      await endAssignment(context, params.id);
      return getPost(context, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/answer',
    summary: 'Get my answer to an assignment',
    params: idParamsSchema,
    async handle(context, { params }) {
      return getAnswer(context, await loadAssignmentAccess(context, params.id), context.viewer.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/answer',
    summary: 'Hand in or resubmit my answer',
    params: idParamsSchema,
    body: handInSchema,
    handle: (context, { params, body }) => handInAnswer(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/answers',
    summary: 'List the answers to an assignment, by student name',
    params: idParamsSchema,
    query: answersQuerySchema,
    async handle(context, { params, query }) {
      return listAnswers(context, await loadAssignmentAccess(context, params.id), query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/answers/:id',
    summary: 'Get an answer',
    params: idParamsSchema,
    async handle(context, { params }) {
      const access = await loadReadableAnswer(context, params.id);
      return getAnswer(context, access, access.studentId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/answers/:id/versions',
    summary: 'List the earlier versions of an answer, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    async handle(context, { params, query }) {
      return listEarlierVersions(context, await loadAnswerWithHistory(context, params.id), query);
    },
  }),
];
