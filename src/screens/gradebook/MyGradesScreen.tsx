import type { OwnGrades } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { OwnGradeRow } from '../../components/gradebook/OwnGradeRow';
import { OwnGradeSummary } from '../../components/gradebook/OwnGradeSummary';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoBack } from '../../hooks/useGoBack';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { useGetOwnGradesQuery } from '../../store/api/gradebookApi';

export function MyGradesScreen({ route }: ScreenProps<'MyGrades'>): ReactElement {
  const { t } = useTranslation('gradebook');
  const { forumId } = route.params;
  const parent: ScreenTarget = { name: 'Forum', params: { forumId } };
  const goBack = useGoBack(parent);
  const forum = useGetForumQuery(forumId).currentData;
  const query = useGetOwnGradesQuery(forumId, { refetchOnFocus: true });
  useRefetchOnReturn(query.refetch);

  function renderGrades({ grades }: OwnGrades): ReactElement {
    if (grades.length === 0) {
      return (
        <StatusBlock
          status="empty"
          icon="table-check"
          title={t('own.emptyTitle')}
          message={t('own.emptyMessage')}
          action={{ label: t('empty.backToClass'), onPress: goBack }}
        />
      );
    }
    return (
      <FlatList
        data={grades}
        keyExtractor={({ postId }) => postId}
        renderItem={({ item }) => <OwnGradeRow {...item} isArchived={Boolean(forum?.archivedAt)} />}
        ListHeaderComponent={<OwnGradeSummary grades={grades} />}
      />
    );
  }

  return (
    <Screen title={t('own.title')} subtitle={forum?.name} parent={parent}>
      <QueryContent query={query} skeleton={<SkeletonRows />}>
        {renderGrades}
      </QueryContent>
    </Screen>
  );
}
