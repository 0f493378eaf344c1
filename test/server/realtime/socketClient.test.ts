import { expect, onTestFinished, test, vi } from 'vitest';
import { createSocketClient } from '../../../src/services/socketClient';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpDedicatedServer } from '../setUpTestServer';

const server = await setUpDedicatedServer();
const handshakeErrors: Error[] = [];
server.services.socketServer.use((_socket, next) => next(handshakeErrors.shift()));

async function connectAppClient() {
  const student = await createStudent(server);
  const client = createSocketClient();
  const listener = {
    onConnect: vi.fn(),
    onDisconnect: vi.fn(),
    onConnectError: vi.fn(),
    onTokenRefused: vi.fn(),
    onEvent: vi.fn(),
  };
  client.connect({ serverUrl: server.url, token: student.token, language: 'en' }, listener);
  onTestFinished(client.disconnect);
  await waitUntil('the client connects', () => listener.onConnect.mock.calls.length);
  return { student, client, listener };
}

function sendUnknownEvent(client: ReturnType<typeof createSocketClient>) {
  return client.send('unknown' as never, {} as never);
}

function withholdAcknowledgements() {
  for (const socket of server.services.socketServer.sockets.sockets.values()) socket.offAny();
}

test('connects after a handshake error that is not about the token', async () => {
  handshakeErrors.push(new Error('The database is down'));
  const { listener } = await connectAppClient();
  expect(listener.onConnectError).toHaveBeenCalledOnce();
  expect(listener.onTokenRefused).not.toHaveBeenCalled();
});

test('reports a refused token after its session is revoked', async () => {
  const { student, listener } = await connectAppClient();
  await student.post('/auth/signout');
  await waitUntil('the token is refused', () => listener.onTokenRefused.mock.calls.length);
  expect(listener.onConnect).toHaveBeenCalledOnce();
});

test('returns a refusal as a server error', async () => {
  const { client } = await connectAppClient();
  expect(await sendUnknownEvent(client)).toMatchObject({ error: { kind: 'server', status: 404 } });
});

test('returns an offline error when the connection drops before the acknowledgement', async () => {
  const { client } = await connectAppClient();
  withholdAcknowledgements();
  const result = sendUnknownEvent(client);
  server.services.socketServer.disconnectSockets(true);
  expect(await result).toEqual({ error: { kind: 'offline' } });
});

test('times out without an acknowledgement, and drops the connection', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { client, listener } = await connectAppClient();
  withholdAcknowledgements();
  const result = sendUnknownEvent(client);
  vi.advanceTimersByTime(15_000);
  await waitUntil('the client disconnects', () => listener.onDisconnect.mock.calls.length);
  expect(await result).toEqual({ error: { kind: 'timeout' } });
});
