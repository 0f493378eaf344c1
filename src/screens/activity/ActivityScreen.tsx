import type { Activity } from '@quadside/rules/activity/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoHome } from '../../hooks/useGoHome';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  useListActivityInfiniteQuery,
  useMarkActivitySeenMutation,
} from '../../store/api/activityApi';
import { flattenPages, getItemId } from '../../store/api/pagination';

const renderActivity: ListRenderItem<Activity> = ({ item }) => <ActivityRow activity={item} />;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const goHome = useGoHome();
  const query = useListActivityInfiniteQuery();
  const [markSeen] = useMarkActivitySeenMutation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isListShown = isFocused && isForeground && query.isSuccess && !query.isFetching;
  const newestCreatedAt = flattenPages(query.data)[0]?.createdAt;

  // Clears the badge. The rows keep their "New" pill until the list is loaded again.
  useEffect(() => {
    if (isListShown && newestCreatedAt) void markSeen({ until: newestCreatedAt });
  }, [isListShown, markSeen, newestCreatedAt]);

  return (
    <Screen title={t('activity.title')}>
      <PagedList
        query={query}
        keyExtractor={getItemId}
        renderItem={renderActivity}
        skeleton={<SkeletonRows avatarShape="square" />}
        empty={
          <StatusBlock
            status="empty"
            icon="bell-outline"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
            action={{ label: t('activity.emptyAction'), onPress: goHome }}
          />
        }
      />
    </Screen>
  );
}
