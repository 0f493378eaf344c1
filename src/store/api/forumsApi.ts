import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { CreateForumInput, UpdateForumInput } from '@quadside/rules/forums/schemas';
import type { Forum, ForumSearchResult } from '@quadside/rules/forums/types';
import { baseApi } from './baseApi';
import { flattenPages, pagedQueryOptions, patchPagedItem, type Cursor } from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { dispatchOnSuccess } from './runOnSuccess';

export const forumsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Forum', 'ForumList'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listForums: build.infiniteQuery<Page<Forum>, void, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ pageParam }) => ({
          url: '/forums',
          params: { cursor: pageParam, limit: MAX_PAGE_SIZE },
        }),
        providesTags: ['ForumList'],
      }),
      searchForums: build.infiniteQuery<Page<ForumSearchResult>, string, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/forums/search',
          params: { q: queryArg, cursor: pageParam },
        }),
      }),
      getForum: build.query<Forum, string>({
        query: (forumId) => ({ url: `/forums/${forumId}` }),
        providesTags: (_forum, _error, forumId) => [{ type: 'Forum', id: forumId }],
      }),
      createForum: build.mutation<Forum, CreateForumInput>({
        query: (data) => ({ url: '/forums', method: 'POST', data }),
        invalidatesTags: ['ForumList'],
      }),
      updateForum: build.mutation<Forum, UpdateForumInput & { forumId: string }>({
        query: ({ forumId, ...data }) => ({ url: `/forums/${forumId}`, method: 'PATCH', data }),
        onQueryStarted: dispatchOnSuccess(cacheForum),
      }),
      renewJoinCode: build.mutation<Forum, string>({
        query: (forumId) => ({ url: `/forums/${forumId}/join-code`, method: 'POST' }),
        onQueryStarted: dispatchOnSuccess(cacheForum),
      }),
      setClassArchived: build.mutation<Forum, { forumId: string; isArchived: boolean }>({
        query: ({ forumId, isArchived }) => ({
          url: `/forums/${forumId}/archive`,
          method: isArchived ? 'PUT' : 'DELETE',
        }),
        onQueryStarted: dispatchOnSuccess(cacheForum),
        invalidatesTags: ['ForumList'],
      }),
      markForumRead: build.mutation<Forum, { forumId: string; sequence: number }>({
        query: ({ forumId, ...data }) => ({ url: `/forums/${forumId}/read`, method: 'PUT', data }),
        onQueryStarted: dispatchOnSuccess(cacheForum),
      }),
    }),
  });

/** Writes `forum` to its own cache entry only. */
export function setForumEntry(forum: Forum): CacheThunk {
  return (dispatch) =>
    dispatch(
      forumsApi.util.upsertQueryEntries([
        { endpointName: 'getForum', arg: forum.id, value: forum },
      ]),
    );
}

/** Writes `forum` to its own cache entry and to its row on Home. */
export function cacheForum(forum: Forum): CacheThunk {
  const { updateQueryData } = forumsApi.util;
  return (dispatch) => {
    dispatch(setForumEntry(forum));
    dispatch(
      updateQueryData('listForums', undefined, (forums) =>
        patchPagedItem(forums, ({ id }) => id === forum.id, forum),
      ),
    );
  };
}

/** Applies `update` once to a forum's own cache entry and to its row on Home. */
export function updateCachedForum(forumId: string, update: (forum: Forum) => void): CacheThunk {
  const { updateQueryData } = forumsApi.util;
  return (dispatch) => {
    dispatch(updateQueryData('getForum', forumId, update));
    dispatch(
      updateQueryData('listForums', undefined, (forums) => {
        const forum = flattenPages(forums).find(({ id }) => id === forumId);
        if (forum) update(forum);
      }),
    );
  };
}

/** Like updateCachedForum, but repeats the idempotent `update` after any request in flight. */
export function patchForum(forumId: string, update: (forum: Forum) => void): CacheThunk {
  const { getRunningQueryThunk } = forumsApi.util;
  return patchCachedList(
    updateCachedForum(forumId, update),
    getRunningQueryThunk('getForum', forumId),
    getRunningQueryThunk('listForums', undefined),
  );
}

export const {
  useCreateForumMutation,
  useGetForumQuery,
  useListForumsInfiniteQuery,
  useMarkForumReadMutation,
  useRenewJoinCodeMutation,
  useSearchForumsInfiniteQuery,
  useSetClassArchivedMutation,
  useUpdateForumMutation,
} = forumsApi;
