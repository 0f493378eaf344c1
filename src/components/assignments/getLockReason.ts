import type { Assignment } from '@quadside/rules/assignments/types';

type LockReason = 'classArchived' | 'stillOpen' | 'uploading' | 'lateAnswerAllowed';

/** Returns why a student who is refused with `availableAfterDeadline` could still hand in. */
export function getLockReason({ handInRefusal, state, sealExpiresAt }: Assignment): LockReason {
  if (handInRefusal === 'classArchived') return 'classArchived';
  if (state === 'open') return 'stillOpen';
  return sealExpiresAt ? 'uploading' : 'lateAnswerAllowed';
}
