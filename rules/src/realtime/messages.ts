import type { ReadConversationEvent, SendMessageEvent } from '../messages/schemas';
import type {
  ConversationReadState,
  Message,
  MessageChange,
  MessageDelivery,
} from '../messages/types';

/** Sent to every device of both members. A gap in `changeNumber` means that changes were missed. */
export interface MessageEvents {
  'message:new': MessageDelivery;
  'message:deleted': MessageChange;
  'conversation:read': ConversationReadState;
}

export interface MessageClientEvents {
  'message:send': { input: SendMessageEvent; result: { message: Message } };
  'conversation:read': {
    input: ReadConversationEvent;
    result: { readState: ConversationReadState };
  };
}
