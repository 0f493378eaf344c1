import { DAY_MS } from '@quadside/rules/common/durations';
import { describe, expect, test } from 'vitest';
import {
  createSession,
  deleteExpiredSessions,
  revokeUserSessions,
} from '../../../server/src/actions/accounts/sessions';
import { addMembers, createForum, removeMember } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpDedicatedServer } from '../setUpTestServer';

const server = await setUpDedicatedServer();
const { events, socketServer } = server.services;
const EVENT_NAME = 'assignment:answers';
const PAYLOAD = { postId: 'post-1' };

// Runs after the server has read the socket's memberships, and before it has joined their rooms.
const handshakeHooks: (() => Promise<unknown>)[] = [];
socketServer.use(async (_socket, next) => {
  await handshakeHooks.shift()?.();
  next();
});

describe('handshake', () => {
  test.each([undefined, 'unknown', 7, { length: 1 }])('refuses the token %j', async (token) => {
    await expect(connectSocket(server, { token })).rejects.toMatchObject({
      data: { status: 401, code: 'unauthenticated', message: 'Sign in to continue' },
    });
  });

  test('closes a socket whose session ends during the handshake', async () => {
    const student = await createStudent(server);
    handshakeHooks.push(() => student.post('/auth/signout'));
    const socket = await connectSocket(server, student);
    expect(await socket.waitForDisconnect()).toBe(true);
  });

  test('unsubscribes a member who is removed during the handshake', async () => {
    const [owner, member] = [await createStudent(server), await createStudent(server)];
    const forum = await createForum(owner);
    await addMembers(owner, forum, member);
    handshakeHooks.push(() => removeMember(owner, forum, member));
    const socket = await connectSocket(server, member);
    const { rooms } = socketServer.sockets.adapter;
    await waitUntil('the room is empty', () => !rooms.has(`forum:${forum.id}`));

    events.emitToForum(forum.id, EVENT_NAME, PAYLOAD);
    expect(await socket.collectEvents(EVENT_NAME)).toEqual([]);
  });
});

describe('revoked sessions', () => {
  async function connectTwoDevices() {
    const student = await createStudent(server);
    const token = await createSession(server.createContext(), student.id);
    const phone = await connectSocket(server, student);
    return { student, phone, laptop: await connectSocket(server, { token }) };
  }

  test('closes only the socket of the device that signs out', async () => {
    const { student, phone, laptop } = await connectTwoDevices();
    await student.post('/auth/signout');
    await phone.waitForDisconnect();

    events.emitToUsers([student.id], EVENT_NAME, PAYLOAD);
    expect(await laptop.collectEvents(EVENT_NAME)).toEqual([PAYLOAD]);
  });

  test('closes every socket when all sessions of the user are revoked', async () => {
    const { student, phone, laptop } = await connectTwoDevices();
    await revokeUserSessions(server.createContext(), student.id);
    expect(await phone.waitForDisconnect()).toBe(true);
    expect(await laptop.waitForDisconnect()).toBe(true);
  });

  test('closes the socket of an expired session', async () => {
    const { phone } = await connectTwoDevices();
    const now = new Date(Date.now() + 61 * DAY_MS);
    await deleteExpiredSessions({ ...server.createContext(), now });
    expect(await phone.waitForDisconnect()).toBe(true);
  });
});

describe('client events', () => {
  test.each(['unknown', 'error', '__proto__'])('acknowledges %s with an error', async (name) => {
    const socket = await connectSocket(server, await createStudent(server));
    expect(await socket.send(name, {})).toMatchObject({ error: { status: 404, code: 'notFound' } });
  });

  test('checks the token again for each event', async () => {
    const student = await createStudent(server);
    const socket = await connectSocket(server, student);
    await server.db.models.Session.update(
      { lastUsedAt: new Date(0) },
      { where: { userId: student.id } },
    );
    expect(await socket.send('message:send', {})).toMatchObject({ error: { status: 401 } });
  });

  test('keeps serving after an event that asks for no acknowledgement', async () => {
    const { socket, send } = await connectSocket(server, await createStudent(server));
    socket.emit('unknown', 'not a callback');
    expect(await send('unknown')).toHaveProperty('error');
  });
});

describe('publishing', () => {
  test('emits nothing for a transaction that rolls back', async () => {
    const student = await createStudent(server);
    const socket = await connectSocket(server, student);
    const transaction = server.db.runTransaction(async () => {
      events.emitToUsers([student.id], EVENT_NAME, PAYLOAD);
      throw new Error('Rolled back');
    });
    await expect(transaction).rejects.toThrow('Rolled back');
    expect(await socket.collectEvents()).toEqual([]);
  });

  test('emits to nobody when the list of users is empty', async () => {
    const socket = await connectSocket(server, await createStudent(server));
    events.emitToUsers([], EVENT_NAME, PAYLOAD);
    expect(await socket.collectEvents()).toEqual([]);
  });

  test('coalesces a burst into its first and its last event', async () => {
    const publishedValues: number[] = [];
    for (const value of [1, 2, 3, 4])
      events.coalesce('key', () => void publishedValues.push(value));
    await events.flush();
    expect(publishedValues).toEqual([1, 4]);
  });
});
