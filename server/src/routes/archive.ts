import { idParamsSchema } from '@quadside/rules/common/schemas';
import { setClassArchived } from '../actions/forums/archive';
import { defineRoute, type Route } from '../http/defineRoute';
import { getForum } from '../queries/forums/forums';

export const archiveRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/forums/:id/archive',
    summary: 'Archive a class that you teach, which makes it read-only',
    params: idParamsSchema,
    allowedWhenArchived: true,
    async handle(context, { params }) {
      await setClassArchived(context, params.id, true);
      return getForum(context, params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/forums/:id/archive',
    summary: 'Restore an archived class that you teach',
    params: idParamsSchema,
    allowedWhenArchived: true,
    async handle(context, { params }) {
      await setClassArchived(context, params.id, false);
      return getForum(context, params.id);
    },
  }),
];
