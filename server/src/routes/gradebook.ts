import { idParamsSchema } from '@quadside/rules/common/schemas';
import { gradebookQuerySchema } from '@quadside/rules/gradebook/schemas';
import { createDownloadLink } from '../access/signedLinks';
import { defineDownloadRoute, defineRoute, type Route } from '../http/defineRoute';
import { sendGeneratedFile } from '../http/sendAttachment';
import { prepareAnswersZip } from '../queries/gradebook/answersZip';
import { getGradebookPage } from '../queries/gradebook/gradebook';
import { prepareGradebookExport, TABLE_MIME_TYPES } from '../queries/gradebook/gradebookExport';
import { getOwnGrades } from '../queries/gradebook/ownGrades';

export const gradebookRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/forums/:id/gradebook',
    summary: 'List the students of a class by name, each with their scores',
    params: idParamsSchema,
    query: gradebookQuerySchema,
    handle: (context, { params, query }) => getGradebookPage(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/grades',
    summary: 'Get my grades in a class',
    params: idParamsSchema,
    handle: (context, { params }) => getOwnGrades(context, params.id),
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/forums/:id/gradebook.csv',
    summary: 'Download the gradebook as CSV',
    params: idParamsSchema,
    responseMediaType: TABLE_MIME_TYPES.csv,
    async handle(context, { params, response }) {
      const file = await prepareGradebookExport(context, params.id, 'csv');
      await sendGeneratedFile(response, file);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/gradebook.csv/link',
    summary: 'Create a signed link to the gradebook as CSV',
    params: idParamsSchema,
    status: 201,
    allowedWhenArchived: true,
    async handle(context, { params }) {
      const file = await prepareGradebookExport(context, params.id, 'csv');
      return createDownloadLink(context, `/forums/${params.id}/gradebook.csv`, file);
    },
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/forums/:id/gradebook.xlsx',
    summary: 'Download the gradebook as XLSX',
    params: idParamsSchema,
    responseMediaType: TABLE_MIME_TYPES.xlsx,
    async handle(context, { params, response }) {
      const file = await prepareGradebookExport(context, params.id, 'xlsx');
      await sendGeneratedFile(response, file);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/gradebook.xlsx/link',
    summary: 'Create a signed link to the gradebook as XLSX',
    params: idParamsSchema,
    status: 201,
    allowedWhenArchived: true,
    async handle(context, { params }) {
      const file = await prepareGradebookExport(context, params.id, 'xlsx');
      return createDownloadLink(context, `/forums/${params.id}/gradebook.xlsx`, file);
    },
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/posts/:id/answers.zip',
    summary: 'Download all answers to an assignment as a ZIP',
    params: idParamsSchema,
    responseMediaType: 'application/zip',
    async handle(context, { params, response }) {
      const file = await prepareAnswersZip(context, params.id);
      await sendGeneratedFile(response, file);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/answers.zip/link',
    summary: 'Create a signed link to all answers to an assignment as a ZIP',
    params: idParamsSchema,
    status: 201,
    allowedWhenArchived: true,
    async handle(context, { params }) {
      const file = await prepareAnswersZip(context, params.id);
      return createDownloadLink(context, `/posts/${params.id}/answers.zip`, file);
    },
  }),
];
