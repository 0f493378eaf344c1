import type { Page } from '@quadside/rules/common/pagination';
import type { Message } from '@quadside/rules/messages/types';

export const THREAD_PAGE_SIZE = 50;

/** The cached part of a conversation's history. */
export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Every send and deletion up to this change number has been applied. */
  changeNumber: number;
  hasOlderMessages: boolean;
}

/** Keeps the later state of each message, and the identity of those that did not change. */
function mergeMessages(cachedMessages: Message[], receivedMessages: Message[]): Message[] {
  const messagesById = new Map(cachedMessages.map((message) => [message.id, message]));
  for (const message of receivedMessages) {
    const cachedChangeNumber = messagesById.get(message.id)?.changeNumber ?? 0;
    if (message.changeNumber > cachedChangeNumber) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}

export function getOldestSequence(thread: Thread): number {
  return thread.messages.at(-1)?.sequence ?? 0;
}

/** Ignores changes to messages that precede the loaded history. */
function mergeChanges(thread: Thread, changes: Message[]): Message[] {
  const minSequence = thread.hasOlderMessages ? getOldestSequence(thread) : 0;
  return mergeMessages(
    thread.messages,
    changes.filter(({ sequence }) => sequence >= minSequence),
  );
}

function getMaxChangeNumber(messages: Message[]): number {
  return Math.max(0, ...messages.map(({ changeNumber }) => changeNumber));
}

export function createThread({ items, nextCursor }: Page<Message>): Thread {
  return {
    messages: items,
    changeNumber: getMaxChangeNumber(items),
    hasOlderMessages: nextCursor !== null,
  };
}

/** `changes` must hold every change after `thread.changeNumber`. */
export function applyMissedChanges(thread: Thread, changes: Message[]): Thread {
  return {
    ...thread,
    messages: mergeChanges(thread, changes),
    changeNumber: Math.max(thread.changeNumber, getMaxChangeNumber(changes)),
  };
}

/** Events can be lost or reordered, so `changeNumber` advances only if none was skipped. */
export function applyLiveChange(thread: Thread, message: Message): Thread {
  const isNextChange = message.changeNumber === thread.changeNumber + 1;
  return {
    ...thread,
    messages: mergeChanges(thread, [message]),
    changeNumber: isNextChange ? message.changeNumber : thread.changeNumber,
  };
}

/**
 * `page` may lack the deletions that happened while it was in flight, so the thread goes back to
 * `requestChangeNumber`, its change number when the request started.
 */
export function appendOlderPage(
  thread: Thread,
  page: Page<Message>,
  requestChangeNumber: number,
): Thread {
  return {
    messages: mergeMessages(thread.messages, page.items),
    changeNumber: requestChangeNumber,
    hasOlderMessages: page.nextCursor !== null,
  };
}

/** Bounds a thread for storage. */
export function trimThread(thread: Thread): Thread {
  if (thread.messages.length <= THREAD_PAGE_SIZE) return thread;
  const messages = thread.messages.slice(0, THREAD_PAGE_SIZE);
  return { ...thread, messages, hasOlderMessages: true };
}
