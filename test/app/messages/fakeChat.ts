import type { Conversation, Message } from '@quadside/rules/messages/types';
import { selectThread } from '../../../src/store/api/messagesApi';
import { baseApi } from '../../../src/store/api/baseApi';
import { selectOutbox } from '../../../src/store/messages/outboxSlice';
import { enqueueMessage } from '../../../src/store/messages/outboxThunks';
import { startRealtime } from '../../../src/store/realtime/startRealtime';
import { createFakeServices } from '../../fakes/fakeServices';
import { createPageResponse } from '../../fakes/scriptedServer';
import { createTestStore } from '../support/createTestStore';
import { LECTURER, STUDENT } from '../support/users';

export const CONVERSATION_ID = 'conversation-1';
export const CHAT_PATH = `messages/${CONVERSATION_ID}`;
export const HISTORY_ROUTE = `GET /conversations/${CONVERSATION_ID}/messages`;

function respondWithPage(messages: Message[], limit: unknown) {
  const pageSize = Number(limit);
  return createPageResponse(
    messages.slice(0, pageSize),
    messages.length > pageSize ? 'next' : null,
  );
}

/** Scripts the routes and events of STUDENT's conversation with LECTURER over one message log. */
export function createFakeChat() {
  const services = createFakeServices();
  const { server, socketClient } = services;
  const messages: Message[] = [];
  let lastChangeNumber = 0;

  function storeMessage(text: string, fields: Partial<Message> = {}) {
    const sequence = ++lastChangeNumber;
    const message: Message = {
      id: `message-${sequence}`,
      conversationId: CONVERSATION_ID,
      senderId: LECTURER.id,
      clientId: null,
      sequence,
      changeNumber: sequence,
      text,
      attachments: [],
      createdAt: new Date().toISOString(),
      deleted: false,
      ...fields,
    };
    messages.push(message);
    return { ...message };
  }

  function storeOwnMessage({ text, clientId }: Pick<Message, 'text' | 'clientId'>) {
    const storedMessage = messages.find((message) => message.clientId === clientId);
    return { ...(storedMessage ?? storeMessage(text, { senderId: STUDENT.id, clientId })) };
  }

  function deleteMessage({ id }: Message) {
    const message = messages.find((candidate) => candidate.id === id)!;
    return {
      ...Object.assign(message, { text: '', deleted: true, changeNumber: ++lastChangeNumber }),
    };
  }

  function getConversation(): Conversation {
    return {
      id: CONVERSATION_ID,
      memberIds: [STUDENT.id, LECTURER.id],
      otherMember: LECTURER,
      sharedForumNames: ['Algorithms'],
      canSend: true,
      isBlocked: false,
      isOtherMemberDeleted: false,
      lastMessage: messages.at(-1) ?? null,
      lastMessageAt: new Date().toISOString(),
      lastChangeNumber,
      unreadCount: 0,
      lastReadSequence: 0,
      otherLastReadSequence: 0,
    };
  }

  server.setResponse('GET /conversations', () => createPageResponse([getConversation()]));
  server.setResponse('GET /conversations/unread', { body: { unreadCounts: {} } });
  server.setResponse(`GET /conversations/${CONVERSATION_ID}`, () => ({ body: getConversation() }));
  server.setResponse(HISTORY_ROUTE, ({ params: { before = Infinity, limit } }) =>
    respondWithPage(messages.filter(({ sequence }) => sequence < Number(before)).reverse(), limit),
  );
  server.setResponse(`GET /conversations/${CONVERSATION_ID}/changes`, ({ params }) => {
    const changes = messages.filter(({ changeNumber }) => changeNumber > Number(params.after));
    return respondWithPage(
      changes.sort((a, b) => a.changeNumber - b.changeNumber),
      params.limit,
    );
  });
  const respondToSend = jest.fn();
  respondToSend.mockImplementation((input) => ({ data: { message: storeOwnMessage(input) } }));
  socketClient.setResponse('message:send', respondToSend);

  return {
    services,
    messages,
    respondToSend,
    storeMessage,
    storeOwnMessage,
    deleteMessage,
    getConversation,
    storeMessages: (count: number) =>
      Array.from({ length: count }, (_value, index) => storeMessage(`Message ${index + 1}`)),
    emitChange(message: Message, recipientUnreadCount = 0) {
      const change = {
        ...message,
        recipientUnreadCount,
        recipientUnreadRevision: message.changeNumber,
      };
      if (message.deleted) socketClient.emit('message:deleted', change);
      else socketClient.emit('message:new', { ...change, sender: LECTURER });
    },
    setOnline(isOnline: boolean) {
      server.setOffline(!isOnline);
      socketClient.setReachable(isOnline);
    },
  };
}

export type FakeChat = ReturnType<typeof createFakeChat>;

/** Runs pending requests, retries and storage writes. */
export async function runPendingWork() {
  await jest.advanceTimersByTimeAsync(10_000);
}

/** Launches the store without any screen. Without `user` it resumes the stored session. */
export async function launchClient({ services }: FakeChat, user?: typeof STUDENT) {
  const store = await createTestStore(services, user);
  const stop = startRealtime(store);
  const endpoints = baseApi.endpoints as Record<string, { initiate: (id: string) => never }>;
  store.dispatch(endpoints.getThread!.initiate(CONVERSATION_ID));
  await runPendingWork();
  return {
    store,
    stop,
    sendText: (text: string) =>
      store.dispatch(enqueueMessage(CONVERSATION_ID, { text, attachments: [] })),
    loadOlderMessages: () => store.dispatch(endpoints.loadOlderMessages!.initiate(CONVERSATION_ID)),
    getOutbox: () => selectOutbox(store.getState()),
    /** Oldest first. */
    getTexts: () =>
      selectThread(store.getState(), CONVERSATION_ID)
        ?.messages.map(({ text }) => text)
        .reverse(),
  };
}
