import { expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { createEvent, setRsvp } from '../../support/events';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { student, classmate, forum } = await setUpClass(server);

/** Returns the RSVP events that `listener` receives when the student says that they are going. */
async function collectRsvpEvents(listener) {
  const post = await createEvent(student, forum);
  const socket = await connectSocket(server, listener);
  await setRsvp(student, post, true);
  return (await socket.collectEvents()).filter(({ name }) => name.startsWith('rsvp:'));
}

test('another member receives only the new count', async () => {
  expect(await collectRsvpEvents(classmate)).toEqual([
    {
      name: 'rsvp:count',
      payload: { forumId: forum.id, postId: expect.any(String), goingCount: 1 },
    },
  ]);
});

test('the member’s other devices receive the response before the count', async () => {
  expect(await collectRsvpEvents(student)).toMatchObject([
    { name: 'rsvp:changed', payload: { going: true, goingCount: 1 } },
    { name: 'rsvp:count' },
  ]);
});

test('a non-member receives nothing', async () => {
  expect(await collectRsvpEvents(await createStudent(server))).toEqual([]);
});
