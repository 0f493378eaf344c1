import type { Contact } from '@quadside/rules/messages/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { UserAvatar } from '../../components/common/UserAvatar';
import { ListRow } from '../../components/ui/ListRow';
import { Spinner } from '../../components/ui/Spinner';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/types';
import {
  useListContactsInfiniteQuery,
  useOpenConversationMutation,
} from '../../store/api/conversationsApi';
import { getItemId } from '../../store/api/pagination';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation(['messages', 'ui']);
  const showError = useErrorSnackbar();
  const { fieldProps, searchText } = useSearchText();
  const contactsQuery = useListContactsInfiniteQuery(searchText);
  const [openConversation, { isLoading, originalArgs: openedUserId }] =
    useOpenConversationMutation();
  const isSearching = searchText !== '';
  const findForumAction = {
    label: t('contacts.findForum'),
    onPress: (): void => navigation.popTo('Tabs', { screen: 'Home' }),
  };

  async function selectContact(contact: Contact): Promise<void> {
    if (isLoading) return;
    const { data: conversation, error } = await openConversation(contact.id);
    if (!conversation) return showError(error);
    if (navigation.isFocused()) navigation.replace('Chat', { conversationId: conversation.id });
  }

  function renderContact({ item: contact }: { item: Contact }): ReactElement {
    return (
      <ListRow
        leading={<UserAvatar user={contact} />}
        title={contact.name}
        subtitle={contact.sharedForumName}
        trailing={isLoading && openedUserId === contact.id && <Spinner label={t('ui:loading')} />}
        onPress={() => selectContact(contact)}
      />
    );
  }

  return (
    <Screen
      variant="editor"
      title={t('newMessage')}
      parent={{ name: 'Tabs', params: { screen: 'Messages' } }}
    >
      <SearchBar label={t('contacts.search')} {...fieldProps} />
      <PagedList
        query={contactsQuery}
        keyExtractor={getItemId}
        renderItem={renderContact}
        empty={
          <StatusBlock
            status="empty"
            icon="account-search-outline"
            title={t(isSearching ? 'contacts.noMatchTitle' : 'contacts.emptyTitle')}
            message={t('contacts.emptyMessage')}
            action={isSearching ? undefined : findForumAction}
          />
        }
      />
    </Screen>
  );
}
