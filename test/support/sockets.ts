import { io } from 'socket.io-client';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

type SocketTarget = Pick<TestServer, 'url'> & Partial<Pick<TestServer, 'services' | 'waitForJobs'>>;

async function waitForBackgroundEvents(server: SocketTarget) {
  await server.waitForJobs?.();
  await server.services?.events.flush();
}

/** Opens a socket that records every event. Rejects with the handshake error if it is refused. */
export async function connectSocket(server: SocketTarget, { token }: { token: unknown }) {
  // Otherwise the socket might record an event that the test's setup caused.
  await waitForBackgroundEvents(server);
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: ReturnType<typeof JSON.parse> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  function getPayloads(name: string) {
    return events.filter((event) => event.name === name).map(({ payload }) => payload);
  }

  return {
    socket,
    send: (name: string, input?: unknown) => socket.emitWithAck(name, input),
    /** Resolves to the first matching payload, which may have arrived before the call. */
    waitForEvent: (name: string, isMatch = (_payload: (typeof events)[0]['payload']) => true) =>
      waitUntil(`${name} arrives`, () => getPayloads(name).find(isMatch)),
    /** Resolves to the payloads of `name`, or to all events, that the server has emitted so far. */
    async collectEvents(name?: string) {
      await waitForBackgroundEvents(server);
      // Packets arrive in order, so this acknowledgement follows every earlier event.
      await socket.emitWithAck('round-trip');
      return name ? getPayloads(name) : [...events];
    },
    waitForDisconnect: () => waitUntil('the socket disconnects', () => socket.disconnected),
    close: () => void socket.close(),
  };
}
