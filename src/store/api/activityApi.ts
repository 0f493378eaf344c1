import type { SeenActivityInput } from '@quadside/rules/activity/schemas';
import {
  MAX_UNSEEN_ACTIVITY_COUNT,
  type Activity,
  type UnseenActivity,
} from '@quadside/rules/activity/types';
import type { Page } from '@quadside/rules/common/pagination';
import { baseApi } from './baseApi';
import { insertPagedItem, pagedQueryOptions, removePagedItem, type Cursor } from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { dispatchOnSuccess } from './runOnSuccess';

export const activityApi = baseApi.enhanceEndpoints({ addTagTypes: ['Activity'] }).injectEndpoints({
  endpoints: (build) => ({
    listActivity: build.infiniteQuery<Page<Activity>, void, Cursor>({
      infiniteQueryOptions: pagedQueryOptions,
      query: ({ pageParam }) => ({ url: '/activity', params: { cursor: pageParam } }),
      providesTags: ['Activity'],
    }),
    getUnseenActivity: build.query<UnseenActivity, void>({
      query: () => ({ url: '/activity/unseen' }),
      providesTags: ['Activity'],
    }),
    markActivitySeen: build.mutation<UnseenActivity, SeenActivityInput>({
      query: (data) => ({ url: '/activity/seen', method: 'PUT', data }),
      onQueryStarted: dispatchOnSuccess(replaceUnseenActivity),
    }),
  }),
});

const { updateQueryData, getRunningQueryThunk } = activityApi.util;

export function replaceUnseenActivity(unseen: UnseenActivity): CacheThunk {
  return updateQueryData('getUnseenActivity', undefined, () => unseen);
}

export function insertActivity(activity: Activity): CacheThunk {
  const { id, path } = activity;
  const listPatch = updateQueryData('listActivity', undefined, (data) => {
    removePagedItem(data, (item) => item.id === id);
    insertPagedItem(data, activity, 'start');
  });
  const unseenPatch = updateQueryData('getUnseenActivity', undefined, ({ items }) => {
    const otherItems = items.filter((item) => item.id !== id);
    return { items: [{ id, path }, ...otherItems].slice(0, MAX_UNSEEN_ACTIVITY_COUNT) };
  });
  return (dispatch) => {
    dispatch(patchCachedList(listPatch, getRunningQueryThunk('listActivity', undefined)));
    dispatch(patchCachedList(unseenPatch, getRunningQueryThunk('getUnseenActivity', undefined)));
  };
}

export const {
  useListActivityInfiniteQuery,
  useGetUnseenActivityQuery,
  useMarkActivitySeenMutation,
} = activityApi;
