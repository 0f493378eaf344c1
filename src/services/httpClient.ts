import type { ErrorBody } from '@quadside/rules/errors/types';
import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** What a reverse proxy responds with when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface HttpRequest extends Pick<
  AxiosRequestConfig<unknown>,
  'data' | 'signal' | 'timeout' | 'onUploadProgress'
> {
  /** A path from the server's root, such as `/forums`. */
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Query parameters. Null and undefined values are omitted. */
  params?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

interface RequestContext {
  serverUrl: string;
  token: string | null;
  language: string;
}

interface HttpOutcome<Data> {
  result: ApiResult<Data>;
  /** Server time minus device time, or null if no response carried a Date header. */
  clockOffsetMs: number | null;
}

export interface HttpClient {
  /** Never rejects: every failure is returned as an ApiError. */
  send<Data>(request: HttpRequest, context: RequestContext): Promise<HttpOutcome<Data>>;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function parseResponse<Data>({ status, headers, data }: AxiosResponse<unknown>): ApiResult<Data> {
  const isHtml = String(headers['content-type']).startsWith('text/html');
  if (status < 300 && !isHtml) return { data: data as Data };
  const errorBody = (data as { error?: ErrorBody } | null)?.error;
  if (typeof errorBody?.message === 'string') {
    return { error: { ...errorBody, kind: 'server', status } };
  }
  return { error: { kind: GATEWAY_STATUSES.includes(status) ? 'offline' : 'unexpected' } };
}

function parseFailure(error: unknown): ApiError {
  if (axios.isCancel(error)) return { kind: 'cancelled' };
  if (!axios.isAxiosError(error)) return { kind: 'unexpected' };
  return { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' };
}

function measureClockOffset(response: AxiosResponse): number | null {
  const serverTime = Date.parse(String(response.headers.date));
  // The header is truncated to whole seconds, so the middle of that second is the best estimate.
  return Number.isNaN(serverTime) ? null : serverTime + 500 - Date.now();
}

export function createHttpClient(adapter?: AxiosAdapter): HttpClient {
  const instance = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    // An absolute `url` would send the bearer token to another host.
    allowAbsoluteUrls: false,
  });

  return {
    async send<Data>(request: HttpRequest, context: RequestContext): Promise<HttpOutcome<Data>> {
      try {
        const response = await instance.request({
          ...request,
          baseURL: context.serverUrl,
          headers: {
            'Accept-Language': context.language,
            ...createAuthorizationHeaders(context.token),
            ...request.headers,
          },
        });
        return { result: parseResponse(response), clockOffsetMs: measureClockOffset(response) };
      } catch (error) {
        return { result: { error: parseFailure(error) }, clockOffsetMs: null };
      }
    },
  };
}
