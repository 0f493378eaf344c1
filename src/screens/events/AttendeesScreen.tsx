import { getEventState } from '@quadside/rules/events/permissions';
import type { Attendee } from '@quadside/rules/events/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { AttendeeRow } from '../../components/events/AttendeeRow';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoBack } from '../../hooks/useGoBack';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useListAttendeesInfiniteQuery } from '../../store/api/eventsApi';
import { getItemId } from '../../store/api/pagination';
import { useGetPostQuery } from '../../store/api/postsApi';

const renderAttendee: ListRenderItem<Attendee> = ({ item }) => <AttendeeRow attendee={item} />;

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation('events');
  const { postId } = route.params;
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const goBack = useGoBack(parent);
  const now = useServerNow();
  const query = useListAttendeesInfiniteQuery(postId);
  const event = useGetPostQuery(postId, { refetchOnMountOrArgChange: false }).currentData?.event;
  const hasEnded = event !== undefined && getEventState(event, now) === 'ended';

  return (
    <Screen
      title={t(hasEnded ? 'attendees.endedTitle' : 'attendees.title')}
      subtitle={event?.title}
      parent={parent}
    >
      <PagedList
        query={query}
        keyExtractor={getItemId}
        renderItem={renderAttendee}
        empty={
          <StatusBlock
            status="empty"
            icon="account-multiple-outline"
            title={t(hasEnded ? 'attendees.endedEmptyTitle' : 'attendees.emptyTitle')}
            message={hasEnded ? undefined : t('attendees.emptyMessage')}
            action={{ label: t('attendees.back'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
