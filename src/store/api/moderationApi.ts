import type { Page } from '@quadside/rules/common/pagination';
import type { Forum, Member } from '@quadside/rules/forums/types';
import type { PinnedPost } from '@quadside/rules/moderation/types';
import { getPostPreview } from '@quadside/rules/posts/content';
import type { Post } from '@quadside/rules/posts/types';
import type { HttpRequest } from '../../services/httpClient';
import { baseApi } from './baseApi';
import { cacheForum } from './forumsApi';
import { patchCachedList, type CacheThunk } from './patchCachedList';
import { cachePost } from './postsApi';
import { dispatchOnSuccess, runOnSuccess } from './runOnSuccess';

const MENTION_CANDIDATE_COUNT = 10;

function buildToggleRequest(url: string, isEnabled: boolean): HttpRequest {
  return { url, method: isEnabled ? 'PUT' : 'DELETE' };
}

const moderationApi = baseApi.enhanceEndpoints({ addTagTypes: ['Feed'] }).injectEndpoints({
  endpoints: (build) => ({
    listPinnedPosts: build.query<Page<PinnedPost>, string>({
      query: (forumId) => ({ url: `/forums/${forumId}/pins` }),
      providesTags: (_pins, _error, forumId) => [{ type: 'Feed', id: forumId }],
    }),
    listMentionCandidates: build.query<Page<Member>, { forumId: string; searchText: string }>({
      query: ({ forumId, searchText }) => ({
        url: `/forums/${forumId}/members`,
        params: { q: searchText, limit: MENTION_CANDIDATE_COUNT },
      }),
    }),
    setPostPinned: build.mutation<Post, { postId: string; isPinned: boolean }>({
      query: ({ postId, isPinned }) => buildToggleRequest(`/posts/${postId}/pin`, isPinned),
      onQueryStarted: (_input, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, (post) => {
          dispatch(cachePost(post));
          dispatch(updatePinnedPosts(post));
        }),
    }),
    setCommentsLocked: build.mutation<Post, { postId: string; isLocked: boolean }>({
      query: ({ postId, isLocked }) => buildToggleRequest(`/posts/${postId}/lock`, isLocked),
      onQueryStarted: dispatchOnSuccess(cachePost),
    }),
    setForumMuted: build.mutation<Forum, { forumId: string; isMuted: boolean }>({
      query: ({ forumId, isMuted }) => buildToggleRequest(`/forums/${forumId}/mute`, isMuted),
      onQueryStarted: dispatchOnSuccess(cacheForum),
    }),
  }),
});

/** Adds, updates or removes `post` in the cached list of its forum's pinned posts. */
export function updatePinnedPosts(post: Post): CacheThunk {
  const { id, forumId, pinnedAt } = post;
  const { updateQueryData, getRunningQueryThunk } = moderationApi.util;
  const patch = updateQueryData('listPinnedPosts', forumId, (pins) => {
    pins.items = pins.items.filter((pin) => pin.id !== id);
    if (pinnedAt) pins.items.push({ id, pinnedAt, preview: getPostPreview(post) });
    pins.items.sort((first, second) => second.pinnedAt.localeCompare(first.pinnedAt));
  });
  return patchCachedList(patch, getRunningQueryThunk('listPinnedPosts', forumId));
}

export const {
  useListMentionCandidatesQuery,
  useListPinnedPostsQuery,
  useSetCommentsLockedMutation,
  useSetForumMutedMutation,
  useSetPostPinnedMutation,
} = moderationApi;
