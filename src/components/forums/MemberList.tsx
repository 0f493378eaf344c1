import type { Member } from '@quadside/rules/forums/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { useSearchText } from '../../hooks/useSearchText';
import { useListMembersInfiniteQuery } from '../../store/api/membershipsApi';
import { PagedList } from '../common/PagedList';
import { SearchBar } from '../common/SearchBar';
import { StatusBlock } from '../ui/StatusBlock';
import { getMemberId } from './MemberRow';

interface MemberListProps {
  forumId: string;
  /** Leaves out the members who cannot be chosen. */
  isExcluded?: (member: Member) => boolean;
  renderItem: ListRenderItem<Member>;
}

/** A forum's active members, searched and paged on the server. */
export function MemberList({ forumId, isExcluded, renderItem }: MemberListProps): ReactElement {
  const { t } = useTranslation('forums');
  const { fieldProps, searchText } = useSearchText();
  const query = useListMembersInfiniteQuery({ forumId, status: 'active', searchText });
  const currentData =
    isExcluded && query.currentData
      ? {
          pages: query.currentData.pages.map((page) => ({
            ...page,
            items: page.items.filter((member) => !isExcluded(member)),
          })),
        }
      : query.currentData;

  return (
    <>
      <SearchBar label={t('members.search')} {...fieldProps} />
      <PagedList
        query={{ ...query, currentData }}
        keyExtractor={getMemberId}
        renderItem={renderItem}
        empty={
          <StatusBlock
            status="empty"
            icon="account-search-outline"
            title={t('members.emptyTitle')}
            message={t('members.emptyMessage')}
          />
        }
      />
    </>
  );
}
