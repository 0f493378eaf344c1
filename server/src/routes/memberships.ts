import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  deleteMemberQuerySchema,
  joinForumSchema,
  memberListQuerySchema,
  memberParamsSchema,
  updateMemberSchema,
} from '@quadside/rules/forums/schemas';
import {
  endOwnMembership,
  joinForum,
  removeMember,
  updateMember,
} from '../actions/forums/memberships';
import { defineRoute, type Route } from '../http/defineRoute';
import { limitViewerGuess } from '../limits/attempts';
import { listOwnRequests } from '../queries/forums/forums';
import { getLeavePreview } from '../queries/forums/leavePreview';
import { getMember, listMembers, listNewLecturers } from '../queries/forums/members';

export const membershipRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/memberships',
    summary: 'Join a forum, or ask to, by its code or by the id of a public one',
    body: joinForumSchema,
    status: 201,
    handle: (context, { body }) =>
      body.joinCode
        ? limitViewerGuess(context, 'joinCode', () => joinForum(context, body))
        : joinForum(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/pending',
    summary: 'List your join requests that await approval',
    query: pageQuerySchema,
    handle: (context, { query }) => listOwnRequests(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/members',
    summary: 'List or search the members of a forum, or its join requests',
    params: idParamsSchema,
    query: memberListQuerySchema,
    handle: (context, { params, query }) => listMembers(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/new-lecturers',
    summary: 'List the lecturers who joined a public class and could be made co-lecturers',
    params: idParamsSchema,
    query: pageQuerySchema,
    handle: (context, { params, query }) => listNewLecturers(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/leave-preview',
    summary: 'Report what would happen if you left a forum',
    params: idParamsSchema,
    handle: (context, { params }) => getLeavePreview(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/forums/:id/members/:userId',
    summary: 'Approve a request, or change whether a member teaches',
    params: memberParamsSchema,
    body: updateMemberSchema,
    async handle(context, { params, body }) {
      await updateMember(context, params.id, params.userId, body);
      return getMember(context, params.id, params.userId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/members/:userId',
    summary: 'Reject or withdraw a request, remove a member, or leave',
    params: memberParamsSchema,
    query: deleteMemberQuerySchema,
    allowedWhenArchived: true,
    handle: (context, { params, query }) =>
      params.userId === context.viewer.id
        ? endOwnMembership(context, params.id, query)
        : removeMember(context, params.id, params.userId, query),
  }),
];
