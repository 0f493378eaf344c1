import pLimit from 'p-limit';
import type { ServerServices } from '../context';
import { createLimitError } from '../limits/limiter';
import { getRoomName } from '../services/eventPublisher';

type EventQueue = (handleEvent: () => Promise<object>) => Promise<object>;

/** A handshake counts as one socket event. */
export async function assertCanConnect(
  { limiter, socketServer }: ServerServices,
  userId: string,
): Promise<void> {
  await limiter.rates.socketEventsByUser.consume(userId);
  const openSockets = socketServer.sockets.adapter.rooms.get(getRoomName('user', userId));
  if ((openSockets?.size ?? 0) >= limiter.concurrency.socketsByUser) {
    throw createLimitError('tooManyConnections');
  }
}

/** One event at a time keeps a burst in order, and keeps one socket from draining the pool. */
export function createEventQueue({ limiter }: ServerServices, userId: string): EventQueue {
  const runInOrder = pLimit(1);
  return async (handleEvent) => {
    await limiter.rates.socketEventsByUser.consume(userId);
    const queueLength = runInOrder.activeCount + runInOrder.pendingCount;
    if (queueLength >= limiter.concurrency.pendingEventsBySocket) {
      throw createLimitError('tooManyRequests');
    }
    return runInOrder(handleEvent);
  };
}
