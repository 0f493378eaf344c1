import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { setUpConversation } from '../../support/messages';
import { connectSocket } from '../../support/sockets';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

/** The default exceeds the test timeout, so a stop that needlessly waits for it fails the test. */
function startServer(timeoutSeconds = 600) {
  return startTestServer({ environment: { SHUTDOWN_TIMEOUT_SECONDS: String(timeoutSeconds) } });
}

/** Resolves once the server has accepted the request and is waiting for its body. */
async function startRequest(server: TestServer) {
  const { token } = await createStudent(server);
  const request = createRequest(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

test('a request under way finishes while new connections are refused', async () => {
  const server = await startServer();
  const request = await startRequest(server);

  const pendingStop = server.stop();
  await expect(server.signedOut.get('/health')).rejects.toThrow();
  const [response] = await once(request.end('{"name":"Mia Roth"}'), 'response');
  await pendingStop;

  expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
});

test('a request that outlasts the timeout is cut off', async () => {
  const server = await startServer(1);
  const request = await startRequest(server);
  const [[error]] = await Promise.all([once(request, 'error'), server.stop()]);
  expect(error.code).toBe('ECONNRESET');
});

test('a connection that has sent no request does not delay the stop', async () => {
  const server = await startServer();
  const connection = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(connection, 'connect');
  await server.signedOut.get('/health');
  const [[hadError]] = await Promise.all([once(connection, 'close'), server.stop()]);
  expect(hadError).toBe(false);
});

test('a socket event under way is acknowledged before the socket closes', async () => {
  const server = await startServer();
  const { sender, conversation } = await setUpConversation(server);
  const { socket, send } = await connectSocket(server, sender);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
  const transaction = await server.db.sequelize.transaction();
  await server.db.sequelize.query('LOCK TABLE messages', { transaction });
  const input = { conversationId: conversation.id, clientId: randomUUID(), text: 'Last one' };
  const acknowledgement = send('message:send', input);
  await waitUntil('the event waits for the lock', async () => {
    const sql = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'relation'`;
    return (await server.selectRows(sql)).length;
  });

  await Promise.all([server.stop(), transaction.commit()]);

  expect(await acknowledgement).toMatchObject({ message: { text: 'Last one' } });
  // Socket.IO clients reconnect by themselves after this reason.
  expect(await disconnectReason).toBe('transport close');
});
