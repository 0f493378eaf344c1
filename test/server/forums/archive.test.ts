import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import {
  archiveClass,
  createClass,
  createForum,
  getForum,
  restoreClass,
} from '../../support/forums';
import { openConversation, sendMessage } from '../../support/messages';
import { deleteAccount } from '../../support/profile';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createArchivedClass() {
  const setup = await createClassWithAssignment(server);
  return { ...setup, forum: await archiveClass(setup.lecturer, setup.forum) };
}

test('a restored class accepts answers again', async () => {
  const { lecturer, student, forum, post } = await createArchivedClass();

  expect(await restoreClass(lecturer, forum)).toMatchObject({ archivedAt: null });
  expect(await handInAnswer(student, post)).toMatchObject({ late: false });
});

test('an id in upper case is refused too', async () => {
  const { student, post } = await createArchivedClass();
  const { body } = await student.post(`/posts/${post.id.toUpperCase()}/comments`, { body: 'Hi' });
  expect(body.error.code).toBe('classArchived');
});

test('archiving twice keeps the first time', async () => {
  const { lecturer, forum } = await createArchivedClass();
  expect((await archiveClass(lecturer, forum)).archivedAt).toBe(forum.archivedAt);
});

test('a discussion forum cannot be archived', async () => {
  const owner = await createLecturer(server);
  const forum = await createForum(owner);
  expect((await owner.put(`/forums/${forum.id}/archive`)).status).toBe(403);
});

test('archived classes come last in the list, across pages', async () => {
  const lecturer = await createLecturer(server);
  await archiveClass(lecturer, await createClass(lecturer, { name: 'Algebra' }));
  await createForum(lecturer, { name: 'Book club' });
  await createClass(lecturer, { name: 'Compilers' });

  const firstPage = await requireSuccess(lecturer.get('/forums?limit=2'));
  const secondPage = await requireSuccess(lecturer.get(`/forums?cursor=${firstPage.nextCursor}`));

  expect(firstPage.items).toMatchObject([{ name: 'Compilers' }, { name: 'Book club' }]);
  expect(secondPage.items).toMatchObject([{ name: 'Algebra' }]);
});

test('search omits a public class while it is archived', async () => {
  const lecturer = await createLecturer(server);
  const student = await createStudent(server);
  const forum = await createClass(lecturer, { name: 'Topology', visibility: 'public' });
  const searchForums = async () => (await student.get('/forums/search?q=topology')).body.items;

  await archiveClass(lecturer, forum);
  expect(await searchForums()).toEqual([]);
  await restoreClass(lecturer, forum);
  expect(await searchForums()).toMatchObject([{ id: forum.id }]);
});

test('members hear of archiving and of restoring', async () => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  const socket = await connectSocket(server, student);

  await archiveClass(lecturer, forum);
  await restoreClass(lecturer, forum);

  expect(await socket.collectEvents('forum:archive')).toEqual([
    { forumId: forum.id, isArchived: true },
    { forumId: forum.id, isArchived: false },
  ]);
});

test('archiving does not reveal the answers of an open assignment', async () => {
  const { student, post } = await createArchivedClass();
  const { body } = await student.get(`/posts/${post.id}/answers`);
  expect(body.error.code).toBe('availableAfterDeadline');
});

test('members of an archived class can still message each other', async () => {
  const { student, lecturer } = await createArchivedClass();
  const conversation = await openConversation(student, lecturer);
  expect(await sendMessage(student, conversation, 'Thank you')).toMatchObject({
    text: 'Thank you',
  });
});

test('deleting the owner’s account hands an archived class over', async () => {
  const { lecturer, student, forum } = await createArchivedClass();
  await deleteAccount(server, lecturer);
  expect(await getForum(student, forum)).toMatchObject({
    ownerId: student.id,
    archivedAt: forum.archivedAt,
  });
});
