import type { Forum } from '@quadside/rules/forums/types';
import type { Post } from '@quadside/rules/posts/types';
import type { UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { isUnavailable } from '../../services/apiError';
import type { StorageOwner } from '../accountStorage';
import { baseApi } from '../api/baseApi';
import { flattenPages, type PagedData } from '../api/pagination';
import type { AppThunk } from '../appThunk';
import type { CachedQuery } from './cacheStorage';
import { storedEndpoints } from './storedEndpoints';

type QueryStates = ReturnType<typeof baseApi.reducer>['queries'];
type QueryState = NonNullable<QueryStates[string]>;

/** The `fulfilledTimeStamp` of a restored query. Its first reader always refetches it. */
export const RESTORED_TIMESTAMP = 0;

function restoreQueries(queries: CachedQuery[]): UnknownAction {
  // The type of baseApi does not know the endpoints that are injected into it.
  const action: UnknownAction = baseApi.util.upsertQueryEntries(queries as never[]);
  return { ...action, meta: { ...(action.meta as object), timestamp: RESTORED_TIMESTAMP } };
}

export function loadCache(owner: StorageOwner): AppThunk {
  return async (dispatch, _getState, { cacheStorage }) => {
    // An unreadable cache must not prevent the session from starting.
    dispatch(restoreQueries(await cacheStorage.openCache(owner).catch(() => [])));
  };
}

function evictComments(postId: string): AppThunk<void> {
  return (_dispatch, _getState, { cacheStorage }) => {
    for (const [cacheKey, { endpointName, arg }] of cacheStorage.listQueries()) {
      if (endpointName === 'listComments' && arg === postId) cacheStorage.setQuery(cacheKey, null);
    }
  };
}

/** No event reports a membership that ended while the app was closed or offline. */
function evictUnlistedForums(cacheKey: string, forumList: PagedData<Forum>): AppThunk<void> {
  return (dispatch, _getState, { cacheStorage }) => {
    if (forumList.pages.at(-1)?.nextCursor !== null) return;
    const listedIds = new Set(flattenPages(forumList).map(({ id }) => id));
    const storedList = cacheStorage.getQuery(cacheKey)?.value as PagedData<Forum> | undefined;
    for (const { id } of flattenPages(storedList)) {
      if (!listedIds.has(id)) dispatch(evictForum(id));
    }
  };
}

function storeQuery(cacheKey: string, query: QueryState, previousData: unknown): AppThunk<void> {
  return (dispatch, _getState, { cacheStorage }) => {
    const { endpointName = '', originalArgs: arg, data, error, fulfilledTimeStamp } = query;
    const endpoint = storedEndpoints[endpointName];
    if (endpointName === 'getForum' && isUnavailable(error)) dispatch(evictForum(String(arg)));
    if (!endpoint || data === undefined) return;
    if (endpointName === 'getPost' && (data as Post).deleted) dispatch(evictComments(String(arg)));
    if (isUnavailable(error)) return cacheStorage.setQuery(cacheKey, null);
    // A pending or failed request keeps its earlier data, even data that the server has refused.
    if (query.status !== QueryStatus.fulfilled && data === previousData) return;

    const isRestored = fulfilledTimeStamp === RESTORED_TIMESTAMP;
    if (isRestored && data === cacheStorage.getQuery(cacheKey)?.value) return;
    if (endpointName === 'listForums') {
      dispatch(evictUnlistedForums(cacheKey, data as PagedData<Forum>));
    }
    cacheStorage.setQuery(cacheKey, {
      endpointName,
      arg,
      value: endpoint.trimData?.(data) ?? data,
    });
  };
}

/**
 * Stores the queries that changed. An unused query that RTK Query has dropped is replaced by its
 * stored copy, so it stays readable offline and keeps receiving edits and deletions.
 */
export function syncCache(previous: QueryStates, current: QueryStates): AppThunk<void> {
  return (dispatch, _getState, { cacheStorage }) => {
    for (const [cacheKey, query] of Object.entries(current)) {
      if (!query || query === previous[cacheKey]) continue;
      dispatch(storeQuery(cacheKey, query, previous[cacheKey]?.data));
    }
    const droppedQueries = Object.keys(previous)
      .filter((cacheKey) => !(cacheKey in current))
      .flatMap((cacheKey) => cacheStorage.getQuery(cacheKey) ?? []);
    if (droppedQueries.length > 0) dispatch(restoreQueries(droppedQueries));
  };
}

/** Deletes the stored copies of a forum, of its feeds and of its posts, when a membership ends. */
export function evictForum(forumId: string): AppThunk<void> {
  return (_dispatch, _getState, { cacheStorage }) => {
    const queries = cacheStorage.listQueries();
    const postIds = queries
      .flatMap(([, { endpointName, value }]) => (endpointName === 'getPost' ? [value as Post] : []))
      .filter((post) => post.forumId === forumId)
      .map((post) => post.id);
    for (const [cacheKey] of queries) {
      // A cache key contains the query's argument as JSON.
      const belongsToForum = [forumId, ...postIds].some((id) =>
        cacheKey.includes(JSON.stringify(id)),
      );
      if (belongsToForum) cacheStorage.setQuery(cacheKey, null);
    }
  };
}
