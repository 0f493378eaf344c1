import { isAnyOf } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useActionListener } from '../../hooks/useActionListener';
import { useAppStore } from '../../hooks/useAppStore';
import { forumsApi } from '../../store/api/forumsApi';
import { invitationsApi } from '../../store/api/invitationsApi';
import { membershipsApi } from '../../store/api/membershipsApi';
import { selectClockOffsetMs } from '../../store/connectionSlice';
import { saveNotificationCursor } from '../../store/notifications/notificationCursor';
import { permissionChanged } from '../../store/notifications/notificationsSlice';
import { useNotificationPermission } from './useNotificationPermission';

// Creating a forum joins it, and is all that many lecturers ever do.
const forumJoined = {
  match: isAnyOf(
    membershipsApi.endpoints.joinForum.matchFulfilled,
    invitationsApi.endpoints.acceptInvitation.matchFulfilled,
    forumsApi.endpoints.createForum.matchFulfilled,
  ),
};

/** Registers the device, tracks the permission, and asks for it after the first join. */
export function useNotifierSetup(isForeground: boolean): void {
  const { t } = useTranslation('notifications');
  const { notifier, storage } = useServices();
  const store = useAppStore();
  const { status, requestPermission } = useNotificationPermission();

  useEffect(() => {
    void notifier.registerDevice(t('categories', { returnObjects: true }));
  }, [notifier, t]);

  // The user may have changed the permission in the system's settings in the meantime.
  useEffect(() => {
    void notifier.getPermission().then((result) => store.dispatch(permissionChanged(result)));
  }, [isForeground, notifier, store]);

  // Whatever arrived before the user opened or left the app has shown in its unread counts.
  useEffect(() => {
    if (!isForeground) return;
    function advanceCursor(): void {
      void saveNotificationCursor(storage, Date.now() + selectClockOffsetMs(store.getState()));
    }
    advanceCursor();
    return advanceCursor;
  }, [isForeground, storage, store]);

  useActionListener(forumJoined, () => {
    if (status === 'undetermined') void requestPermission();
  });
}
