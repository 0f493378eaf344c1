import { allSocketEvents } from '../../../server/src/realtime/socketEvents';
import { allRoutes } from '../../../server/src/routes';

const routeEndpoints = allRoutes.map(({ method, path, params, query, body }) => ({
  name: `${method.toUpperCase()} ${path}`,
  schemas: Object.entries({ params, query, body }).flatMap(([location, schema]) =>
    schema ? [{ location, schema }] : [],
  ),
}));

const socketEndpoints = allSocketEvents.map(({ name, input }) => ({
  name: `SOCKET ${name}`,
  schemas: [{ location: 'body', schema: input }],
}));

/** Every route and socket event that takes path parameters, a query or JSON. */
export const inputEndpoints = [...routeEndpoints, ...socketEndpoints].filter(
  ({ schemas }) => schemas.length > 0,
);

export const pagedEndpoints = routeEndpoints.filter(({ schemas }) =>
  schemas.some(({ schema }) => 'cursor' in schema.describe().fields),
);

export const multipartEndpoints = allRoutes.flatMap(({ method, path, multipartFields }) =>
  multipartFields ? [{ name: `${method.toUpperCase()} ${path}`, schema: multipartFields }] : [],
);
