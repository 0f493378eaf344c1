import { updateTogglesSchema } from '@quadside/rules/notifications/schemas';
import { updateToggles } from '../actions/notifications/updateToggles';
import { defineRoute, type Route } from '../http/defineRoute';
import { getToggles } from '../queries/notifications/toggles';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/notification-toggles',
    summary: 'Get the notification toggles of the signed-in account',
    handle: getToggles,
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-toggles',
    summary: 'Turn notification categories on or off',
    body: updateTogglesSchema,
    handle: (context, { body }) => updateToggles(context, body),
  }),
];
