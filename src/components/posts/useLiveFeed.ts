import type { Post } from '@quadside/rules/posts/types';
import { useMemo } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { MANUAL_CATCH_UP, useCatchUp } from '../../hooks/useCatchUp';
import { omitHeldBackPosts, revealHeldBackPosts } from '../../store/api/feedPages';
import { postsApi, useListPostsInfiniteQuery, type FeedKey } from '../../store/api/postsApi';
import { mergeLatestPosts } from '../../store/realtime/mergeLatestPosts';
import type { PagedQueryResult } from '../common/PagedList';

interface LiveFeed {
  /** Its data omits the posts that are held back. */
  query: PagedQueryResult<Post>;
  newPostCount: number;
  revealNewPosts: () => void;
}

/** Reads a feed in which posts that arrive later are held back until the user asks for them. */
export function useLiveFeed(feedKey: FeedKey): LiveFeed {
  const dispatch = useAppDispatch();
  const query = useListPostsInfiniteQuery(feedKey, MANUAL_CATCH_UP);
  const feed = query.currentData;
  const shownFeed = useMemo(() => feed && omitHeldBackPosts(feed), [feed]);
  const latestPosts = feed?.pages[0]?.items ?? [];

  useCatchUp(async () => {
    const [newestPost] = latestPosts;
    if (!newestPost || query.isError) await query.refetch();
    else await dispatch(mergeLatestPosts(feedKey, newestPost.sequence));
  });

  return {
    query: { ...query, currentData: shownFeed },
    newPostCount: latestPosts.length - (shownFeed?.pages[0]?.items.length ?? 0),
    revealNewPosts: () =>
      dispatch(postsApi.util.updateQueryData('listPosts', feedKey, revealHeldBackPosts)),
  };
}
