import { useEffect } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  useGetUnseenActivityQuery,
  useMarkActivitySeenMutation,
} from '../../store/api/activityApi';
import { getItemId } from '../../store/api/pagination';
import { isOnScreen } from '../../store/notifications/isOnScreen';
import { selectVisiblePath } from '../../store/notifications/notificationsSlice';

/** An item counts as seen once its screen is open, however the user got there. */
export function useMarkVisitedActivity(): void {
  const { data: unseen } = useGetUnseenActivityQuery();
  const [markSeen] = useMarkActivitySeenMutation();
  const visiblePath = useAppSelector(selectVisiblePath);

  useEffect(() => {
    const ids = unseen?.items.filter((item) => isOnScreen(item, visiblePath)).map(getItemId);
    if (ids?.length) void markSeen({ ids });
  }, [markSeen, unseen, visiblePath]);
}
