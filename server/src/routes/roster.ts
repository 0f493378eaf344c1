import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import { rosterEntryParamsSchema, rosterQuerySchema } from '@quadside/rules/roster/schemas';
import { rosterFieldsSchema } from '@quadside/rules/sheets/schemas';
import { loadActiveMembership } from '../access/forums';
import { assertCanManageRoster } from '../access/roster';
import { approveStudentRequests } from '../actions/forums/approveStudentRequests';
import { acceptInvitation, declineInvitation } from '../actions/roster/invitations';
import { deleteRosterEntry, importRoster } from '../actions/roster/rosterEntries';
import { defineRoute, type Route } from '../http/defineRoute';
import { receiveRoster } from '../http/receiveRoster';
import { getRosterSummary, listRosterEntries } from '../queries/roster/entries';
import { listOwnInvitations } from '../queries/roster/invitations';

export const rosterRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/forums/:id/roster/preview',
    summary: 'List the people in a roster file or in pasted text, without importing them',
    params: idParamsSchema,
    multipartFields: rosterFieldsSchema,
    async handle(context, input) {
      assertCanManageRoster(await loadActiveMembership(context, input.params.id));
      return receiveRoster(context, input);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/roster',
    summary: 'Import the people that the preview of the same request lists, and invite them',
    params: idParamsSchema,
    multipartFields: rosterFieldsSchema,
    async handle(context, input) {
      assertCanManageRoster(await loadActiveMembership(context, input.params.id));
      const { rows } = await receiveRoster(context, input);
      return importRoster(context, input.params.id, rows);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/roster',
    summary: 'List or search the roster of a class',
    params: idParamsSchema,
    query: rosterQuerySchema,
    handle: (context, { params, query }) => listRosterEntries(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/forums/:id/roster/summary',
    summary: 'Count the people on a roster by status',
    params: idParamsSchema,
    handle: (context, { params }) => getRosterSummary(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/roster/:entryId',
    summary: 'Take a person off the roster and withdraw their invitation',
    params: rosterEntryParamsSchema,
    handle: (context, { params }) => deleteRosterEntry(context, params.id, params.entryId),
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/members/approve-all',
    summary: 'Approve the join requests of all students who were not removed earlier',
    params: idParamsSchema,
    handle: (context, { params }) => approveStudentRequests(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    summary: 'List your open invitations',
    query: pageQuerySchema,
    handle: (context, { query }) => listOwnInvitations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/invitation/accept',
    summary: 'Accept your invitation to a class',
    params: idParamsSchema,
    handle: (context, { params }) => acceptInvitation(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/invitation',
    summary: 'Decline your invitation to a class',
    params: idParamsSchema,
    handle: (context, { params }) => declineInvitation(context, params.id),
  }),
];
