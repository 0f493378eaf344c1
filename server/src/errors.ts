import type { ErrorCode, ErrorDetail, FieldErrors } from '@quadside/rules/errors/types';

interface RequestErrorOptions {
  values?: ErrorDetail['values'];
  fields?: FieldErrors;
  details?: unknown;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure that is reported to the client with `status` and a translated `code`. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly options: RequestErrorOptions = {},
  ) {
    super(`Request failed with status ${status} and code ${code}`, { cause: options.cause });
  }
}

/** A 400 response whose message is that of its first field. */
export class InvalidInputError extends RequestError {
  constructor(fields: FieldErrors) {
    const [firstError] = Object.values(fields);
    super(400, firstError?.code ?? 'invalidValue', { values: firstError?.values, fields });
  }
}

/** Reports a failure of the disk or the file store as a 503, which the client may retry. */
export function throwServiceUnavailable(cause: unknown): never {
  throw new RequestError(503, 'serviceUnavailable', { cause });
}
