import {
  readConversationEventSchema,
  sendMessageEventSchema,
} from '@quadside/rules/messages/schemas';
import { markConversationRead } from '../actions/messages/conversations';
import { sendMessage } from '../actions/messages/sendMessage';
import { defineSocketEvent, type SocketEvent } from './defineSocketEvent';

export const messageSocketEvents: SocketEvent[] = [
  defineSocketEvent({
    name: 'message:send',
    summary: 'Send a message',
    input: sendMessageEventSchema,
    handle: async (context, input) => ({
      message: await sendMessage(context, input.conversationId, input),
    }),
  }),
  defineSocketEvent({
    name: 'conversation:read',
    summary: 'Mark the messages up to a sequence number as read',
    input: readConversationEventSchema,
    handle: async (context, { conversationId, sequence }) => ({
      readState: await markConversationRead(context, conversationId, sequence),
    }),
  }),
];
