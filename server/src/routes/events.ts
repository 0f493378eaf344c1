import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import { rsvpSchema } from '@quadside/rules/events/schemas';
import { setRsvp } from '../actions/events/setRsvp';
import { defineRoute, type Route } from '../http/defineRoute';
import { listAttendees } from '../queries/events/attendees';

export const eventRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/posts/:id/rsvp',
    summary: 'Say whether I am going to an event',
    params: idParamsSchema,
    body: rsvpSchema,
    handle: (context, { params, body }) => setRsvp(context, params.id, body.going),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/attendees',
    summary: 'List the members who are going to an event',
    params: idParamsSchema,
    query: pageQuerySchema,
    handle: (context, { params, query }) => listAttendees(context, params.id, query),
  }),
];
