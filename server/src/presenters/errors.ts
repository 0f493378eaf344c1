import type { Language } from '@quadside/rules/common/languages';
import type { ErrorBody } from '@quadside/rules/errors/types';
import { isTransientDatabaseError } from '../db/connectionErrors';
import { RequestError } from '../errors';
import { translateError } from '../localization/translator';

/** Maps any thrown value to the error that the client receives. */
export function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  // Express and its body parser mark client errors with a 4xx `status`.
  const { status = 500 } = (error ?? {}) as { status?: number };
  if (status === 404) return new RequestError(404, 'notFound');
  if (status === 413) return new RequestError(413, 'requestTooLarge');
  if (status < 500) return new RequestError(status, 'malformedRequest');
  return isTransientDatabaseError(error)
    ? new RequestError(503, 'serviceUnavailable', { cause: error })
    : new RequestError(500, 'internalError', { cause: error });
}

export function presentError({ code, options }: RequestError, language: Language): ErrorBody {
  const { values, fields, details, retryAfterSeconds } = options;
  return {
    code,
    message: translateError(language, { code, values }),
    fields:
      fields &&
      Object.fromEntries(
        Object.entries(fields).map(([path, detail]) => [path, translateError(language, detail)]),
      ),
    details,
    retryAfterSeconds,
  };
}
