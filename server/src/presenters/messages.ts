import type { Attachment } from '@quadside/rules/files/types';
import type { Conversation, Message } from '@quadside/rules/messages/types';
import type { UserContext } from '../context';
import { presentUserSummary, type UserSummaryRow } from './users';

export interface MessageRow extends Pick<
  Message,
  'id' | 'conversationId' | 'senderId' | 'clientId' | 'sequence' | 'text' | 'createdAt'
> {
  deletionNumber: number | null;
  attachments: Attachment[] | null;
}

export interface ConversationRow extends Omit<
  Conversation,
  'memberIds' | 'otherMember' | 'isOtherMemberDeleted' | 'canSend' | 'lastMessage' | 'lastMessageAt'
> {
  otherMember: UserSummaryRow;
  lastMessage: MessageRow | null;
  lastMessageAt: Date;
}

export function presentMessage(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    clientId: row.clientId,
    sequence: row.sequence,
    changeNumber: row.deletionNumber ?? row.sequence,
    text: row.text,
    attachments: row.attachments ?? [],
    createdAt: row.createdAt,
    deleted: row.deletionNumber !== null,
  };
}

export function presentConversation(context: UserContext, row: ConversationRow): Conversation {
  return {
    id: row.id,
    memberIds: [context.viewer.id, row.otherMember.id],
    otherMember: presentUserSummary(context, row.otherMember),
    sharedForumNames: row.sharedForumNames,
    canSend: row.sharedForumNames.length > 0,
    isBlocked: row.isBlocked,
    isOtherMemberDeleted: row.otherMember.isDeleted === true,
    lastMessage: row.lastMessage && presentMessage(row.lastMessage),
    lastMessageAt: row.lastMessageAt.toISOString(),
    lastChangeNumber: row.lastChangeNumber,
    unreadCount: row.unreadCount,
    lastReadSequence: row.lastReadSequence,
    otherLastReadSequence: row.otherLastReadSequence,
  };
}
