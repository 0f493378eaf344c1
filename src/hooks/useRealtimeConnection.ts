import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { startRealtime } from '../store/realtime/startRealtime';
import { useAppStore } from './useAppStore';

export function useRealtimeConnection(): void {
  const { socketClient } = useServices();
  const store = useAppStore();

  // A layout effect starts connecting before the screens' effects send their first requests.
  useLayoutEffect(() => startRealtime(store), [store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') socketClient.retryConnection();
    });
    return () => subscription.remove();
  }, [socketClient]);
}
