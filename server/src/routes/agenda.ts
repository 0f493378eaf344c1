import { calendarFeedParamsSchema } from '@quadside/rules/agenda/schemas';
import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { enableCalendarFeed, revokeCalendarFeed } from '../actions/agenda/calendarFeed';
import { definePublicRoute, defineRoute, type Route } from '../http/defineRoute';
import { listAgenda } from '../queries/agenda/agenda';
import { getCalendarFeed, renderCalendarFeed } from '../queries/agenda/calendarFeed';

const CALENDAR_MEDIA_TYPE = 'text/calendar';

export const agendaRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/agenda',
    summary: 'List my deadlines, events and closing surveys, soonest first',
    query: pageQuerySchema,
    handle: (context, { query }) => listAgenda(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/calendar-feed',
    summary: 'Get the URL of my calendar feed',
    handle: (context) => getCalendarFeed(context),
  }),
  defineRoute({
    method: 'put',
    path: '/me/calendar-feed',
    summary: 'Turn on my calendar feed',
    handle: (context) => enableCalendarFeed(context),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/calendar-feed',
    summary: 'Revoke the URL of my calendar feed',
    handle: (context) => revokeCalendarFeed(context, context.viewer.id),
  }),
  definePublicRoute({
    method: 'get',
    path: '/calendar-feeds/:id/:signature/agenda.ics',
    summary: 'Read a calendar feed in iCalendar format',
    params: calendarFeedParamsSchema,
    responseMediaType: CALENDAR_MEDIA_TYPE,
    async handle(context, { params, response }) {
      const calendar = await renderCalendarFeed(context, params.id, params.signature);
      response.type(CALENDAR_MEDIA_TYPE).set('Cache-Control', 'no-store').send(calendar);
    },
  }),
];
