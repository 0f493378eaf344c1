import type { ConversationReadState, Message } from '@quadside/rules/messages/types';
import {
  moveConversationToTop,
  patchConversation,
  refetchConversations,
  setUnreadCount,
} from '../api/conversationsApi';
import {
  replaceThread,
  selectCachedThreadIds,
  selectThread,
  synchronizeThread,
  waitForThreadRequest,
} from '../api/messagesApi';
import { patchCachedList, type CacheThunk } from '../api/patchCachedList';
import { sendRequest } from '../api/sendRequest';
import { selectUser } from '../sessionSlice';
import type { StoreThunk } from '../storeThunk';
import { applyLiveChange } from './thread';
import { selectUnreadRevision, unreadRevisionReceived } from './unreadRevisionsSlice';

function updateThread(message: Message): StoreThunk {
  const { conversationId } = message;
  const patchThread: CacheThunk = (dispatch, getState) => {
    const thread = selectThread(getState(), conversationId);
    if (thread) dispatch(replaceThread(conversationId, applyLiveChange(thread, message)));
  };
  return async (dispatch, getState) => {
    await dispatch(patchCachedList(patchThread, waitForThreadRequest(conversationId)));
    const thread = selectThread(getState(), conversationId);
    const hasMissedChanges = thread !== undefined && thread.changeNumber < message.changeNumber;
    if (hasMissedChanges) await dispatch(synchronizeThread(conversationId));
  };
}

/** Applies a sent or deleted message to the cache. The same one may arrive more than once. */
export function receiveMessage(message: Message): StoreThunk<void> {
  return (dispatch) => {
    void dispatch(updateThread(message));
    dispatch(
      patchConversation(message.conversationId, (conversation) => {
        const { lastMessage } = conversation;
        const isNewer =
          message.id === lastMessage?.id
            ? message.changeNumber > lastMessage.changeNumber
            : message.sequence > (lastMessage?.sequence ?? 0);
        if (!isNewer) return;
        conversation.lastMessage = message;
        conversation.lastMessageAt = message.createdAt;
        if (!message.deleted) conversation.canSend = true;
      }),
    );
    if (!message.deleted) dispatch(moveConversationToTop(message.conversationId));
  };
}

/** Ignores a count that is older than one already received. */
export function receiveUnreadCount(
  conversationId: string,
  unreadCount: number,
  revision: number,
): StoreThunk<void> {
  return (dispatch, getState) => {
    if (revision < selectUnreadRevision(getState(), conversationId)) return;
    dispatch(unreadRevisionReceived({ conversationId, revision }));
    dispatch(setUnreadCount(conversationId, unreadCount));
  };
}

export function receiveReadState(readState: ConversationReadState): StoreThunk<void> {
  const { conversationId, userId, lastReadSequence, unreadCount, unreadRevision } = readState;
  return (dispatch, getState) => {
    const isOwn = userId === selectUser(getState())?.id;
    const field = isOwn ? 'lastReadSequence' : 'otherLastReadSequence';
    dispatch(
      patchConversation(conversationId, (conversation) => {
        conversation[field] = Math.max(conversation[field], lastReadSequence);
      }),
    );
    if (isOwn) dispatch(receiveUnreadCount(conversationId, unreadCount, unreadRevision));
  };
}

export function markConversationRead(conversationId: string, sequence: number): StoreThunk {
  return async (dispatch, _getState, { services }) => {
    const input = { conversationId, sequence };
    const { data } = await services.socketClient.send('conversation:read', input);
    if (data) dispatch(receiveReadState(data.readState));
  };
}

/** Rejects with an ApiError. */
export function deleteMessage(messageId: string): StoreThunk {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      sendRequest<Message>({ url: `/messages/${messageId}`, method: 'DELETE' }),
    );
    if (error) throw error;
    dispatch(receiveMessage(data));
  };
}

/** Also updates the cached threads that are not on screen, so that deleted text leaves them. */
export function synchronizeConversations(): StoreThunk<void> {
  return (dispatch, getState) => {
    dispatch(
      refetchConversations((conversations) => {
        for (const conversationId of selectCachedThreadIds(getState())) {
          const { changeNumber } = selectThread(getState(), conversationId) ?? {};
          const isCurrent = conversations.some(
            ({ id, lastChangeNumber }) =>
              id === conversationId && lastChangeNumber === changeNumber,
          );
          if (!isCurrent) dispatch(synchronizeThread(conversationId));
        }
      }),
    );
  };
}
