import { MINUTE_MS } from '@quadside/rules/common/durations';
import type { Conversation, Message } from '@quadside/rules/messages/types';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxEntry } from '../../store/messages/outboxSlice';
import type { Thread } from '../../store/messages/thread';

/** One sender's messages that follow each other within this interval share a timestamp. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export type MessageCaption = 'time' | 'sent' | 'read';

export interface StoredMessageItem {
  message: Message;
  startsDay: boolean;
  caption: MessageCaption | null;
}

export type ChatItem = StoredMessageItem | { entry: OutboxEntry };

export function getChatItemKey(item: ChatItem): string {
  return 'entry' in item ? item.entry.clientId : item.message.id;
}

function isLastInGroup(message: Message, nextMessage: Message | undefined): boolean {
  if (nextMessage?.senderId !== message.senderId) return true;
  return Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) > GROUP_INTERVAL_MS;
}

/** Returns the rows of a chat, newest first like `messages`. `outboxEntries` is oldest first. */
export function buildChatItems(
  { otherMember, otherLastReadSequence }: Conversation,
  { messages, hasOlderMessages }: Thread,
  outboxEntries: OutboxEntry[],
): ChatItem[] {
  const lastOwnMessage = messages.find(
    ({ senderId, deleted }) => senderId !== otherMember.id && !deleted,
  );

  function getCaption(message: Message, nextMessage: Message | undefined): MessageCaption | null {
    if (message !== lastOwnMessage) return isLastInGroup(message, nextMessage) ? 'time' : null;
    return message.sequence <= otherLastReadSequence ? 'read' : 'sent';
  }

  const storedItems = messages.map((message, index) => {
    const previousMessage = messages[index + 1];
    return {
      message,
      startsDay: previousMessage
        ? !isSameDay(previousMessage.createdAt, message.createdAt)
        : !hasOlderMessages,
      caption: getCaption(message, messages[index - 1]),
    };
  });
  return [...outboxEntries.map((entry) => ({ entry })).reverse(), ...storedItems];
}
