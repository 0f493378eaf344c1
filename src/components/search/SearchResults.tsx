import type { SearchResult } from '@quadside/rules/search/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { getItemId } from '../../store/api/pagination';
import { useSearchContentInfiniteQuery } from '../../store/api/searchApi';
import { PagedList } from '../common/PagedList';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusBlock } from '../ui/StatusBlock';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  searchText: string;
  forumId: string | undefined;
  onSearchOwnForums: () => void;
}

function renderResult({ item }: ListRenderItemInfo<SearchResult>): ReactElement {
  return <SearchResultRow result={item} />;
}

export function SearchResults({
  searchText,
  forumId,
  onSearchOwnForums,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const query = useSearchContentInfiniteQuery({ q: searchText, forumId });
  useRefetchOnReturn(() => query.refetch({ refetchCachedPages: true }));

  return (
    <PagedList
      query={query}
      keyExtractor={getItemId}
      renderItem={renderResult}
      keyboardDismissMode="on-drag"
      skeleton={<SkeletonRows variant="feed" />}
      empty={
        <StatusBlock
          status="empty"
          icon="magnify"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={forumId ? { label: t('searchOwnForums'), onPress: onSearchOwnForums } : undefined}
        />
      }
    />
  );
}
