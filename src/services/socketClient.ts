import { SECOND_MS } from '@quadside/rules/common/durations';
import type {
  ClientEventName,
  ClientEvents,
  ServerEventName,
  ServerEvents,
  SocketErrorBody,
} from '@quadside/rules/realtime/events';
import { io, type Socket } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS, type ApiResult } from './httpClient';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface SocketCredentials {
  serverUrl: string;
  token: string;
  language: string;
}

export interface SocketListener {
  onConnect(): void;
  onDisconnect(): void;
  /** An attempt to connect failed, and another will follow. */
  onConnectError(): void;
  onTokenRefused(): void;
  onEvent<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]): void;
}

export interface SocketClient {
  /** Replaces any earlier connection, and reconnects with backoff until `disconnect`. */
  connect(credentials: SocketCredentials, listener: SocketListener): void;
  /** Closes the connection without calling its listener. */
  disconnect(): void;
  /** Skips the rest of the backoff delay, if one is running. */
  retryConnection(): void;
  /** Never rejects, and never buffers: without a connection the result is an `offline` error. */
  send<Name extends ClientEventName>(
    name: Name,
    input: ClientEvents[Name]['input'],
  ): Promise<ApiResult<ClientEvents[Name]['result']>>;
}

/** The jitter keeps a whole campus from reconnecting at once after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}

export function createSocketClient(): SocketClient {
  let socket: Socket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function retryConnection(): void {
    if (retryTimer === undefined) return;
    cancelRetry();
    socket?.connect();
  }

  function disconnect(): void {
    cancelRetry();
    socket?.off().offAny().disconnect();
    socket = undefined;
  }

  return {
    disconnect,
    retryConnection,

    connect({ serverUrl, ...auth }, listener) {
      disconnect();
      let failureCount = 0;

      // The library's own reconnection stops after a handshake error or a close by the server.
      function scheduleRetry(): void {
        retryTimer ??= setTimeout(retryConnection, getRetryDelayMs(failureCount++));
      }

      socket = io(serverUrl, {
        auth,
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      })
        .onAny(listener.onEvent)
        .on('connect', () => {
          failureCount = 0;
          listener.onConnect();
        })
        .on('disconnect', () => {
          scheduleRetry();
          listener.onDisconnect();
        })
        .on('connect_error', (error: Error & { data?: SocketErrorBody }) => {
          if (error.data?.status === 401) return listener.onTokenRefused();
          scheduleRetry();
          listener.onConnectError();
        });
    },

    async send(name, input) {
      if (!socket?.connected) return { error: { kind: 'offline' } };
      const { engine } = socket.io;
      try {
        const reply = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck<string>(name, input);
        return reply.error ? { error: { ...reply.error, kind: 'server' } } : { data: reply };
      } catch {
        if (engine.readyState !== 'open') return { error: { kind: 'offline' } };
        // A half-open connection would otherwise last until its heartbeat expires.
        engine.close();
        return { error: { kind: 'timeout' } };
      }
    },
  };
}
