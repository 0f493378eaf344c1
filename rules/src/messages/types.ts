import type { UserSummary } from '../accounts/types';
import type { Attachment } from '../files/types';

/** Someone who shares an active forum with the viewer. */
export interface Contact extends UserSummary {
  /** One of the forums they share, which distinguishes users with the same name. */
  sharedForumName: string;
}

/** Each send and each deletion takes the conversation's next change number: 1, 2, 3 and so on. */
export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  /** Unique for one sender in one conversation. */
  clientId: string | null;
  /** The change number of the send. It orders the messages and never changes. */
  sequence: number;
  /** Equal to `sequence` until the message is deleted, and then the deletion's change number. */
  changeNumber: number;
  text: string;
  attachments: Attachment[];
  createdAt: string;
  /** A deleted message has no text or attachments. */
  deleted: boolean;
}

export interface Conversation {
  id: string;
  /** The viewer's id, then the other member's. */
  memberIds: [string, string];
  otherMember: UserSummary;
  /** The forums that both are active members of: classes first, then by name. */
  sharedForumNames: string[];
  /** Whether they share a forum. A block by the other member shows only when a send is refused. */
  canSend: boolean;
  /** Whether the viewer has blocked the other member. */
  isBlocked: boolean;
  isOtherMemberDeleted: boolean;
  /** The newest message, which may be a deleted one. */
  lastMessage: Message | null;
  /** The conversation's creation time until it has a message. */
  lastMessageAt: string;
  lastChangeNumber: number;
  unreadCount: number;
  lastReadSequence: number;
  otherLastReadSequence: number;
}

/** How far the member `userId` has read. */
export interface ConversationReadState {
  conversationId: string;
  userId: string;
  lastReadSequence: number;
  unreadCount: number;
  /** Increases with each write of `unreadCount`, and so orders events that arrive out of order. */
  unreadRevision: number;
}

/** The unread count of each of the viewer's conversations that has one, by conversation id. */
export interface UnreadMessageCounts {
  unreadCounts: Record<string, number>;
}

/** The payload of `message:deleted`, which both members receive. */
export interface MessageChange extends Message {
  /** The unread count, after this change, of the member who did not send the message. */
  recipientUnreadCount: number;
  /** The `unreadRevision` of that count. */
  recipientUnreadRevision: number;
}

/** The payload of `message:new`, which both members receive. */
export interface MessageDelivery extends MessageChange {
  sender: UserSummary;
}
