import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ChatPaneHeader } from '../../components/messages/ChatPaneHeader';
import { ConversationSplitView } from '../../components/messages/ConversationSplitView';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenProps } from '../../navigation/types';
import { useGetConversationQuery } from '../../store/api/conversationsApi';
import { useGetThreadQuery } from '../../store/api/messagesApi';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('messages');
  const isWide = useBreakpoint() === 'wide';
  const { conversationId } = route.params;
  const conversationQuery = useGetConversationQuery(conversationId, { refetchOnFocus: true });
  const threadQuery = useGetThreadQuery(conversationId, { refetchOnFocus: true });
  const conversation = getVisibleData(conversationQuery);
  const title = conversation?.otherMember.name ?? t('chat.title');
  const subtitle = conversation?.sharedForumNames.join(t('chat.forumSeparator'));

  return (
    <ConversationSplitView selectedId={conversationId}>
      <Screen
        // Keeps one chat's draft and scroll position out of the next.
        key={conversationId}
        title={title}
        subtitle={subtitle}
        header={isWide ? <ChatPaneHeader title={title} subtitle={subtitle} /> : undefined}
        parent={{ name: 'Tabs', params: { screen: 'Messages' } }}
        fullWidth={isWide}
        footer={
          conversation && (
            <MessageComposer conversationId={conversationId} canSend={conversation.canSend} />
          )
        }
      >
        <QueryContent query={conversationQuery}>
          {(loadedConversation) => (
            <MessageList conversation={loadedConversation} threadQuery={threadQuery} />
          )}
        </QueryContent>
      </Screen>
    </ConversationSplitView>
  );
}
