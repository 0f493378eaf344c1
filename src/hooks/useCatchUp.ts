import { useEffect, useEffectEvent } from 'react';
import { subscribeToReconnection } from '../store/subscribeToReconnection';
import { useAppStore } from './useAppStore';

/** Turns off the default refetch, which drops every page but the first. Combine with useCatchUp. */
export const MANUAL_CATCH_UP = { refetchOnReconnect: false };

/** Calls `catchUp` whenever events may have been missed. */
export function useCatchUp(catchUp: () => unknown): void {
  const store = useAppStore();
  const onReconnect = useEffectEvent(catchUp);
  useEffect(() => subscribeToReconnection(store, () => onReconnect()), [store]);
}
