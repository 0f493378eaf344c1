import type { AgendaItem } from '@quadside/rules/agenda/types';
import { getEventState } from '@quadside/rules/events/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useServerNow } from '../../hooks/useServerNow';
import { useListAgendaInfiniteQuery } from '../../store/api/agendaApi';
import { flattenPages } from '../../store/api/pagination';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusBlock } from '../ui/StatusBlock';
import { getAgendaPeriod, type AgendaPeriod } from './agendaItems';
import { AgendaRow } from './AgendaRow';

const PERIODS_WITH_DAY_HEADINGS: AgendaPeriod[] = ['today', 'tomorrow', 'thisWeek'];

function getPostId({ postId }: AgendaItem): string {
  return postId;
}

export function AgendaList(): ReactElement {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const now = useServerNow();
  const { formatDayAndTime, formatLongDay, formatTime } = useDateFormatters();
  const query = useListAgendaInfiniteQuery(undefined, { refetchOnFocus: true });
  useRefetchOnReturn(query.refetch);
  const items = flattenPages(query.data);

  function getHeading(item: AgendaItem): string {
    const period = getAgendaPeriod(item, now);
    return period === 'thisWeek' ? formatLongDay(item.startsAt) : t(`periods.${period}`);
  }

  function getTimeText(item: AgendaItem): string {
    if (getEventState(item, now) === 'ongoing') {
      return t('times.ongoing', { time: formatDayAndTime(item.endsAt) });
    }
    const hasDayHeading = PERIODS_WITH_DAY_HEADINGS.includes(getAgendaPeriod(item, now));
    const time = hasDayHeading ? formatTime(item.startsAt) : formatDayAndTime(item.startsAt);
    return t(`times.${item.isExtended ? 'extended' : item.kind}`, { time });
  }

  function renderItem({ item, index }: ListRenderItemInfo<AgendaItem>): ReactElement {
    const heading = getHeading(item);
    const previousItem = items[index - 1];
    const startsSection = !previousItem || getHeading(previousItem) !== heading;
    return (
      <>
        {startsSection && <SectionHeader title={heading} />}
        <AgendaRow item={item} timeText={getTimeText(item)} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={getPostId}
      renderItem={renderItem}
      skeleton={<SkeletonRows avatarShape="square" />}
      empty={
        <StatusBlock
          status="empty"
          icon="calendar-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      }
    />
  );
}
