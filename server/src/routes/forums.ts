import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  createForumSchema,
  forumSearchQuerySchema,
  markReadSchema,
  updateForumSchema,
} from '@quadside/rules/forums/schemas';
import { createForum, renewJoinCode, updateForum } from '../actions/forums/forums';
import { markForumRead } from '../actions/forums/markForumRead';
import { defineRoute, type Route } from '../http/defineRoute';
import { getForum, listOwnForums, searchPublicForums } from '../queries/forums/forums';

export const forumRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/forums',
    summary: 'List your classes and forums, with unread counts',
    query: pageQuerySchema,
    handle: (context, { query }) => listOwnForums(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/search',
    summary: 'Search public forums by name or course code',
    query: forumSearchQuerySchema,
    handle: (context, { query }) => searchPublicForums(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/forums',
    summary: 'Create a forum or a class',
    body: createForumSchema,
    status: 201,
    handle: async (context, { body }) => getForum(context, await createForum(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id',
    summary: 'Get a forum that you are a member of',
    params: idParamsSchema,
    handle: (context, { params }) => getForum(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/forums/:id',
    summary: 'Edit a forum that you own',
    params: idParamsSchema,
    body: updateForumSchema,
    async handle(context, { params, body }) {
      await updateForum(context, params.id, body);
      return getForum(context, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/join-code',
    summary: 'Replace the join code of a forum that you own',
    params: idParamsSchema,
    async handle(context, { params }) {
      await renewJoinCode(context, params.id);
      return getForum(context, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/forums/:id/read',
    summary: 'Mark the posts up to a sequence number as read',
    params: idParamsSchema,
    body: markReadSchema,
    allowedWhenArchived: true,
    handle: (context, { params, body }) => markForumRead(context, params.id, body.sequence),
  }),
];
