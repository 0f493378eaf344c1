import { expect, onTestFinished, test } from 'vitest';
import pg from 'pg';
import { runAsClusterPeer } from '../../../server/src/admin/runAsClusterPeer';
import { createServices } from '../../../server/src/createServices';
import { createForum } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpDedicatedServer } from '../setUpTestServer';

const server = await setUpDedicatedServer();

const { cluster, events, settings } = server.services;
const EVENT_NAME = 'assignment:answers';
const PAYLOAD = { postId: 'post-1' };

async function connectStudent() {
  const student = await createStudent(server);
  const forum = await createForum(student);
  const client = await connectSocket(server, student);
  onTestFinished(client.close);
  return { student, forum, client };
}

async function startPeer() {
  const peer = createServices(settings);
  await peer.cluster.start();
  onTestFinished(peer.cluster.stop);
  return peer;
}

/** Returns a function that tells whether a notification so far has contained a text. */
async function recordNotifications() {
  const listener = new pg.Client(settings.DATABASE_URL);
  const payloads: string[] = [];
  listener.on('notification', ({ payload }) => payloads.push(payload));
  await listener.connect();
  onTestFinished(() => listener.end());
  await listener.query('LISTEN "socket.io#/"');
  return (text: string) => payloads.some((payload) => payload.includes(text));
}

test('a process publishes events to PostgreSQL only once it has a peer', async () => {
  const wasPublished = await recordNotifications();
  events.emitToUsers(['user-1'], EVENT_NAME, { postId: 'without-peer' });

  await startPeer();
  await waitUntil('an event is published', () => {
    events.emitToUsers(['user-1'], EVENT_NAME, { postId: 'with-peer' });
    return wasPublished('with-peer');
  });

  expect(wasPublished('without-peer')).toBe(false);
});

test('a peer that stops delivers its pending events and disconnects nobody', async () => {
  const { student, client } = await connectStudent();

  await runAsClusterPeer(createServices(settings), async (peer) =>
    peer.events.emitToUsers([student.id], EVENT_NAME, PAYLOAD),
  );

  expect(await client.waitForEvent(EVENT_NAME)).toEqual(PAYLOAD);
  expect(await server.selectRows('SELECT id FROM server_processes')).toHaveLength(1);
  expect(client.socket.connected).toBe(true);
});

test('a payload above the NOTIFY limit arrives unchanged', async () => {
  const { student, client } = await connectStudent();
  const peer = await startPeer();
  const text = '😀'.repeat(5000);

  peer.events.emitToUsers([student.id], EVENT_NAME, { text, optionalField: undefined });

  expect(await client.waitForEvent(EVENT_NAME)).toStrictEqual({ text });
});

test('a peer can unsubscribe a socket from a forum', async () => {
  const { student, forum, client } = await connectStudent();

  await runAsClusterPeer(createServices(settings), async (peer) =>
    peer.events.unsubscribeFromForum(student.id, forum.id),
  );
  const { rooms } = server.services.socketServer.sockets.adapter;
  await waitUntil('the room is empty', () => !rooms.has(`forum:${forum.id}`));
  events.emitToForum(forum.id, EVENT_NAME, PAYLOAD);

  expect(await client.collectEvents(EVENT_NAME)).toEqual([]);
});

test.each([
  ['has no connection', `0, now()`],
  ['sends no heartbeat', `pg_backend_pid(), now() - interval '1 minute'`],
])('clients must reconnect when a registered peer %s', async (_description, columnValues) => {
  const { client } = await connectStudent();
  const disconnection = new Promise((resolve) => client.socket.once('disconnect', resolve));

  await server.selectRows(
    `INSERT INTO server_processes VALUES (gen_random_uuid(), ${columnValues})`,
  );

  expect(await disconnection).toBe('transport close');
});

test('a process that loses its listening connection receives events again', async () => {
  const { client: earlierClient } = await connectStudent();

  await server.selectRows('SELECT pg_terminate_backend(backend_pid) FROM server_processes');
  await earlierClient.waitForDisconnect();
  await waitUntil('the process rejoins', cluster.isConnected);
  const { student, client } = await connectStudent();
  const peer = await startPeer();
  peer.events.emitToUsers([student.id], EVENT_NAME, PAYLOAD);

  expect(await client.waitForEvent(EVENT_NAME)).toEqual(PAYLOAD);
});
