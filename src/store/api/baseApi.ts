import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '../../services/apiError';
import type { ApiResult, HttpRequest } from '../../services/httpClient';
import { sendRequest } from './sendRequest';

export type ApiDispatch = BaseQueryApi['dispatch'];

/** For `initiate`. It joins a request in flight, so await that first if it may be outdated. */
export const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };

const baseQuery: BaseQueryFn<HttpRequest, unknown, ApiError> = (request, { dispatch, signal }) =>
  dispatch<Promise<ApiResult<unknown>>>(sendRequest({ signal, ...request }));

/** Each resource adds its tag types with `enhanceEndpoints` and its routes with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  // A screen paints its cached copy at once and revalidates it in the background.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: 10 * 60,
  endpoints: () => ({}),
});
