import {
  getPathFromState,
  NavigationContainerRefContext,
  useLinkTo,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useMarkVisitedActivity } from '../components/activity/useMarkVisitedActivity';
import { useLanguageReport } from '../components/notifications/useLanguageReport';
import { useReminders } from '../components/notifications/useReminders';
import { useNotifierSetup } from '../components/notifications/useNotifierSetup';
import { useTimeZoneReport } from '../components/notifications/useTimeZoneReport';
import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { useIsForeground } from '../hooks/useIsForeground';
import { visiblePathChanged } from '../store/notifications/notificationsSlice';
import { runAfterPaint } from '../utils/runAfterPaint';
import { linking } from './linking';

const PATH_PREFIX = '/app/';

/** Connects notifications to navigation. Mount it after the navigator, for one session. */
export function NotificationController(): null {
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const openPath = useLinkTo();
  const isForeground = useIsForeground();

  useNotifierSetup(isForeground);
  useLanguageReport(isForeground);
  useTimeZoneReport(isForeground);
  useMarkVisitedActivity();
  useReminders();

  useEffect(
    () => notifier.onNotification((path) => openPath(PATH_PREFIX + path)),
    [notifier, openPath],
  );

  useEffect(() => {
    function reportVisiblePath(): void {
      const state = isForeground ? container?.getRootState() : undefined;
      const path = state ? getPathFromState(state, linking.config).slice(PATH_PREFIX.length) : null;
      dispatch(visiblePathChanged(path));
      if (path) void notifier.dismissNotification(path);
    }
    reportVisiblePath();

    let cancelReport: (() => void) | undefined;
    const removeListener = container?.addListener('state', () => {
      cancelReport?.();
      cancelReport = runAfterPaint(reportVisiblePath);
    });
    return () => {
      cancelReport?.();
      removeListener?.();
    };
  }, [container, dispatch, isForeground, notifier]);

  return null;
}
