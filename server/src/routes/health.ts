import type { VersionPolicy } from '@quadside/rules/versions/types';
import { definePublicRoute, type Route } from '../http/defineRoute';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Report whether the server is ready for requests',
    async handle({ db }) {
      await db.sequelize.authenticate();
      return { status: 'ready' };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/health/live',
    summary: 'Report that the process responds, whatever the state of its dependencies',
    handle: async () => ({ status: 'live' }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/version-policy',
    summary: 'Get the minimum app version and the links to an update',
    handle: async ({ settings }): Promise<VersionPolicy> => ({
      minimumVersion: settings.MINIMUM_APP_VERSION ?? null,
      androidUpdateUrl: settings.ANDROID_UPDATE_URL ?? null,
      iosUpdateUrl: settings.IOS_UPDATE_URL ?? null,
    }),
  }),
];
