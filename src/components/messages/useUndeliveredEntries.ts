import type { Conversation, Message } from '@quadside/rules/messages/types';
import { useEffect, useMemo } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { discardOutboxEntry } from '../../store/messages/outboxEntries';
import type { OutboxEntry } from '../../store/messages/outboxSlice';
import { useOutboxEntries } from './useOutboxEntries';

/**
 * Returns the outbox entries that are not among `messages`, and discards the others: an event or a
 * catch-up can deliver a message before, or without, its acknowledgement.
 */
export function useUndeliveredEntries(
  conversation: Conversation,
  messages: Message[],
): OutboxEntry[] {
  const dispatch = useAppDispatch();
  const entries = useOutboxEntries(conversation.id);
  const [viewerId] = conversation.memberIds;
  const undeliveredEntries = useMemo(
    () =>
      entries.filter(
        (entry) =>
          !messages.some(
            ({ senderId, clientId }) => senderId === viewerId && clientId === entry.clientId,
          ),
      ),
    [entries, messages, viewerId],
  );

  useEffect(() => {
    for (const entry of entries) {
      if (!undeliveredEntries.includes(entry)) dispatch(discardOutboxEntry(entry));
    }
  }, [dispatch, entries, undeliveredEntries]);

  return undeliveredEntries;
}
