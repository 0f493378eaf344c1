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
];
