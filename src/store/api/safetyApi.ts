import type { Page } from '@quadside/rules/common/pagination';
import type { BlockChange } from '@quadside/rules/realtime/safety';
import type { NewReport } from '@quadside/rules/safety/schemas';
import type { BlockedUser, ReportedContent } from '@quadside/rules/safety/types';
import { baseApi } from './baseApi';
import { patchConversation } from './conversationsApi';
import { pagedQueryOptions, type Cursor } from './pagination';
import type { CacheThunk } from './patchCachedList';
import { dispatchOnSuccess } from './runOnSuccess';

export interface ReportTarget {
  type: 'post' | 'comment' | 'message';
  id: string;
}

/** The list of reports, and the forum, which holds their count. */
export function getReportTags(forumId: string): { type: 'Reports' | 'Forum'; id: string }[] {
  return [
    { type: 'Reports', id: forumId },
    { type: 'Forum', id: forumId },
  ];
}

export const safetyApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Blocks', 'Reports', 'Forum'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockedUsers: build.infiniteQuery<Page<BlockedUser>, void, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
        providesTags: ['Blocks'],
      }),
      setBlocked: build.mutation<BlockChange, Pick<BlockChange, 'userId' | 'isBlocked'>>({
        query: ({ userId, isBlocked }) => ({
          url: `/blocks/${userId}`,
          method: isBlocked ? 'PUT' : 'DELETE',
        }),
        onQueryStarted: dispatchOnSuccess(receiveBlockChange),
      }),
      sendReport: build.mutation<unknown, ReportTarget & NewReport>({
        query: ({ type, id, ...data }) => ({ url: `/${type}s/${id}/report`, method: 'PUT', data }),
      }),
      listReportedContent: build.infiniteQuery<Page<ReportedContent>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg: forumId, pageParam }) => ({
          url: `/forums/${forumId}/reports`,
          params: { cursor: pageParam },
        }),
        providesTags: (_page, _error, forumId) => [{ type: 'Reports', id: forumId }],
      }),
      dismissReports: build.mutation<unknown, { forumId: string; contentId: string }>({
        query: ({ forumId, contentId }) => ({
          url: `/forums/${forumId}/reports/${contentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: (_result, error, { forumId }) => (error ? [] : getReportTags(forumId)),
      }),
    }),
  });

export function receiveBlockChange({ conversationId, isBlocked }: BlockChange): CacheThunk {
  return (dispatch) => {
    dispatch(safetyApi.util.invalidateTags(['Blocks']));
    if (conversationId === null) return;
    dispatch(
      patchConversation(conversationId, (conversation) => {
        conversation.isBlocked = isBlocked;
      }),
    );
  };
}

export const {
  useListBlockedUsersInfiniteQuery,
  useSetBlockedMutation,
  useSendReportMutation,
  useListReportedContentInfiniteQuery,
  useDismissReportsMutation,
} = safetyApi;
