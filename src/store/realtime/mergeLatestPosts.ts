import type { Page } from '@quadside/rules/common/pagination';
import type { Post } from '@quadside/rules/posts/types';
import { addFeedPost, replaceFeedPost } from '../api/feedPages';
import { buildFeedRequest, postsApi, type FeedKey } from '../api/postsApi';
import { sendRequest } from '../api/sendRequest';
import type { RealtimeThunk } from './types';

/**
 * Merges the server's first page into a cached feed, whose later pages stay. If that page does not
 * reach back to `newestCachedSequence`, the feed is reloaded instead.
 */
export function mergeLatestPosts(feedKey: FeedKey, newestCachedSequence: number): RealtimeThunk {
  return async (dispatch) => {
    const { data: page } = await dispatch(sendRequest<Page<Post>>(buildFeedRequest(feedKey, null)));
    if (!page) return;
    if (page.nextCursor && page.items.every(({ sequence }) => sequence > newestCachedSequence)) {
      dispatch(postsApi.util.invalidateTags([{ type: 'Feed', id: feedKey.forumId }]));
      return;
    }
    dispatch(
      postsApi.util.updateQueryData('listPosts', feedKey, (feed) => {
        for (const post of page.items) {
          replaceFeedPost(feed, feedKey.filter, post);
          addFeedPost(feed, feedKey.filter, post);
        }
      }),
    );
  };
}
