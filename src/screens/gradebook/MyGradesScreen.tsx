import type { OwnGrades } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { useRefreshControl } from '../../components/common/useRefreshControl';
import { OwnGradeRow } from '../../components/gradebook/OwnGradeRow';
import { OwnGradeSummary } from '../../components/gradebook/OwnGradeSummary';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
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
  const showError = useErrorSnackbar();
  const forum = useGetForumQuery(forumId).currentData;
  const query = useGetOwnGradesQuery(forumId, { refetchOnFocus: true });
  useRefetchOnReturn(query.refetch);
  const refreshControl = useRefreshControl(() => query.refetch().unwrap().catch(showError));

  function renderGrades({ grades }: OwnGrades): ReactElement {
    return (
      <FlatList
        data={grades}
        keyExtractor={({ postId }) => postId}
        renderItem={({ item }) => <OwnGradeRow {...item} isArchived={Boolean(forum?.archivedAt)} />}
        ListHeaderComponent={grades.length > 0 ? <OwnGradeSummary grades={grades} /> : null}
        ListEmptyComponent={
          <StatusBlock
            status="empty"
            icon="table-check"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
            action={{ label: t('empty.backToClass'), onPress: goBack }}
          />
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen title={t('own.title')} subtitle={forum?.name} parent={parent}>
      <QueryContent query={query} skeleton={<SkeletonRows avatarShape="none" />}>
        {renderGrades}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
