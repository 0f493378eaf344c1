import { MAX_PAGE_SIZE, type Page } from '@quadside/rules/common/pagination';
import type { Post } from '@quadside/rules/posts/types';
import { addFeedPost, replaceFeedPost } from '../api/feedPages';
import { flattenPages, removePagedItem } from '../api/pagination';
import { applyRemovals, buildFeedRequest, postsApi, type FeedKey } from '../api/postsApi';
import { sendRequest } from '../api/sendRequest';
import type { RealtimeThunk } from './types';

/**
 * Replaces each of `cachedPosts` that `page` covers, or removes it if it no longer matches the
 * feed's filter, then repeats with the following pages until all of them are covered.
 */
function refreshCachedPosts(
  feedKey: FeedKey,
  cachedPosts: Post[],
  page: Page<Post>,
): RealtimeThunk {
  const minSequence = page.nextCursor ? (page.items.at(-1)?.sequence ?? 0) : 0;
  const coveredPosts = cachedPosts.filter(({ sequence }) => sequence >= minSequence);
  const olderPosts = cachedPosts.filter(({ sequence }) => sequence < minSequence);
  return async (dispatch) => {
    dispatch(applyRemovals(page.items));
    dispatch(
      postsApi.util.updateQueryData('listPosts', feedKey, (feed) => {
        for (const { id: postId } of coveredPosts) {
          const post = page.items.find(({ id }) => id === postId);
          if (post) replaceFeedPost(feed, feedKey.filter, post);
          else removePagedItem(feed, ({ id }) => id === postId);
        }
      }),
    );
    if (olderPosts.length === 0) return;

    const limit = Math.min(olderPosts.length, MAX_PAGE_SIZE);
    const request = buildFeedRequest(feedKey, page.nextCursor, limit);
    const { data: nextPage } = await dispatch(sendRequest<Page<Post>>(request));
    if (nextPage) await dispatch(refreshCachedPosts(feedKey, olderPosts, nextPage));
  };
}

/**
 * Adds the server's newest posts to a cached feed and refreshes every page of it in place. If the
 * first page does not reach back to `newestCachedSequence`, the feed is reloaded instead.
 */
export function mergeLatestPosts(feedKey: FeedKey, newestCachedSequence: number): RealtimeThunk {
  return async (dispatch, getState) => {
    // Read before the request, so that its response undoes no event that arrives in the meantime.
    const { data: cachedFeed } = postsApi.endpoints.listPosts.select(feedKey)(getState());
    const cachedPosts = flattenPages(cachedFeed);
    const { data: page } = await dispatch(sendRequest<Page<Post>>(buildFeedRequest(feedKey, null)));
    if (!page) return;
    if (page.nextCursor && page.items.every(({ sequence }) => sequence > newestCachedSequence)) {
      dispatch(postsApi.util.invalidateTags([{ type: 'Feed', id: feedKey.forumId }]));
      return;
    }
    const newPosts = page.items.filter((post) => !cachedPosts.some(({ id }) => id === post.id));
    dispatch(
      postsApi.util.updateQueryData('listPosts', feedKey, (feed) => {
        for (const post of newPosts) addFeedPost(feed, feedKey.filter, post);
      }),
    );
    await dispatch(refreshCachedPosts(feedKey, cachedPosts, page));
  };
}
