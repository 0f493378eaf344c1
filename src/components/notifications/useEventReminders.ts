import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { eventsApi } from '../../store/api/eventsApi';
import { useGetNotificationTogglesQuery } from '../../store/api/notificationsApi';
import { selectClockOffsetMs } from '../../store/connectionSlice';
import { buildReminders } from '../../store/notifications/buildReminders';
import { selectPermission } from '../../store/notificationsSlice';

/** Keeps the device's reminders equal to the server's list of events that the user is going to. */
export function useEventReminders(): void {
  const { i18n } = useTranslation();
  const { notifier } = useServices();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const options = { skip: useAppSelector(selectPermission) !== 'granted', refetchOnFocus: true };
  // This subscription also keeps the toggles cached for the socket handlers.
  const isEnabled = useGetNotificationTogglesQuery(undefined, options).data?.reminders;
  const { data: events } = eventsApi.useListUpcomingEventsQuery(undefined, options);

  useEffect(() => {
    // Until both have loaded, as after an offline launch, the scheduled reminders stay.
    if (isEnabled === undefined || events === undefined) return;
    void notifier.replaceReminders(buildReminders(i18n, isEnabled ? events : [], clockOffsetMs));
  }, [clockOffsetMs, events, i18n, isEnabled, notifier]);
}
