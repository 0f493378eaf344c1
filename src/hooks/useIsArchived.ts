import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetForumQuery } from '../store/api/forumsApi';

/** Whether the forum is an archived, and so read-only, class. False until the forum has loaded. */
export function useIsArchived(forumId: string | undefined): boolean {
  return useGetForumQuery(forumId ?? skipToken, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({ isArchived: Boolean(currentData?.archivedAt) }),
  }).isArchived;
}
