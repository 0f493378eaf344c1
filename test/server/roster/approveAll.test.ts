import { beforeEach, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  addMembers,
  createClass,
  getForum,
  getMemberPath,
  joinByCode,
  removeMember,
} from '../../support/forums';
import { createPost } from '../../support/posts';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

let lecturer, student, forum;
const server = await setUpTestServer();

beforeEach(async () => {
  lecturer = await createLecturer(server);
  student = await createStudent(server);
  forum = await createClass(lecturer);
  await joinByCode(student, forum);
});

function approveAll() {
  return requireSuccess(lecturer.post(`/forums/${forum.id}/members/approve-all`));
}

test('students are approved and lecturers stay pending', async () => {
  await joinByCode(await createStudent(server), forum);
  await joinByCode(await createLecturer(server), forum);

  expect(await approveAll()).toEqual({ approvedCount: 2, remainingCount: 1 });
  expect(await getForum(lecturer, forum)).toMatchObject({ memberCount: 3, requestCount: 1 });
});

test('a student who was removed stays pending', async () => {
  await addMembers(lecturer, forum, student);
  await removeMember(lecturer, forum, student);
  await joinByCode(student, forum);

  expect(await approveAll()).toEqual({ approvedCount: 0, remainingCount: 1 });
});

test('posts from before the approval are not unread', async () => {
  await createPost(lecturer, forum);

  await approveAll();

  expect((await getForum(student, forum)).unreadCount).toBe(0);
});

test('a connected student is told, and then receives the events of the class', async () => {
  const socket = await connectSocket(server, student);

  await approveAll();
  const change = await socket.waitForEvent('membership:changed');
  const post = await createPost(lecturer, forum);

  expect(change).toMatchObject({ status: 'active', previousStatus: 'pending' });
  expect((await socket.waitForEvent('post:created')).post.id).toBe(post.id);
});

test('simultaneous approvals leave the counters exact', async () => {
  await Promise.all([
    approveAll(),
    lecturer.patch(getMemberPath(forum, student), { status: 'active' }),
    approveAll(),
  ]);

  expect(await getForum(lecturer, forum)).toMatchObject({ memberCount: 2, requestCount: 0 });
});
