import { selectIsOffline, selectIsSocketConnected } from './connectionSlice';
import type { AppStore } from './createAppStore';
import { subscribeToSelector } from './subscribeToSelector';

/** Calls `listener` when the server is reachable again, and whenever the socket connects. */
export function subscribeToReconnection(store: AppStore, listener: () => void): () => void {
  const unsubscribeFunctions = [
    subscribeToSelector(store, selectIsOffline, (isOffline) => !isOffline && listener()),
    subscribeToSelector(store, selectIsSocketConnected, (isConnected) => isConnected && listener()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
