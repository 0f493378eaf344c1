import type { Message } from './types';

export function canDeleteMessage(viewerId: string, message: Pick<Message, 'senderId'>): boolean {
  return viewerId === message.senderId;
}
