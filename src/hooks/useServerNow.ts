import { MINUTE_MS } from '@quadside/rules/common/durations';
import { useEffect, useReducer } from 'react';
import { selectClockOffsetMs } from '../store/connectionSlice';
import { useAppSelector } from './useAppStore';

/** Returns the current time on the server's clock, and re-renders every `refreshIntervalMs`. */
export function useServerNow(refreshIntervalMs = MINUTE_MS): Date {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, refreshIntervalMs);
    return () => clearInterval(timer);
  }, [refreshIntervalMs]);

  return new Date(Date.now() + clockOffsetMs);
}
