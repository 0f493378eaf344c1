import type { Assignment } from '@quadside/rules/assignments/types';
import { SECOND_MS } from '@quadside/rules/common/durations';
import { useServerNow } from '../../hooks/useServerNow';
import { useGetPostQuery } from '../../store/api/postsApi';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Only the server ends an assignment, so from the deadline on this asks until it reports so. */
export function useRefetchAtDeadline(postId: string, assignment: Assignment | undefined): void {
  const now = useServerNow(CHECK_INTERVAL_MS);
  const isOverdue = assignment?.state === 'open' && now >= new Date(assignment.deadline);
  useGetPostQuery(postId, { skip: !isOverdue, pollingInterval: CHECK_INTERVAL_MS });
}
