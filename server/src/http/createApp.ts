import express, { type Express, type RequestHandler, type Router } from 'express';
import { createContext, type ServerServices } from '../context';
import { RequestError } from '../errors';
import type { RecordRequest } from '../monitoring/startMonitoring';
import type { Route } from './defineRoute';
import { createErrorHandler } from './errorHandler';
import { getRequestLanguage } from './requestHeaders';
import { createRequestLog } from './requestLog';
import { createCommonHeaders, setDownloadPolicy } from './securityHeaders';

// Fits the longest answer even when every character is an escaped surrogate pair.
const MAX_JSON_BYTES = 256 * 1024;

function createRouteHandler(services: ServerServices, route: Route): RequestHandler {
  return (request, response) => {
    const context = createContext(services, getRequestLanguage(request));
    // The app derives its clock offset from this header.
    response.setHeader('Date', context.now.toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    return route.handleRequest(context, request, response);
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/** A router tries its routes one by one, so each first path segment has a router of its own. */
function createApiHandler(services: ServerServices, routes: Route[]): RequestHandler {
  const parseJson = express.json({ limit: MAX_JSON_BYTES });
  const routersBySegment = new Map<string | undefined, Router>();
  for (const route of routes) {
    const segment = getFirstSegment(route.path);
    const router = routersBySegment.get(segment) ?? express.Router();
    const middleware: RequestHandler[] = route.body ? [parseJson] : [];
    if (route.responseMediaType) middleware.push(setDownloadPolicy);
    router[route.method](route.path, ...middleware, createRouteHandler(services, route));
    routersBySegment.set(segment, router);
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}

export function createApp(
  services: ServerServices,
  routes: Route[],
  webApp: RequestHandler,
  recordRequest: RecordRequest,
): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  app.use(createRequestLog(recordRequest), createCommonHeaders(services.settings.PUBLIC_URL));
  app.use(createApiHandler(services, routes));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp);
  app.use((_request, _response, next) => next(new RequestError(404, 'notFound')));
  app.use(createErrorHandler(services.logger));
  return app;
}
