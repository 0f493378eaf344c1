import type { Conversation } from '@quadside/rules/messages/types';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Thread } from '../../store/messages/thread';
import { spacing } from '../../styles/scales';
import { ListCell } from '../common/ListCell';
import { getVisibleData, QueryContent, type QueryResult } from '../common/QueryContent';
import { NewItemsPill } from '../ui/NewItemsPill';
import { StatusBlock } from '../ui/StatusBlock';
import { buildChatItems, getChatItemKey, type ChatItem } from './chatItems';
import { MessageRow } from './MessageRow';
import { OlderMessagesLoader } from './OlderMessagesLoader';
import { OutboxRow } from './OutboxRow';
import { useMarkAsRead } from './useMarkAsRead';
import { useUndeliveredEntries } from './useUndeliveredEntries';

/** Within this distance of the bottom, the list follows new messages. */
const FOLLOW_DISTANCE = 60;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
const EMPTY_THREAD: Thread = { messages: [], changeNumber: 0, hasOlderMessages: false };

interface MessageListProps {
  conversation: Conversation;
  threadQuery: QueryResult<Thread>;
}

function renderChatItem({ item }: { item: ChatItem }): ReactElement {
  return 'entry' in item ? <OutboxRow {...item} /> : <MessageRow {...item} />;
}

export function MessageList({ conversation, threadQuery }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  const listRef = useRef<FlatList<ChatItem>>(null);
  const thread = getVisibleData(threadQuery) ?? EMPTY_THREAD;
  const { messages } = thread;
  const outboxEntries = useUndeliveredEntries(conversation, messages);
  const items = useMemo(
    () => buildChatItems(conversation, thread, outboxEntries),
    [conversation, thread, outboxEntries],
  );
  const oldestMessageId = messages.at(-1)?.id;
  const [reachedMessageId, setReachedMessageId] = useState<string>();
  const [isAtBottom, setIsAtBottom] = useState(true);
  useMarkAsRead(conversation, messages, isAtBottom);

  function scrollToBottom(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const previousOutboxSize = useRef(outboxEntries.length);
  useEffect(() => {
    if (outboxEntries.length > previousOutboxSize.current) scrollToBottom();
    previousOutboxSize.current = outboxEntries.length;
  }, [outboxEntries.length]);

  if (items.length === 0) {
    return (
      <QueryContent query={threadQuery}>
        {() => (
          <StatusBlock
            status="empty"
            icon="message-text-outline"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
          />
        )}
      </QueryContent>
    );
  }

  const { unreadCount } = conversation;
  return (
    <NewItemsPill
      edge="bottom"
      icon="arrow-down"
      aria-live="off"
      isVisible={!isAtBottom}
      label={unreadCount > 0 ? t('chat.newCount', { count: unreadCount }) : t('chat.latest')}
      onPress={scrollToBottom}
    >
      <FlatList
        ref={listRef}
        inverted
        role="log"
        // Rows mount as the list scrolls, so MessageAnnouncer is the live region instead.
        aria-live="off"
        data={items}
        keyExtractor={getChatItemKey}
        renderItem={renderChatItem}
        CellRendererComponent={ListCell}
        initialNumToRender={14}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        style={styles.list}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsAtBottom(nativeEvent.contentOffset.y <= FOLLOW_DISTANCE)
        }
        onEndReached={() => setReachedMessageId(oldestMessageId)}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <QueryContent query={threadQuery}>
            {({ hasOlderMessages }) =>
              hasOlderMessages && (
                <OlderMessagesLoader
                  conversationId={conversation.id}
                  isActive={reachedMessageId === oldestMessageId}
                />
              )
            }
          </QueryContent>
        }
      />
    </NewItemsPill>
  );
}

const buildStyles = defineStyles((palette) => ({
  // An opaque list is scrolled as one layer, without compositing its rows again in each frame.
  list: { backgroundColor: palette.page },
  content: { paddingVertical: spacing.sm },
}));
