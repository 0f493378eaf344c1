import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import { UNMATCHED_ROUTE, type RecordRequest } from '../monitoring/startMonitoring';

export const REQUEST_ID_HEADER = 'X-Request-Id';

// nginx's convention for a connection that closed before the response was complete.
const CLIENT_CLOSED_STATUS = 499;

/** The URL itself is never recorded: it can hold a link's signature, a file name or search text. */
function getRoutePattern(request: Request): string {
  if (request.originalUrl.startsWith('/app/')) return '/app/*';
  return (request.route as { path: string } | undefined)?.path ?? UNMATCHED_ROUTE;
}

export function createRequestLog(recordRequest: RecordRequest): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () =>
      recordRequest({
        requestId,
        method: request.method,
        route: getRoutePattern(request),
        status: response.writableEnded ? response.statusCode : CLIENT_CLOSED_STATUS,
        durationMs: Math.round(performance.now() - startTime),
      }),
    );
    next();
  };
}
