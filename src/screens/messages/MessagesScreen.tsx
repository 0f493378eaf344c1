import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ConversationList } from '../../components/messages/ConversationList';
import { ConversationSplitView } from '../../components/messages/ConversationSplitView';
import { NewMessageButton } from '../../components/messages/NewMessageButton';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useBreakpoint } from '../../hooks/useBreakpoint';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const isWide = useBreakpoint() === 'wide';
  const title = t('common:tabs.messages');

  return (
    <ConversationSplitView>
      {isWide ? (
        <Screen fullWidth variant="tab" title={title} header={null}>
          <StatusBlock
            status="empty"
            icon="message-text-outline"
            title={t('list.chooseTitle')}
            message={t('list.chooseMessage')}
          />
        </Screen>
      ) : (
        <Screen variant="tab" title={title} actions={<NewMessageButton />}>
          <ConversationList />
        </Screen>
      )}
    </ConversationSplitView>
  );
}
