import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Calls `refetch` when the user navigates back to this screen, which stayed mounted meanwhile. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);

  useEffect(() => {
    if (isFocused && !wasFocused.current) refetch();
    wasFocused.current = isFocused;
  }, [isFocused, refetch]);
}
