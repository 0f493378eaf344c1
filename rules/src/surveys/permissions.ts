import type { Survey } from './types';

export function isSurveyClosed(closesAt: Date | string | null, now: Date): boolean {
  return closesAt !== null && now >= new Date(closesAt);
}

/** Authors and moderators are no exception. */
export function canSeeTally({
  closed,
  myOptionIds,
}: Pick<Survey, 'closed' | 'myOptionIds'>): boolean {
  return closed || myOptionIds.length > 0;
}
