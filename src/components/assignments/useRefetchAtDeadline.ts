import type { Assignment } from '@quadside/rules/assignments/types';
import { useRefetchPostAt } from '../../hooks/useRefetchPostAt';

export function useRefetchAtDeadline(postId: string, assignment: Assignment | undefined): void {
  useRefetchPostAt(
    postId,
    assignment?.state === 'open' ? assignment.deadline : (assignment?.sealExpiresAt ?? null),
  );
}
