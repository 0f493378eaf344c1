import { finished } from 'node:stream/promises';
import { TRANSFER_IDLE_TIMEOUT_MS } from '@quadside/rules/files/timeouts';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { convertToRequestError, presentError } from '../presenters/errors';
import { getRequestLanguage } from './requestHeaders';
import { REQUEST_ID_HEADER } from './requestLog';

/** Resolves once the body has ended or the client has disconnected. */
async function discardBody(request: Request): Promise<void> {
  request.setTimeout(TRANSFER_IDLE_TIMEOUT_MS).resume();
  await finished(request).catch(() => undefined);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return async (error: unknown, request, response, _next) => {
    const requestError = convertToRequestError(error);
    if (requestError.status >= 500) {
      const requestId = response.getHeader(REQUEST_ID_HEADER);
      logger.error({ requestId, err: requestError.cause ?? requestError }, 'Request failed');
    }
    // A partly sent body must not look complete to the client.
    if (response.headersSent) return void response.destroy();
    // Without keep-alive, a response during an upload reaches the client as a broken pipe.
    if (requestError.status === 429 && !response.shouldKeepAlive) await discardBody(request);
    const { retryAfterSeconds } = requestError.options;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response
      .status(requestError.status)
      .type('json')
      .json({ error: presentError(requestError, getRequestLanguage(request)) });
  };
}
