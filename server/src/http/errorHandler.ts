import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { convertToRequestError, presentError } from '../presenters/errors';
import { getRequestLanguage } from './requestHeaders';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const requestError = convertToRequestError(error);
    if (requestError.status >= 500) {
      logger.error({ err: requestError.cause ?? requestError }, 'Request failed');
    }
    // A partly sent body must not look complete to the client.
    if (response.headersSent) return void response.destroy();
    const { retryAfterSeconds } = requestError.options;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response
      .status(requestError.status)
      .type('json')
      .json({ error: presentError(requestError, getRequestLanguage(request)) });
  };
}
