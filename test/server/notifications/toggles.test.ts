import { expect, test } from 'vitest';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const PATH = '/me/notification-toggles';
const ALL_ON = {
  messages: true,
  posts: true,
  deadlines: true,
  comments: true,
  grades: true,
  requests: true,
  reminders: true,
  email: true,
};

test('every category is on for a new account', async () => {
  const student = await createStudent(server);
  expect((await student.get(PATH)).body).toEqual(ALL_ON);
});

test('a change affects only the named category of that user', async () => {
  const [student, classmate] = [await createStudent(server), await createStudent(server)];
  expect((await student.patch(PATH, { posts: false })).body).toEqual({ ...ALL_ON, posts: false });
  expect((await classmate.get(PATH)).body).toEqual(ALL_ON);
});

test('concurrent changes to different categories are all kept', async () => {
  const student = await createStudent(server);
  await Promise.all(
    Object.keys(ALL_ON).map((category) => student.patch(PATH, { [category]: false })),
  );
  expect(Object.values((await student.get(PATH)).body)).not.toContain(true);
});

test.each(['false', 0, null])(
  'the value %j is refused with the name of its field',
  async (value) => {
    const student = await createStudent(server);
    const response = await student.patch(PATH, { posts: false, grades: value });
    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual(['grades']);
    expect((await student.get(PATH)).body).toEqual(ALL_ON);
  },
);

test('the user’s other devices hear of a change', async () => {
  const student = await createStudent(server);
  const socket = await connectSocket(server, student);
  await student.patch(PATH, { posts: false });
  expect(await socket.waitForEvent('notifications:toggled')).toEqual({ posts: false });
});
