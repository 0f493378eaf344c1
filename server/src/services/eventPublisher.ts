import type { ServerEventName, ServerEvents } from '@quadside/rules/realtime/events';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import { createCoalescer, type CoalescedTask } from './coalescer';

const COALESCING_INTERVAL_MS = 500;

type EmitEvent<Target> = <Name extends ServerEventName>(
  target: Target,
  name: Name,
  payload: ServerEvents[Name],
) => void;

type SocketSelection = ReturnType<SocketServer['in']>;

export interface EventTransport {
  /**
   * Returns undefined if `rooms` are known to be empty, and while events cannot be delivered.
   * Clients then catch up on their own.
   */
  selectSockets(rooms: string[]): SocketSelection | undefined;
  preparePayload(payload: unknown): unknown;
}

/** Calls take effect in order, after the current task and after the commit of any transaction. */
export interface EventPublisher {
  emitToUsers: EmitEvent<string[]>;
  emitToForum: EmitEvent<string>;
  /** Reaches every member of the forum except `userIds`. */
  emitToOtherMembers: EmitEvent<{ forumId: string; userIds: string[] }>;
  /** False only if an event for the user would certainly reach no socket. */
  mayBeConnected(userId: string): boolean;
  subscribeToForum(userId: string, forumId: string): void;
  unsubscribeFromForum(userId: string, forumId: string): void;
  disconnectSessions(sessionIds: string[]): void;
  /** Runs only the latest `publish` of `key`, at most once per interval, outside any transaction. */
  coalesce(key: string, publish: CoalescedTask): void;
  /** Resolves once every coalesced callback has run and every earlier call has taken effect. */
  flush(): Promise<void>;
}

export function getRoomName(type: 'user' | 'session' | 'forum', id: string): string {
  return `${type}:${id}`;
}

export function createEventPublisher(
  transport: EventTransport,
  runAfterCommit: (callback: () => void) => void,
  logger: Logger,
): EventPublisher {
  const coalescer = createCoalescer(COALESCING_INTERVAL_MS, (error) =>
    logger.error({ err: error }, 'Coalesced event failed'),
  );

  function applyToRooms(
    type: Parameters<typeof getRoomName>[0],
    ids: string[],
    operation: (sockets: SocketSelection) => void,
  ): void {
    // Socket.IO treats an empty list of rooms as every socket.
    if (ids.length === 0) return;
    // Deferred, so that the caller's response does not wait for one write per recipient.
    runAfterCommit(() =>
      setImmediate(() => {
        const sockets = transport.selectSockets(ids.map((id) => getRoomName(type, id)));
        if (sockets) operation(sockets);
      }),
    );
  }

  return {
    emitToUsers: (userIds, name, payload) =>
      applyToRooms('user', userIds, (sockets) =>
        sockets.emit<string>(name, transport.preparePayload(payload)),
      ),
    emitToForum: (forumId, name, payload) =>
      applyToRooms('forum', [forumId], (sockets) =>
        sockets.emit<string>(name, transport.preparePayload(payload)),
      ),
    emitToOtherMembers: ({ forumId, userIds }, name, payload) =>
      applyToRooms('forum', [forumId], (sockets) =>
        sockets
          .except(userIds.map((userId) => getRoomName('user', userId)))
          .emit<string>(name, transport.preparePayload(payload)),
      ),
    mayBeConnected: (userId) =>
      transport.selectSockets([getRoomName('user', userId)]) !== undefined,
    subscribeToForum: (userId, forumId) =>
      applyToRooms('user', [userId], (sockets) =>
        sockets.socketsJoin(getRoomName('forum', forumId)),
      ),
    unsubscribeFromForum: (userId, forumId) =>
      applyToRooms('user', [userId], (sockets) =>
        sockets.socketsLeave(getRoomName('forum', forumId)),
      ),
    disconnectSessions: (sessionIds) =>
      applyToRooms('session', sessionIds, (sockets) => sockets.disconnectSockets(true)),
    coalesce: (key, publish) => runAfterCommit(() => coalescer.schedule(key, publish)),
    async flush() {
      await coalescer.flush();
      await new Promise((resolve) => setImmediate(resolve));
    },
  };
}
