import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useListAgendaInfiniteQuery } from '../../store/api/agendaApi';
import { useGetNotificationTogglesQuery } from '../../store/api/notificationsApi';
import { flattenPages } from '../../store/api/pagination';
import { selectClockOffsetMs } from '../../store/connectionSlice';
import { buildReminders } from '../../store/notifications/buildReminders';
import { selectPermission } from '../../store/notifications/notificationsSlice';

/** Keeps the device's reminders synchronised with the user's agenda. */
export function useReminders(): void {
  const { i18n } = useTranslation();
  const { notifier } = useServices();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const options = { skip: useAppSelector(selectPermission) !== 'granted', refetchOnFocus: true };
  // This subscription also keeps the toggles cached for the socket handlers.
  const isEnabled = useGetNotificationTogglesQuery(undefined, options).data?.reminders;
  const { data: agenda } = useListAgendaInfiniteQuery(undefined, options);

  useEffect(() => {
    // Until both have loaded, as after an offline launch, the scheduled reminders stay.
    if (isEnabled === undefined || agenda === undefined) return;
    void notifier.replaceReminders(
      buildReminders(i18n, isEnabled ? flattenPages(agenda) : [], clockOffsetMs),
    );
  }, [clockOffsetMs, agenda, i18n, isEnabled, notifier]);
}
