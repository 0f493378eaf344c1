import { RESTORED_TIMESTAMP } from '../../store/cache/cacheThunks';
import type { QueryResult } from './QueryContent';

/**
 * For an edit form, which reads its values once. The stored copy may be weeks old, so it is used
 * only after the refetch has failed.
 */
export function hideRestoredData<Data>(
  query: QueryResult<Data> & { fulfilledTimeStamp?: number },
): QueryResult<Data> {
  const isUnconfirmed = query.fulfilledTimeStamp === RESTORED_TIMESTAMP && !query.error;
  return isUnconfirmed ? { ...query, currentData: undefined } : query;
}
