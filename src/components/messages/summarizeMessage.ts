import type { Message } from '@quadside/rules/messages/types';
import type { TFunction } from 'i18next';

/** Returns the text of `message` on one line, or what it has instead of text. */
export function summarizeMessage(message: Message, t: TFunction<'messages'>): string {
  if (message.deleted) return t('chat.deleted');
  return message.text.replace(/\s+/g, ' ') || t('fileCount', { count: message.attachments.length });
}
