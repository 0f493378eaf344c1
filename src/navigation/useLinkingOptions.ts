import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServerUrl } from '../hooks/useServerUrl';
import { linkDeferred } from '../store/pendingLinkSlice';
import { selectIsSignedIn } from '../store/sessionSlice';
import { linking, isDeferrablePath } from './linking';
import type { AppStackParamList } from './types';

/** Also accepts the server's own URLs, and defers a link that arrives while signed out. */
export function useLinkingOptions(): LinkingOptions<AppStackParamList> {
  const store = useAppStore();
  const serverUrl = useServerUrl();

  return useMemo(
    () => ({
      ...linking,
      prefixes: [...linking.prefixes, ...(serverUrl ? [serverUrl] : [])],
      getStateFromPath(path, config) {
        if (selectIsSignedIn(store.getState()) || !isDeferrablePath(path)) {
          return linking.getStateFromPath?.(path, config);
        }
        store.dispatch(linkDeferred({ path: path.startsWith('/') ? path : `/${path}` }));
        return undefined;
      },
    }),
    [serverUrl, store],
  );
}
