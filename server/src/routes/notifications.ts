import { seenActivitySchema } from '@quadside/rules/activity/schemas';
import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  languageSchema,
  notificationsQuerySchema,
  timeZoneSchema,
  unsubscribeQuerySchema,
  updateTogglesSchema,
} from '@quadside/rules/notifications/schemas';
import { verifyUnsubscribeLink } from '../access/unsubscribeLinks';
import { markActivitySeen } from '../actions/activity/activityLifecycle';
import { setTimeZone } from '../actions/notifications/setTimeZone';
import { setUserLanguage } from '../actions/notifications/setUserLanguage';
import { updateToggles } from '../actions/notifications/updateToggles';
import { definePublicRoute, defineRoute, type Route } from '../http/defineRoute';
import { sendFormPage } from '../http/sendFormPage';
import { presentUnsubscribePage } from '../presenters/unsubscribePage';
import { getUnseenActivity, listActivity } from '../queries/activity/activity';
import { listMissedNotifications } from '../queries/notifications/missedNotifications';
import { getToggles } from '../queries/notifications/toggles';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/activity',
    summary: 'List what concerns the signed-in account, newest first',
    query: pageQuerySchema,
    handle: (context, { query }) => listActivity(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/activity/unseen',
    summary: 'List the ids and paths of the newest unseen activity',
    handle: getUnseenActivity,
  }),
  defineRoute({
    method: 'put',
    path: '/activity/seen',
    summary: 'Mark activity as seen, and return what is still unseen',
    body: seenActivitySchema,
    handle: (context, { body }) => markActivitySeen(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the unseen activity, messages and posts that arrived after a time',
    query: notificationsQuerySchema,
    handle: (context, { query }) => listMissedNotifications(context, query.after),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-toggles',
    summary: 'Get the notification toggles of the signed-in account',
    handle: getToggles,
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-toggles',
    summary: 'Turn notification categories or mail on or off',
    body: updateTogglesSchema,
    handle: (context, { body }) => updateToggles(context, context.viewer.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/time-zone',
    summary: 'Set the time zone for the times in notifications and mail',
    body: timeZoneSchema,
    handle: (context, { body }) => setTimeZone(context, body.timeZone),
  }),
  defineRoute({
    method: 'put',
    path: '/me/language',
    summary: 'Set the language of notifications, mail and the calendar feed',
    body: languageSchema,
    handle: (context, { body }) => setUserLanguage(context, body.language),
  }),
  // Mail scanners open every link, so the GET changes nothing.
  definePublicRoute({
    method: 'get',
    path: '/unsubscribe/:id',
    summary: 'Show the page that a mail’s unsubscribe link opens',
    params: idParamsSchema,
    query: unsubscribeQuerySchema,
    responseMediaType: 'text/html',
    async handle(context, { params, query, response }) {
      verifyUnsubscribeLink(context, params.id, query.signature);
      sendFormPage(response, presentUnsubscribePage(context, 'confirm'));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/unsubscribe/:id',
    summary: 'Turn off an account’s notification mail (RFC 8058)',
    params: idParamsSchema,
    query: unsubscribeQuerySchema,
    responseMediaType: 'text/html',
    async handle(context, { params, query, response }) {
      verifyUnsubscribeLink(context, params.id, query.signature);
      await updateToggles(context, params.id, { email: false });
      sendFormPage(response, presentUnsubscribePage(context, 'done'));
    },
  }),
];
