import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  blockParamsSchema,
  newReportSchema,
  reportedContentParamsSchema,
} from '@quadside/rules/safety/schemas';
import { blockUser, unblockUser } from '../actions/safety/blocks';
import { dismissReports, reportComment, reportPost } from '../actions/safety/contentReports';
import { reportMessage } from '../actions/safety/messageReports';
import { defineRoute, type Route } from '../http/defineRoute';
import { listBlockedUsers } from '../queries/safety/blocks';
import { listReportedContent } from '../queries/safety/reportedContent';

export const safetyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List the people you have blocked, latest first',
    query: pageQuerySchema,
    handle: (context, { query }) => listBlockedUsers(context, query),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Stop messages between you and a person',
    params: blockParamsSchema,
    handle: (context, { params }) => blockUser(context, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a person',
    params: blockParamsSchema,
    handle: (context, { params }) => unblockUser(context, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/report',
    summary: 'Report a post to the owner and teachers of its forum',
    params: idParamsSchema,
    body: newReportSchema,
    handle: (context, { params, body }) => reportPost(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/comments/:id/report',
    summary: 'Report a comment to the owner and teachers of its forum',
    params: idParamsSchema,
    body: newReportSchema,
    handle: (context, { params, body }) => reportComment(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/messages/:id/report',
    summary: 'Report a received message to the operator',
    params: idParamsSchema,
    body: newReportSchema,
    handle: (context, { params, body }) => reportMessage(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/reports',
    summary: 'List the reported posts and comments of a forum, earliest report first',
    params: idParamsSchema,
    query: pageQuerySchema,
    handle: (context, { params, query }) => listReportedContent(context, params.id, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/reports/:contentId',
    summary: 'Dismiss the reports on a post or a comment',
    params: reportedContentParamsSchema,
    handle: (context, { params }) => dismissReports(context, params.id, params.contentId),
  }),
];
