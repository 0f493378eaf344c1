import { ROSTER_FILTERS, type RosterFilter } from '@quadside/rules/roster/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/common/PagedList';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { RosterCounts } from '../../components/roster/RosterCounts';
import { RosterEntryRow } from '../../components/roster/RosterEntryRow';
import { ChipRow } from '../../components/ui/ChipRow';
import { IconButton } from '../../components/ui/IconButton';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/types';
import { useGetForumQuery } from '../../store/api/forumsApi';
import { getItemId } from '../../store/api/pagination';
import {
  useGetRosterSummaryQuery,
  useListRosterEntriesInfiniteQuery,
} from '../../store/api/rosterApi';

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>): ReactElement {
  const { forumId } = route.params;
  const { t } = useTranslation('roster');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const { fieldProps, searchText } = useSearchText();
  const { currentData: forum } = useGetForumQuery(forumId);
  const summaryQuery = useGetRosterSummaryQuery(forumId);
  const entriesQuery = useListRosterEntriesInfiniteQuery({ forumId, filter, searchText });
  const isEditable = !useIsArchived(forumId);
  useRefetchOnReturn(summaryQuery.refetch);
  useRefetchOnReturn(entriesQuery.refetch);
  const hasEntries = Boolean(summaryQuery.currentData?.entryCount);
  const importAction = {
    label: t('import.title'),
    onPress: (): void => navigation.navigate('ImportRoster', { forumId }),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={forum?.name}
      parent={{ name: 'Forum', params: { forumId, tab: 'settings' } }}
      actions={
        isEditable &&
        hasEntries && (
          <IconButton icon="account-multiple-plus-outline" tone="accent" {...importAction} />
        )
      }
    >
      <QueryContent query={summaryQuery} skeleton={<SkeletonRows />}>
        {(summary) =>
          hasEntries ? (
            <PagedList
              query={entriesQuery}
              keyExtractor={getItemId}
              renderItem={({ item }) => (
                <RosterEntryRow forumId={forumId} entry={item} isEditable={isEditable} />
              )}
              onRefresh={summaryQuery.refetch}
              ListHeaderComponent={
                <>
                  <RosterCounts summary={summary} />
                  <SearchBar label={t('search')} {...fieldProps} />
                  <ChipRow
                    label={t('filterLabel')}
                    options={ROSTER_FILTERS.map((value) => ({
                      value,
                      label: t(`filter.${value}`),
                    }))}
                    value={filter}
                    onChange={setFilter}
                  />
                </>
              }
              empty={
                <StatusBlock
                  status="empty"
                  icon="account-search-outline"
                  title={t('noMatchTitle')}
                  message={t('noMatchMessage')}
                />
              }
            />
          ) : (
            <StatusBlock
              status="empty"
              icon="clipboard-account-outline"
              title={t('emptyTitle')}
              message={isEditable ? t('emptyMessage') : undefined}
              action={isEditable ? importAction : undefined}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
