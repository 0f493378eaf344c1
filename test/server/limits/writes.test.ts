import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@quadside/rules/common/durations';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { setUpConversation } from '../../support/messages';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { sendConcurrently } from './concurrentRequests';

const limits = {
  writesByUser: 5,
  socketEventsByUser: 8,
  pendingEventsBySocket: 3,
  socketsByUser: 2,
};
const server = await setUpTestServer({ limits });

// Freezes Date, so that no window ends during a test.
beforeEach(() => void vi.setSystemTime(Date.now()));
afterEach(() => void vi.useRealTimers());

describe('an account that has used up its writes', () => {
  let student;

  beforeEach(async () => {
    student = await createStudent(server);
    await sendConcurrently(limits.writesByUser, () => student.patch('/me', { name: 'Mia' }));
  });

  test('gets a 429 with the delay', async () => {
    const { status, headers } = await student.patch('/me', { name: 'Noor' });
    expect([status, headers.get('retry-after')]).toEqual([429, '60']);
  });

  test('can still read, and sees no refused change', async () => {
    await student.patch('/me', { name: 'Noor' });
    expect((await student.get('/me')).body.name).toBe('Mia');
  });

  test('does not limit another account', async () => {
    const otherStudent = await createStudent(server);
    expect((await otherStudent.patch('/me', { name: 'Noor' })).status).toBe(200);
  });

  test('can write again after the delay', async () => {
    vi.setSystemTime(Date.now() + MINUTE_MS);
    expect((await student.patch('/me', { name: 'Noor' })).status).toBe(200);
  });
});

describe('an account that has used up its socket events', () => {
  let student, client;

  beforeEach(async () => {
    student = await createStudent(server);
    client = await connectSocket(server, student);
    for (let count = 1; count < limits.socketEventsByUser; count += 1) await client.send('unknown');
  });

  test('gets a 429 with the delay in the acknowledgement', async () => {
    const { error } = await client.send('message:send');
    expect(error).toMatchObject({ status: 429, code: 'tooManyRequests', retryAfterSeconds: 60 });
  });

  test('cannot renew them by reconnecting', async () => {
    await expect(connectSocket(server, student)).rejects.toMatchObject({
      data: { code: 'tooManyRequests' },
    });
  });
});

test('a socket with a full queue refuses the next event without waiting for the others', async () => {
  const { sender, conversation } = await setUpConversation(server);
  const client = await connectSocket(server, sender);
  const sendText = (text) =>
    client.send('message:send', { conversationId: conversation.id, clientId: randomUUID(), text });

  const pendingReplies = await server.db.runTransaction(async () => {
    await server.selectRows('LOCK TABLE messages');
    const replies = ['One', 'Two', 'Three'].map(sendText);
    expect((await sendText('Four')).error.status).toBe(429);
    return replies;
  });

  const replies = await Promise.all(pendingReplies);
  expect(replies.map(({ message }) => message.sequence)).toEqual([1, 2, 3]);
});

test('an account cannot open more sockets than its limit', async () => {
  const student = await createStudent(server);
  await sendConcurrently(limits.socketsByUser, () => connectSocket(server, student));
  await expect(connectSocket(server, student)).rejects.toMatchObject({
    data: { code: 'tooManyConnections' },
  });
});
