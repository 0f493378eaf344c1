import express, { type Express, type RequestHandler } from 'express';
import { xContentTypeOptions } from 'helmet';
import { createContext, type ServerServices } from '../context';
import { RequestError } from '../errors';
import type { Route } from './defineRoute';
import { createErrorHandler } from './errorHandler';
import { getRequestLanguage } from './requestHeaders';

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

export function createApp(
  services: ServerServices,
  routes: Route[],
  webApp: RequestHandler,
): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  const parseJson = express.json({ limit: MAX_JSON_BYTES });

  app.use(xContentTypeOptions());
  for (const route of routes) {
    const bodyParsers = route.body ? [parseJson] : [];
    app[route.method](route.path, ...bodyParsers, createRouteHandler(services, route));
  }
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp);
  app.use((_request, _response, next) => next(new RequestError(404, 'notFound')));
  app.use(createErrorHandler(services.logger));
  return app;
}
