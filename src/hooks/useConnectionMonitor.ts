import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { checkConnection } from '../store/api/sendRequest';
import { selectCatchUpCount } from '../store/connectionSlice';
import type { AppStore } from '../store/createAppStore';
import { subscribeToSelector } from '../store/subscribeToSelector';
import { useAppStore } from './useAppStore';
import { useIsOffline } from './useIsOffline';

const OFFLINE_POLL_INTERVAL_MS = 5_000;

/** Drives RTK Query's `refetchOnReconnect` and `refetchOnFocus`. Returns an unsubscribe function. */
function subscribeToRefetchEvents(store: AppStore): () => void {
  return setupListeners(store.dispatch, (dispatch, actions) => {
    const unsubscribeFromStore = subscribeToSelector(store, selectCatchUpCount, () =>
      dispatch(actions.onOnline()),
    );
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? actions.onFocus() : actions.onFocusLost());
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  });
}

/** Checks the server when the network changes, and polls it for as long as it is unreachable. */
export function useConnectionMonitor(): void {
  const { connectivity } = useServices();
  const store = useAppStore();
  const isOffline = useIsOffline();

  useEffect(() => subscribeToRefetchEvents(store), [store]);

  useEffect(
    () => connectivity.subscribe(() => void store.dispatch(checkConnection())),
    [connectivity, store],
  );

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => store.dispatch(checkConnection()), OFFLINE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, store]);
}
