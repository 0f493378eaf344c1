import type { BlockedUser } from '@quadside/rules/safety/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { BlockedUserRow } from '../../components/safety/BlockedUserRow';
import { StatusBlock } from '../../components/ui/StatusBlock';
import type { ScreenProps } from '../../navigation/types';
import { getItemId } from '../../store/api/pagination';
import { useListBlockedUsersInfiniteQuery } from '../../store/api/safetyApi';
import { ACCOUNT_TAB } from '../account/accountTab';

const renderRow: ListRenderItem<BlockedUser> = ({ item }) => <BlockedUserRow user={item} />;

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation('safety');
  const query = useListBlockedUsersInfiniteQuery();

  return (
    <Screen title={t('blocks.title')} parent={ACCOUNT_TAB}>
      <PagedList
        query={query}
        keyExtractor={getItemId}
        renderItem={renderRow}
        empty={
          <StatusBlock
            status="empty"
            icon="cancel"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
            action={{
              label: t('blocks.openMessages'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Messages' }),
            }}
          />
        }
      />
    </Screen>
  );
}
