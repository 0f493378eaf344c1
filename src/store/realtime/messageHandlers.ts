import type { MessageChange } from '@quadside/rules/messages/types';
import {
  receiveMessage,
  receiveReadState,
  receiveUnreadCount,
  synchronizeConversations,
} from '../messages/messageThunks';
import { flushOutbox } from '../messages/outboxThunks';
import { selectUser } from '../sessionSlice';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function receiveChange({
  recipientUnreadCount,
  recipientUnreadRevision,
  ...message
}: MessageChange): RealtimeThunk {
  return (dispatch, getState) => {
    dispatch(receiveMessage(message));
    if (message.senderId === selectUser(getState())?.id) return;
    dispatch(
      receiveUnreadCount(message.conversationId, recipientUnreadCount, recipientUnreadRevision),
    );
  };
}

export const messageHandlers: RealtimeHandlers = {
  'message:new': ({ sender: _sender, ...change }) => receiveChange(change),
  'message:deleted': receiveChange,
  'conversation:read': receiveReadState,
  connected: () => (dispatch) => {
    dispatch(flushOutbox());
    dispatch(synchronizeConversations());
  },
};
