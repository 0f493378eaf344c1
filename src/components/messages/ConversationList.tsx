import type { Conversation } from '@quadside/rules/messages/types';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useListConversationsInfiniteQuery } from '../../store/api/conversationsApi';
import { getItemId } from '../../store/api/pagination';
import { PagedList } from '../common/PagedList';
import { StatusBlock } from '../ui/StatusBlock';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  selectedId?: string;
}

export function ConversationList({ selectedId }: ConversationListProps): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  const query = useListConversationsInfiniteQuery();
  const renderConversation = useCallback(
    ({ item }: { item: Conversation }) => (
      <ConversationRow conversation={item} isSelected={item.id === selectedId} />
    ),
    [selectedId],
  );

  return (
    <PagedList
      query={query}
      keyExtractor={getItemId}
      renderItem={renderConversation}
      empty={
        <StatusBlock
          status="empty"
          icon="message-text-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('newMessage'), onPress: () => navigation.navigate('NewMessage') }}
        />
      }
    />
  );
}
