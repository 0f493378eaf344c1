import type { Forum } from '@quadside/rules/forums/types';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetForumQuery } from '../store/api/forumsApi';

/** Returns the forum, and requests it only if it is not cached. */
export function useCachedForum(forumId: string | undefined): Forum | undefined {
  return useGetForumQuery(forumId ?? skipToken, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({ currentData }),
  }).currentData;
}
