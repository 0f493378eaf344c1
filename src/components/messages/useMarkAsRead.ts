import type { Conversation, Message } from '@quadside/rules/messages/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsSocketConnected } from '../../store/connectionSlice';
import { markConversationRead } from '../../store/messages/messageThunks';

/** Reports `messages` (newest first) as read while the newest is on screen in the foreground. */
export function useMarkAsRead(
  conversation: Conversation,
  messages: Message[],
  isNewestVisible: boolean,
): void {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.api.config.focused);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const { id, unreadCount, lastReadSequence } = conversation;
  const sequence = messages[0]?.sequence ?? 0;
  const isOnScreen = isNewestVisible && isScreenFocused && isAppActive;
  const shouldMark = isOnScreen && isConnected && unreadCount > 0 && sequence > lastReadSequence;

  useEffect(() => {
    if (shouldMark) void dispatch(markConversationRead(id, sequence));
  }, [dispatch, id, sequence, shouldMark]);
}
