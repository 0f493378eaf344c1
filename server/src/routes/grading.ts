import { missingStudentsQuerySchema } from '@quadside/rules/assignments/grading';
import { gradeSchema } from '@quadside/rules/assignments/schemas';
import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import { loadAnswerAsGrader } from '../access/answers';
import { loadAssignmentAsGrader } from '../access/assignments';
import { gradeAnswer } from '../actions/assignments/gradeAnswer';
import { remindMissingStudents } from '../actions/assignments/remindMissingStudents';
import { setScoreHold } from '../actions/assignments/setScoreHold';
import { defineRoute, type Route } from '../http/defineRoute';
import { listGradeChanges } from '../queries/assignments/answers';
import { getAnswerStatistics } from '../queries/assignments/answerStatistics';
import { listMissingStudents } from '../queries/assignments/missingStudents';
import { getPost } from '../queries/posts/posts';

export const gradingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/posts/:id/answers/statistics',
    summary: 'Count the students, answers and grades of an assignment',
    params: idParamsSchema,
    async handle(context, { params }) {
      await loadAssignmentAsGrader(context, params.id);
      return getAnswerStatistics(context, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/missing-students',
    summary: 'List the students who have not answered an assignment, by name',
    params: idParamsSchema,
    query: missingStudentsQuerySchema,
    async handle(context, { params, query }) {
      await loadAssignmentAsGrader(context, params.id);
      return listMissingStudents(context, params.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/reminders',
    summary: 'Mail a reminder to each student who has not answered and still can',
    params: idParamsSchema,
    handle: (context, { params }) => remindMissingStudents(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/score-hold',
    summary: 'Hide the scores and feedback of an assignment from its students',
    params: idParamsSchema,
    async handle(context, { params }) {
      await setScoreHold(context, params.id, true);
      return getPost(context, params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id/score-hold',
    summary: 'Release the scores and feedback of an assignment to its students',
    params: idParamsSchema,
    async handle(context, { params }) {
      await setScoreHold(context, params.id, false);
      return getPost(context, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/answers/:id/grade',
    summary: 'Give, change or clear the score and feedback of an answer',
    params: idParamsSchema,
    body: gradeSchema,
    handle: (context, { params, body }) => gradeAnswer(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/answers/:id/grades',
    summary: 'List every grade that an answer has been given, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    async handle(context, { params, query }) {
      return listGradeChanges(context, await loadAnswerAsGrader(context, params.id), query);
    },
  }),
];
