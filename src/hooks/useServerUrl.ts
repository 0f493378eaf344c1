import { useServices } from '../contexts/ServicesContext';
import { selectServerUrl } from '../store/preferencesSlice';
import { useAppSelector } from './useAppStore';

/** Returns the server's URL without a trailing slash, or null until the user has entered one. */
export function useServerUrl(): string | null {
  const { defaultServerUrl } = useServices();
  return useAppSelector((state) => selectServerUrl(state, defaultServerUrl));
}
