import type { Reply } from './types';

/** A thread is sorted by this rank, and then by sequence. It equals comments.list_rank. */
export function getListRank(reply: Reply | null | undefined): number {
  if (reply?.endorsed) return 0;
  return reply?.accepted ? 1 : 2;
}
