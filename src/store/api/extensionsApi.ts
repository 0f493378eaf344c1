import type { Page } from '@quadside/rules/common/pagination';
import type { ExtensionGrant, NewExtensionRequest } from '@quadside/rules/extensions/schemas';
import type { ExtensionSummary, StudentExtension } from '@quadside/rules/extensions/types';
import { baseApi } from './baseApi';
import { pagedQueryOptions, type Cursor } from './pagination';

interface ExtensionKey {
  postId: string;
  userId: string;
}

function getExtensionUrl({ postId, userId }: ExtensionKey): string {
  return `/posts/${postId}/extensions/${userId}`;
}

export function getExtensionTags(postId: string): { type: 'Extensions'; id: string }[] {
  return [{ type: 'Extensions', id: postId }];
}

export const extensionsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Extensions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listExtensions: build.infiniteQuery<Page<StudentExtension>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: postId, pageParam }) => ({
          url: `/posts/${postId}/extensions`,
          params: { cursor: pageParam },
        }),
        providesTags: (_pages, _error, postId) => getExtensionTags(postId),
      }),
      getExtensionSummary: build.query<ExtensionSummary, string>({
        query: (postId) => ({ url: `/posts/${postId}/extension-summary` }),
        providesTags: (_summary, _error, postId) => getExtensionTags(postId),
      }),
      getStudentExtension: build.query<StudentExtension, ExtensionKey>({
        query: (key) => ({ url: getExtensionUrl(key) }),
        providesTags: (_extension, _error, { postId }) => getExtensionTags(postId),
      }),
      grantExtension: build.mutation<StudentExtension, ExtensionKey & ExtensionGrant>({
        query: ({ postId, userId, ...data }) => ({
          url: getExtensionUrl({ postId, userId }),
          method: 'PUT',
          data,
        }),
        invalidatesTags: (_extension, error, { postId }) => (error ? [] : getExtensionTags(postId)),
      }),
      withdrawExtension: build.mutation<void, ExtensionKey>({
        query: (key) => ({ url: getExtensionUrl(key), method: 'DELETE' }),
        invalidatesTags: (_result, _error, { postId }) => getExtensionTags(postId),
      }),
      declineExtensionRequest: build.mutation<void, ExtensionKey>({
        query: (key) => ({ url: `${getExtensionUrl(key)}/decline`, method: 'POST' }),
        invalidatesTags: (_result, _error, { postId }) => getExtensionTags(postId),
      }),
      requestExtension: build.mutation<StudentExtension, NewExtensionRequest & { postId: string }>({
        query: ({ postId, ...data }) => ({
          url: `/posts/${postId}/extension-request`,
          method: 'PUT',
          data,
        }),
        invalidatesTags: (_extension, error, { postId }) => (error ? [] : getExtensionTags(postId)),
      }),
    }),
  });

export const {
  useListExtensionsInfiniteQuery,
  useGetExtensionSummaryQuery,
  useGetStudentExtensionQuery,
  useGrantExtensionMutation,
  useWithdrawExtensionMutation,
  useDeclineExtensionRequestMutation,
  useRequestExtensionMutation,
} = extensionsApi;
