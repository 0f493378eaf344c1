import type { Page } from '@quadside/rules/common/pagination';
import type { Post } from '@quadside/rules/posts/types';
import { addFeedPost, replaceFeedPost } from '../api/feedPages';
import { flattenPages, removePagedItem } from '../api/pagination';
import { applyRemovals, buildFeedRequest, postsApi, type FeedKey } from '../api/postsApi';
import { sendRequest } from '../api/sendRequest';
import type { RealtimeThunk } from './types';

/** Returns the cached posts that `firstPage` would list if they still matched the feed's filter. */
function findDelistedPosts(cachedPosts: Post[], firstPage: Page<Post>): Post[] {
  const minSequence = firstPage.nextCursor ? (firstPage.items.at(-1)?.sequence ?? 0) : 0;
  return cachedPosts.filter(
    (post) => post.sequence >= minSequence && !firstPage.items.some(({ id }) => id === post.id),
  );
}

/**
 * Merges the server's first page into a cached feed, whose later pages stay. If that page does not
 * reach back to `newestCachedSequence`, the feed is reloaded instead.
 */
export function mergeLatestPosts(feedKey: FeedKey, newestCachedSequence: number): RealtimeThunk {
  return async (dispatch, getState) => {
    // Read before the request, so that its response undoes no event that arrives in the meantime.
    // StoreState lacks the tag types that each resource adds to the API.
    const { data: cachedFeed } = postsApi.endpoints.listPosts.select(feedKey)(getState() as never);
    const cachedPosts = flattenPages(cachedFeed);
    const { data: page } = await dispatch(sendRequest<Page<Post>>(buildFeedRequest(feedKey, null)));
    if (!page) return;
    if (page.nextCursor && page.items.every(({ sequence }) => sequence > newestCachedSequence)) {
      dispatch(postsApi.util.invalidateTags([{ type: 'Feed', id: feedKey.forumId }]));
      return;
    }
    dispatch(applyRemovals(page.items));
    dispatch(
      postsApi.util.updateQueryData('listPosts', feedKey, (feed) => {
        for (const post of page.items) {
          if (cachedPosts.some(({ id }) => id === post.id)) {
            replaceFeedPost(feed, feedKey.filter, post);
          } else {
            addFeedPost(feed, feedKey.filter, post);
          }
        }
        for (const post of findDelistedPosts(cachedPosts, page)) {
          removePagedItem(feed, ({ id }) => id === post.id);
        }
      }),
    );
  };
}
