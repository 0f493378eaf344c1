import type { OwnMembership } from '@quadside/rules/forums/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import {
  REQUEST_POLLING_INTERVAL_MS,
  useListOwnRequestsQuery,
} from '../../store/api/membershipsApi';

interface OwnRequests {
  requests: OwnMembership[];
  refetchRequests: () => unknown;
}

/** Lists the user's pending requests, polls while any remain, and reports when one is resolved. */
export function useOwnRequests(onResolved: () => unknown): OwnRequests {
  const { data, refetch } = useListOwnRequestsQuery(undefined, { refetchOnFocus: true });
  const requests = data?.items ?? [];
  const requestCount = requests.length;
  const isFocused = useIsFocused();
  useRefetchOnReturn(refetch);

  // A second subscription, because whether to poll depends on the result of the first.
  useListOwnRequestsQuery(undefined, {
    skip: requestCount === 0 || !isFocused,
    pollingInterval: REQUEST_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: false,
  });

  const previousCount = useRef(requestCount);
  useEffect(() => {
    if (requestCount < previousCount.current) onResolved();
    previousCount.current = requestCount;
  }, [requestCount, onResolved]);

  return { requests, refetchRequests: refetch };
}
