import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from './useAppStore';

/** True while the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
