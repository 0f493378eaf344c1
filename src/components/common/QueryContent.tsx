import type { ReactNode } from 'react';
import { isUnavailable } from '../../services/apiError';
import { StatusBlock } from '../ui/StatusBlock';
import { QueryError } from './QueryError';

/** The part of an RTK Query hook's result that loading and error states depend on. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

/** A `selectFromResult` option with which a refetch renders nothing unless its result differs. */
export function selectQueryContent<Data>({
  currentData,
  error,
  isError,
}: Omit<QueryResult<Data>, 'refetch'>): Omit<QueryResult<Data>, 'refetch'> {
  return { currentData, error, isError };
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  /** Shown while loading, in place of the spinner. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Returns the cached data, which outlasts a failed refetch unless that was a 403 or a 404. */
export function getVisibleData<Data>(query: QueryResult<Data>): Data | undefined {
  return isUnavailable(query.error) ? undefined : query.currentData;
}

export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.isError) return <QueryError error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <StatusBlock status="loading" />;
}
