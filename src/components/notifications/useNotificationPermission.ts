import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PermissionStatus } from '../../services/notifier';
import { permissionChanged, selectPermission } from '../../store/notifications/notificationsSlice';
import { useSnackbar } from '../ui/Snackbar';

interface NotificationPermission {
  status: PermissionStatus | null;
  /** What a denial costs the user, and where to reverse it. */
  denialMessage: string;
  /** Shows the system's prompt, and explains the limitation if the user refuses. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const status = useAppSelector(selectPermission);
  const { openSettings } = notifier;
  const denialMessage = t(openSettings ? 'permission.deniedOnPhone' : 'permission.deniedInBrowser');

  const requestPermission = useCallback(async () => {
    const result = await notifier.requestPermission();
    dispatch(permissionChanged(result));
    if (result !== 'denied') return;
    const action = openSettings && { label: t('permission.openSettings'), onPress: openSettings };
    showSnackbar(denialMessage, action);
  }, [denialMessage, dispatch, notifier, openSettings, showSnackbar, t]);

  return { status, denialMessage, requestPermission };
}
