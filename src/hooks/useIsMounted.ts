import { useCallback, useEffect, useRef } from 'react';

/** Returns a function for a callback that can outlive its component, such as a slow response's. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return useCallback(() => isMounted.current, []);
}
