import type { ReportedContent } from '@quadside/rules/safety/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ReportedContentRow } from '../../components/safety/ReportedContentRow';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { getItemId } from '../../store/api/pagination';
import { useListReportedContentInfiniteQuery } from '../../store/api/safetyApi';

const renderRow: ListRenderItem<ReportedContent> = ({ item }) => <ReportedContentRow item={item} />;

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('safety');
  const { forumId } = route.params;
  const parent: ScreenTarget = { name: 'Forum', params: { forumId, tab: 'settings' } };
  const goBack = useGoBack(parent);
  const forum = useGetForumQuery(forumId).currentData;
  const query = useListReportedContentInfiniteQuery(forumId, { refetchOnFocus: true });

  return (
    <Screen title={t('reports.title')} subtitle={forum?.name} parent={parent}>
      <PagedList
        query={query}
        keyExtractor={getItemId}
        renderItem={renderRow}
        skeleton={<SkeletonRows variant="feed" />}
        empty={
          <StatusBlock
            status="empty"
            icon="flag-outline"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            action={{ label: t('reports.back'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
