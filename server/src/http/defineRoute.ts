import type { InputSchema } from '@quadside/rules/common/validation';
import type { Request, Response } from 'express';
import { authenticateWrite } from '../access/archive';
import { authenticateToken } from '../access/sessions';
import { authenticateDownloadLink } from '../access/signedLinks';
import type { Context, UserContext } from '../context';
import { parseInput } from '../parseInput';
import { getBearerToken } from './requestHeaders';

interface RouteDescription<Params, Query, Body> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** One line for the API reference. */
  summary: string;
  params?: InputSchema<Params>;
  query?: InputSchema<Query>;
  body?: InputSchema<Body>;
  /** For the API reference: the text fields of a multipart body that the handler parses itself. */
  multipartFields?: InputSchema<unknown>;
  /** The success status. Defaults to 200, or 204 when the handler returns nothing. */
  status?: number;
  /** Set when the handler writes a non-JSON response itself. */
  responseMediaType?: string;
  /** Exempts a route other than a GET from the refusal of writes in an archived class. */
  allowedWhenArchived?: boolean;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<RouteContext, Params, Query, Body> extends RouteDescription<
  Params,
  Query,
  Body
> {
  handle(context: RouteContext, input: RouteInput<Params, Query, Body>): Promise<unknown>;
}

export interface Route extends RouteDescription<unknown, unknown, unknown> {
  isPublic: boolean;
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}

/** Unlike `response.json`, neither parses its own Content-Type nor checks for a cached copy. */
function sendJson(response: Response, value: unknown): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(value));
}

async function runHandler<RouteContext, Params, Query, Body>(
  definition: RouteDefinition<RouteContext, Params, Query, Body>,
  context: RouteContext,
  request: Request,
  response: Response,
): Promise<void> {
  const { params, query, body } = definition;
  const result = await definition.handle(context, {
    params: (params && parseInput(params, request.params)) as Params,
    query: (query && parseInput(query, request.query)) as Query,
    body: (body && parseInput(body, request.body ?? {})) as Body,
    request,
    response,
  });
  if (definition.responseMediaType) return;
  if (result === undefined) response.status(204).end();
  else sendJson(response.status(definition.status ?? 200), result);
}

/** Defines a route that requires a bearer token. */
export function defineRoute<Params, Query, Body>(
  definition: RouteDefinition<UserContext, Params, Query, Body>,
): Route {
  const isWrite = definition.method !== 'get';
  const isRefusedWhenArchived = isWrite && !definition.allowedWhenArchived;
  return {
    ...definition,
    isPublic: false,
    async handleRequest(context, request, response) {
      const token = getBearerToken(request);
      const userContext = isRefusedWhenArchived
        ? await authenticateWrite(context, token, definition.path, request.params.id)
        : await authenticateToken(context, token);
      if (isWrite) await context.limiter.rates.writesByUser.consume(userContext.viewer.id);
      await runHandler(definition, userContext, request, response);
    },
  };
}

/** Defines a GET route that takes a bearer token, or a URL from createDownloadLink. */
export function defineDownloadRoute<Params, Query>(
  definition: RouteDefinition<UserContext, Params, Query, unknown> & { method: 'get' },
): Route {
  return {
    ...definition,
    isPublic: false,
    async handleRequest(context, request, response) {
      const userContext = await ('signature' in request.query
        ? authenticateDownloadLink(context, request.originalUrl)
        : authenticateToken(context, getBearerToken(request)));
      await runHandler(definition, userContext, request, response);
    },
  };
}

/** Defines a route that needs no bearer token. */
export function definePublicRoute<Params, Query, Body>(
  definition: RouteDefinition<Context, Params, Query, Body>,
): Route {
  return {
    ...definition,
    isPublic: true,
    handleRequest: (context, request, response) =>
      runHandler(definition, context, request, response),
  };
}
