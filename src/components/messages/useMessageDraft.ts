import { useRef, useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import type { MessageContent } from '../../store/messages/outboxSlice';

const EMPTY_CONTENT: MessageContent = { text: '', attachments: [] };

interface MessageDraft {
  content: MessageContent;
  updateContent: (changes: Partial<MessageContent>) => void;
  /** Passes the content to `send` and clears it. A second call before the next edit does nothing. */
  submitContent: (send: (content: MessageContent) => void) => void;
}

export function getMessageDraftKey(conversationId: string): string {
  return `chat:${conversationId}`;
}

function isEmpty({ text, attachments }: MessageContent): boolean {
  return text.trim() === '' && attachments.length === 0;
}

export function useMessageDraft(conversationId: string): MessageDraft {
  const { restoredDraft, storeDraft } = useDraft<MessageContent>(
    getMessageDraftKey(conversationId),
    (draft) => showContent(draft?.values ?? EMPTY_CONTENT),
  );
  const [content, setContent] = useState(restoredDraft?.values ?? EMPTY_CONTENT);
  // Two presses, or a keystroke and a finished upload, can both precede the next render.
  const latestContent = useRef(content);

  function showContent(values: MessageContent): void {
    latestContent.current = values;
    setContent(values);
  }

  function updateContent(changes: Partial<MessageContent>): void {
    const values = { ...latestContent.current, ...changes };
    showContent(values);
    // The outbox assigns each message its own client id.
    storeDraft(isEmpty(values) ? null : { values, clientId: conversationId });
  }

  function submitContent(send: (content: MessageContent) => void): void {
    if (isEmpty(latestContent.current)) return;
    send(latestContent.current);
    updateContent(EMPTY_CONTENT);
  }

  return { content, updateContent, submitContent };
}
