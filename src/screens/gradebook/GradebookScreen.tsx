import type { GradebookAssignment, GradebookRow } from '@quadside/rules/gradebook/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { ColumnPager } from '../../components/gradebook/ColumnPager';
import { ExportMenu } from '../../components/gradebook/ExportMenu';
import { StudentScores } from '../../components/gradebook/StudentScores';
import { TableHeadings } from '../../components/gradebook/TableHeadings';
import { useVisibleColumns } from '../../components/gradebook/useVisibleColumns';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useGoBack } from '../../hooks/useGoBack';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { isUnavailable } from '../../services/apiError';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { useGetGradebookInfiniteQuery } from '../../store/api/gradebookApi';

function getRowKey({ student }: GradebookRow): string {
  return student.id;
}

function sumMaxScores(assignments: GradebookAssignment[]): number {
  return assignments
    .filter(({ isRemoved }) => !isRemoved)
    .reduce((sum, { maxScore }) => sum + maxScore, 0);
}

export function GradebookScreen({ route, navigation }: ScreenProps<'Gradebook'>): ReactElement {
  const { t } = useTranslation('gradebook');
  const { forumId } = route.params;
  const parent: ScreenTarget = { name: 'Forum', params: { forumId } };
  const goBack = useGoBack(parent);
  const { fieldProps, searchText } = useSearchText();
  const forum = useGetForumQuery(forumId).currentData;
  const query = useGetGradebookInfiniteQuery({ forumId, searchText }, { refetchOnFocus: true });
  useRefetchOnReturn(query.refetch);
  // `data` outlasts a change of the search text, so the field and the headings stay mounted.
  const assignments = isUnavailable(query.error) ? undefined : query.data?.pages[0]?.assignments;
  const visibleColumns = useVisibleColumns(assignments);
  const { columns } = visibleColumns;

  const screenProps = { title: t('title'), subtitle: forum?.name, parent };
  const backAction = { label: t('empty.backToClass'), onPress: goBack };

  if (assignments?.length === 0) {
    const composeAction = {
      label: t('empty.newAssignment'),
      onPress: (): void => navigation.navigate('Compose', { forumId, kind: 'assignment' }),
    };
    return (
      <Screen {...screenProps} fullWidth scrollable>
        <StatusBlock
          status="empty"
          icon="table-check"
          title={t('own.emptyTitle')}
          message={t('empty.noAssignmentsMessage')}
          action={forum?.archivedAt ? backAction : composeAction}
        />
      </Screen>
    );
  }

  const hasNoStudents = searchText === '' && query.currentData?.pages[0]?.items.length === 0;
  const hasTable = assignments !== undefined && !hasNoStudents;
  const empty = searchText ? (
    <StatusBlock
      status="empty"
      icon="magnify"
      title={t('empty.noMatchTitle')}
      message={t('empty.noMatchMessage')}
    />
  ) : (
    <StatusBlock
      status="empty"
      icon="table-check"
      title={t('empty.noStudentsTitle')}
      message={t('empty.noStudentsMessage')}
      action={backAction}
    />
  );

  return (
    <Screen {...screenProps} fullWidth actions={hasTable && <ExportMenu forumId={forumId} />}>
      {hasTable && (
        <>
          <SearchBar label={t('search')} {...fieldProps} />
          <ColumnPager {...visibleColumns} />
        </>
      )}
      <PagedList
        query={query}
        keyExtractor={getRowKey}
        renderItem={({ item }) => <StudentScores row={item} columns={columns} />}
        empty={empty}
        skeleton={<SkeletonRows avatarShape="none" />}
        ListHeaderComponent={
          <View>
            {hasTable && <TableHeadings {...columns} maxTotalScore={sumMaxScores(assignments)} />}
          </View>
        }
        stickyHeaderIndices={[0]}
      />
    </Screen>
  );
}
