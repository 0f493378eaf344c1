import type { Forum } from '@quadside/rules/forums/types';
import { useGetForumQuery } from '../../store/api/forumsApi';

export function useCachedForum(forumId: string): Forum | undefined {
  return useGetForumQuery(forumId, { refetchOnMountOrArgChange: false }).currentData;
}
