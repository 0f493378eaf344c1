import { useEffect } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetTimeZoneMutation } from '../../store/api/notificationsApi';

/** Reports the device's time zone at launch, and on returning to the app if it has changed. */
export function useTimeZoneReport(isForeground: boolean): void {
  const [setTimeZone, { isSuccess, originalArgs }] = useSetTimeZoneMutation();
  const isOffline = useIsOffline();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const isReported = isSuccess && originalArgs === timeZone;

  useEffect(() => {
    if (isForeground && !isOffline && !isReported) void setTimeZone(timeZone);
  }, [isForeground, isOffline, isReported, setTimeZone, timeZone]);
}
