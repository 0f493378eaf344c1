import { getPathFromState, useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActionListener } from '../hooks/useActionListener';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector, useAppStore } from '../hooks/useAppStore';
import { linkDeferred, pendingLinkCleared, selectPendingLink } from '../store/pendingLinkSlice';
import { selectUser, sessionExpired } from '../store/sessionSlice';
import { linking, isDeferrablePath } from './linking';

/** After a sign-in, opens the deferred link or the screen on which the last session expired. */
export function usePendingLink(): void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const openPath = useLinkTo();
  const userId = useAppSelector((state) => selectUser(state)?.id);

  useActionListener(sessionExpired, () => {
    const state = navigation.getState();
    // The root has no state until the first link or navigation.
    if (state === undefined) return;
    const path = getPathFromState(state, linking.config);
    const wasOpenedByLink = state.routes.at(-1)?.path !== undefined;
    if (isDeferrablePath(path)) {
      store.dispatch(linkDeferred({ path, userId: wasOpenedByLink ? undefined : userId }));
    }
  });

  useEffect(() => {
    const link = selectPendingLink(store.getState());
    if (userId === undefined || link === null) return;
    store.dispatch(pendingLinkCleared());
    if ((link.userId ?? userId) === userId && isDeferrablePath(link.path)) openPath(link.path);
  }, [openPath, store, userId]);
}
