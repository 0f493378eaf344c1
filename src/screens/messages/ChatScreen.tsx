import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getVisibleData,
  QueryContent,
  selectQueryContent,
} from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ChatFooter } from '../../components/messages/ChatFooter';
import { ConversationSplitView } from '../../components/messages/ConversationSplitView';
import { MessageAnnouncer } from '../../components/messages/MessageAnnouncer';
import { MessageList } from '../../components/messages/MessageList';
import { ChatMenu } from '../../components/safety/ChatMenu';
import { EndReportSelectionContext } from '../../components/safety/ReportMessageButton';
import { TopHeader } from '../../components/ui/TopHeader';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenProps } from '../../navigation/types';
import { useGetConversationQuery } from '../../store/api/conversationsApi';
import { useGetThreadQuery } from '../../store/api/messagesApi';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('messages');
  const isWide = useBreakpoint() === 'wide';
  const { conversationId } = route.params;
  const conversationQuery = useGetConversationQuery(conversationId, {
    refetchOnFocus: true,
    selectFromResult: selectQueryContent,
  });
  const threadQuery = useGetThreadQuery(conversationId, {
    refetchOnFocus: true,
    selectFromResult: selectQueryContent,
  });
  const conversation = getVisibleData(conversationQuery);
  const title = conversation?.otherMember.name ?? t('chat.title');
  const subtitle = conversation?.sharedForumNames.join(t('chat.forumSeparator'));
  const [reportingChatId, setReportingChatId] = useState<string | null>(null);
  const endReportSelection = useCallback(() => setReportingChatId(null), []);
  const actions = conversation && (
    <ChatMenu conversation={conversation} onReport={() => setReportingChatId(conversationId)} />
  );
  const headerProps = { title, subtitle, actions };

  return (
    <ConversationSplitView selectedId={conversationId}>
      <EndReportSelectionContext
        value={reportingChatId === conversationId ? endReportSelection : null}
      >
        <Screen
          // Keeps one chat's draft and scroll position out of the next.
          key={conversationId}
          {...headerProps}
          header={isWide ? <TopHeader isDetail {...headerProps} /> : undefined}
          parent={{ name: 'Tabs', params: { screen: 'Messages' } }}
          fullWidth={isWide}
          footer={conversation && <ChatFooter conversation={conversation} />}
        >
          {conversation && <MessageAnnouncer conversation={conversation} />}
          <QueryContent query={conversationQuery}>
            {(loadedConversation) => (
              <MessageList conversation={loadedConversation} threadQuery={threadQuery} />
            )}
          </QueryContent>
        </Screen>
      </EndReportSelectionContext>
    </ConversationSplitView>
  );
}
