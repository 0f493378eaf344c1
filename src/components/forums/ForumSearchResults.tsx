import type { ForumSearchResult } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearchForumsInfiniteQuery } from '../../store/api/forumsApi';
import { getItemId } from '../../store/api/pagination';
import { PagedList } from '../common/PagedList';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusBlock } from '../ui/StatusBlock';
import { ForumSearchRow } from './ForumSearchRow';

interface ForumSearchResultsProps {
  searchText: string;
}

function renderResult({ item }: ListRenderItemInfo<ForumSearchResult>): ReactElement {
  return <ForumSearchRow forum={item} />;
}

export function ForumSearchResults({ searchText }: ForumSearchResultsProps): ReactElement {
  const { t } = useTranslation('forums');
  const navigation = useAppNavigation();
  const query = useSearchForumsInfiniteQuery(searchText);
  useRefetchOnReturn(query.refetch);

  return (
    <PagedList
      query={query}
      keyExtractor={getItemId}
      renderItem={renderResult}
      skeleton={<SkeletonRows avatarShape="square" />}
      empty={
        <StatusBlock
          status="empty"
          icon="magnify"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          action={{ label: t('join.title'), onPress: () => navigation.navigate('JoinForum') }}
        />
      }
    />
  );
}
