import type { MessageChange } from '@quadside/rules/messages/types';
import { setUnreadCount } from '../api/conversationsApi';
import {
  receiveMessage,
  receiveReadState,
  synchronizeConversations,
} from '../messages/messageThunks';
import { flushOutbox } from '../messages/outboxThunks';
import { selectUser } from '../sessionSlice';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function receiveChange({ recipientUnreadCount, ...message }: MessageChange): RealtimeThunk {
  return (dispatch, getState) => {
    dispatch(receiveMessage(message));
    const isRecipient = message.senderId !== selectUser(getState())?.id;
    if (isRecipient) dispatch(setUnreadCount(message.conversationId, recipientUnreadCount));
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
