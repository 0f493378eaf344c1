import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectConversationOutbox, type OutboxEntry } from '../../store/messages/outboxSlice';

/** Returns the conversation's unacknowledged messages, oldest first. */
export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useAppSelector((state) => selectConversationOutbox(state, conversationId), shallowEqual);
}
