import type { ErrorBody } from '@quadside/rules/errors/types';

/** The server refused the request. */
interface ServerError extends ErrorBody {
  kind: 'server';
  status: number;
}

/** No API response arrived. `unexpected` means that something else, such as a proxy, responded. */
interface TransportError {
  kind: 'offline' | 'timeout' | 'cancelled' | 'unexpected';
}

export type ApiError = ServerError | TransportError;

/** Narrows a caught value, or the `error` of an RTK Query hook, to an ApiError. */
export function toApiError(error: unknown): ApiError {
  if (typeof error !== 'object' || error === null) return { kind: 'unexpected' };
  if ('kind' in error) return error as ApiError;
  return { kind: 'name' in error && error.name === 'AbortError' ? 'cancelled' : 'unexpected' };
}

/** False if the server would refuse the same request again. */
export function isRetryable(error: ApiError): boolean {
  return error.kind !== 'server' || error.status === 429 || error.status >= 500;
}

/** True if the same request can succeed later, if necessary after signing in again. */
export function isResumable(error: ApiError): boolean {
  return isRetryable(error) || (error.kind === 'server' && error.status === 401);
}

/** True if the resource is gone or hidden, in which case its cached copy must not be shown. */
export function isUnavailable(error: unknown): boolean {
  const apiError = toApiError(error);
  return apiError.kind === 'server' && (apiError.status === 403 || apiError.status === 404);
}

/** True if the server refused the id in the request's path, as it does for a truncated link. */
export function hasMalformedId(error: unknown): boolean {
  const apiError = toApiError(error);
  return apiError.kind === 'server' && apiError.fields?.id !== undefined;
}
