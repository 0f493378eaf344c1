import { useEffect, useEffectEvent } from 'react';
import { selectCatchUpCount } from '../store/connectionSlice';
import { subscribeToSelector } from '../store/subscribeToSelector';
import { useAppStore } from './useAppStore';

/** Turns off the default refetch, which drops every page but the first. Combine with useCatchUp. */
export const MANUAL_CATCH_UP = { refetchOnReconnect: false };

/** Calls `catchUp` whenever events may have been missed. */
export function useCatchUp(catchUp: () => unknown): void {
  const store = useAppStore();
  const onCatchUp = useEffectEvent(catchUp);
  useEffect(() => subscribeToSelector(store, selectCatchUpCount, () => onCatchUp()), [store]);
}
