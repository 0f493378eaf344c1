import type { NewPost, PostChanges } from '@quadside/rules/posts/schemas';
import { FEED_FILTERS, type FeedFilter, type Post } from '@quadside/rules/posts/types';
import type { ApiResult, HttpRequest } from '../../services/httpClient';
import { baseApi } from './baseApi';
import {
  addFeedPost,
  replaceFeedPost,
  revealHeldBackPosts,
  type Feed,
  type FeedPage,
} from './feedPages';
import { flattenPages, pagedQueryOptions, type Cursor } from './pagination';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { dispatchOnSuccess } from './runOnSuccess';
import { fetchPost } from './threadRequests';

export interface FeedKey {
  forumId: string;
  filter: FeedFilter;
}

export function buildFeedRequest(
  { forumId, filter }: FeedKey,
  cursor: Cursor,
  limit?: number,
): HttpRequest {
  return { url: `/forums/${forumId}/posts`, params: { filter, cursor, limit } };
}

export const postsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Feed', 'Post'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listPosts: build.infiniteQuery<FeedPage, FeedKey, Cursor>({
        infiniteQueryOptions: pagedQueryOptions,
        query: ({ queryArg, pageParam }) => buildFeedRequest(queryArg, pageParam),
        providesTags: (_pages, _error, { forumId }) => [{ type: 'Feed', id: forumId }],
        onQueryStarted: dispatchOnSuccess((feed) => applyRemovals(flattenPages(feed))),
      }),
      getPost: build.query<Post, string>({
        queryFn: (postId, { dispatch, signal }) =>
          dispatch<Promise<ApiResult<Post>>>(fetchPost(postId, signal)),
        providesTags: (_post, _error, postId) => [{ type: 'Post', id: postId }],
        onQueryStarted: dispatchOnSuccess(updateFeeds),
      }),
      createPost: build.mutation<Post, NewPost & { forumId: string }>({
        query: ({ forumId, ...data }) => ({
          url: `/forums/${forumId}/posts`,
          method: 'POST',
          data,
        }),
        // The refetch brings in what others posted while this post was being written.
        invalidatesTags: (post) => (post ? [{ type: 'Feed', id: post.forumId }] : []),
        onQueryStarted: dispatchOnSuccess((post) => updateFeeds(post, { isNew: true })),
      }),
      updatePost: build.mutation<Post, PostChanges & { postId: string }>({
        query: ({ postId, ...data }) => ({ url: `/posts/${postId}`, method: 'PATCH', data }),
        onQueryStarted: dispatchOnSuccess(cachePost),
      }),
      removePost: build.mutation<Post, string>({
        query: (postId) => ({ url: `/posts/${postId}`, method: 'DELETE' }),
        onQueryStarted: dispatchOnSuccess(cachePost),
      }),
    }),
  });

export function patchFeeds(
  forumId: string,
  update: (feed: Feed, filter: FeedFilter) => void,
): CacheThunk {
  return (dispatch) => {
    for (const filter of FEED_FILTERS) {
      const feedKey = { forumId, filter };
      const patch = postsApi.util.updateQueryData('listPosts', feedKey, (feed) =>
        update(feed, filter),
      );
      dispatch(patchCachedList(patch, postsApi.util.getRunningQueryThunk('listPosts', feedKey)));
    }
  };
}

function updateFeeds(post: Post, { isNew = false } = {}): CacheThunk {
  return patchFeeds(post.forumId, (feed, filter) => {
    replaceFeedPost(feed, filter, post);
    if (!isNew) return;
    addFeedPost(feed, filter, post);
    revealHeldBackPosts(feed);
  });
}

/** Applies the idempotent `update`, which mutates or replaces a post, to each cached copy. */
export function patchPost(
  { id: postId, forumId }: Pick<Post, 'id' | 'forumId'>,
  update: (post: Post) => Post | void,
): CacheThunk {
  const { updateQueryData, getRunningQueryThunk } = postsApi.util;
  return (dispatch) => {
    dispatch(
      patchCachedList(
        updateQueryData('getPost', postId, update),
        getRunningQueryThunk('getPost', postId),
      ),
    );
    dispatch(
      patchFeeds(forumId, (feed, filter) => {
        const post = flattenPages(feed).find(({ id }) => id === postId);
        if (post) replaceFeedPost(feed, filter, update(post) ?? post);
      }),
    );
  };
}

/** Replaces the own cache entry of each removed post in `posts`, whose event may have been lost. */
export function applyRemovals(posts: Post[]): CacheThunk {
  return (dispatch) => {
    for (const post of posts) {
      if (post.deleted) dispatch(postsApi.util.updateQueryData('getPost', post.id, () => post));
    }
  };
}

/** Writes `post` to its own cache entry only. */
export function setPostEntry(post: Post): CacheThunk {
  return (dispatch) =>
    dispatch(
      postsApi.util.upsertQueryEntries([{ endpointName: 'getPost', arg: post.id, value: post }]),
    );
}

/** Writes a post that the server returned to its own cache entry and to every feed that lists it. */
export function cachePost(post: Post): CacheThunk {
  return (dispatch) => {
    dispatch(setPostEntry(post));
    dispatch(updateFeeds(post));
  };
}

export const {
  useListPostsInfiniteQuery,
  useGetPostQuery,
  useCreatePostMutation,
  useUpdatePostMutation,
  useRemovePostMutation,
} = postsApi;
