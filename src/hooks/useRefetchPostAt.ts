import { SECOND_MS } from '@quadside/rules/common/durations';
import { useGetPostQuery } from '../store/api/postsApi';
import { useServerNow } from './useServerNow';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Only the server decides that a deadline has passed, so this polls the post from `deadline` on.
 * Pass null once the post reports it.
 */
export function useRefetchPostAt(postId: string, deadline: string | null): void {
  const now = useServerNow(CHECK_INTERVAL_MS);
  const isOverdue = deadline !== null && now >= new Date(deadline);
  useGetPostQuery(postId, { skip: !isOverdue, pollingInterval: CHECK_INTERVAL_MS });
}
