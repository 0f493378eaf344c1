import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  extensionGrantSchema,
  newExtensionRequestSchema,
} from '@quadside/rules/extensions/schemas';
import { memberParamsSchema } from '@quadside/rules/forums/schemas';
import { grantExtension, withdrawExtension } from '../actions/extensions/extensions';
import { declineExtensionRequest, requestExtension } from '../actions/extensions/requests';
import { defineRoute, type Route } from '../http/defineRoute';
import {
  getExtensionSummary,
  getStudentExtension,
  listStudentExtensions,
} from '../queries/extensions/extensions';

export const extensionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/posts/:id/extensions',
    summary: 'List the extensions and requests of an assignment, pending requests first',
    params: idParamsSchema,
    query: pageQuerySchema,
    handle: (context, { params, query }) => listStudentExtensions(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/extension-summary',
    summary: 'Name the students who have more time, and count the pending requests',
    params: idParamsSchema,
    handle: (context, { params }) => getExtensionSummary(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/extensions/:userId',
    summary: 'Get one student’s extension and request',
    params: memberParamsSchema,
    handle: (context, { params }) => getStudentExtension(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/extensions/:userId',
    summary: 'Give one student more time',
    params: memberParamsSchema,
    body: extensionGrantSchema,
    async handle(context, { params, body }) {
      await grantExtension(context, params.id, params.userId, body);
      return getStudentExtension(context, params.id, params.userId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id/extensions/:userId',
    summary: 'Withdraw one student’s extension',
    params: memberParamsSchema,
    handle: (context, { params }) => withdrawExtension(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/extensions/:userId/decline',
    summary: 'Decline a student’s request for more time',
    params: memberParamsSchema,
    handle: (context, { params }) => declineExtensionRequest(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/extension-request',
    summary: 'Ask for more time, or change my request',
    params: idParamsSchema,
    body: newExtensionRequestSchema,
    async handle(context, { params, body }) {
      await requestExtension(context, params.id, body);
      return getStudentExtension(context, params.id, context.viewer.id);
    },
  }),
];
