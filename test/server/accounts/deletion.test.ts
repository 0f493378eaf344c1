import { expect, test } from 'vitest';
import { authenticateToken } from '../../../server/src/access/sessions';
import { updateAccount } from '../../../server/src/actions/accounts/updateAccount';
import * as forumActions from '../../../server/src/actions/forums/forums';
import { joinForum } from '../../../server/src/actions/forums/memberships';
import { requestSignIn, requestSignUp } from '../../support/accounts';
import { requireSuccess } from '../../support/apiClient';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { createStaffedClass, createStudentOwnedClass } from '../../support/classes';
import {
  addMembers,
  createClass,
  createForum,
  getForum,
  joinByCode,
  leaveForum,
} from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { deleteAccount } from '../../support/profile';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent, createStudents } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('deletion revokes the token and closes its socket', async () => {
  const student = await createStudent(server);
  const socket = await connectSocket(server, student);

  expect((await student.delete('/me')).status).toBe(204);

  await socket.waitForDisconnect();
  expect((await student.get('/me')).status).toBe(401);
});

test('signing in fails as it does for an unknown address', async () => {
  const student = await createStudent(server);

  await student.delete('/me');

  expect((await requestSignIn(server, student.email)).body.error.code).toBe('incorrectCredentials');
});

test('the address can sign up again as a new account', async () => {
  const student = await createStudent(server);
  await deleteAccount(server, student);

  const signUp = await requestSignUp(server, { email: student.email });
  const { user } = await requireSuccess(server.signedOut.post('/auth/verify', signUp));

  expect(user.id).not.toBe(student.id);
});

test('posts and comments stay under the name "Deleted user"', async () => {
  const { forum, owner, student } = await createStaffedClass(server);
  const post = await createPost(student, forum);
  const comment = await createComment(student, post);

  await deleteAccount(server, student);

  const author = { name: 'Deleted user', avatarUrl: null };
  expect((await owner.get(`/posts/${post.id}`)).body).toMatchObject({ body: post.body, author });
  expect((await owner.get(`/posts/${post.id}/comments`)).body.items).toMatchObject([
    { body: comment.body, author },
  ]);
});

test('a pending request is withdrawn', async () => {
  const [lecturer, student] = [await createLecturer(server), await createStudent(server)];
  const forum = await createClass(lecturer);
  await joinByCode(student, forum);

  await student.delete('/me');

  expect((await getForum(lecturer, forum)).requestCount).toBe(0);
});

test('a class passes to its earliest-joined member, without teaching', async () => {
  const { forum, owner, student } = await createStaffedClass(server);

  await owner.delete('/me');

  expect(await getForum(student, forum)).toMatchObject({
    ownerId: student.id,
    memberCount: 2,
    membership: { role: 'owner', teaches: false },
  });
});

test('a forum passes to the chosen successor', async () => {
  const { forum, owner, coLecturer } = await createStaffedClass(server);

  await owner.delete('/me', { successors: [{ forumId: forum.id, userId: coLecturer.id }] });

  expect((await getForum(coLecturer, forum)).ownerId).toBe(coLecturer.id);
});

test('a successor who has left refuses the whole deletion, naming the forum', async () => {
  const [owner, member] = await createStudents(server, 2);
  const forum = await createForum(owner, { name: 'Chess & Go' });
  await addMembers(owner, forum, member);
  await leaveForum(member, forum);

  const { body } = await owner.delete('/me', {
    successors: [{ forumId: forum.id, userId: member.id }],
  });

  expect(body.error.message).toBe('That person is no longer in Chess & Go. Choose another owner');
  expect((await getForum(owner, forum)).ownerId).toBe(owner.id);
});

test('the last member’s forum is deleted', async () => {
  const owner = await createStudent(server);
  const forum = await createForum(owner);

  await owner.delete('/me');

  expect(await server.db.models.Forum.findByPk(forum.id)).toBeNull();
});

test('owners who succeed each other and delete concurrently leave both forums to the third member', async () => {
  const [first, second, third] = await createStudents(server, 3);
  const forums = [await createForum(first), await createForum(second)];
  await addMembers(first, forums[0], second, third);
  await addMembers(second, forums[1], first, third);

  await Promise.all([deleteAccount(server, first), deleteAccount(server, second)]);

  for (const forum of forums) {
    expect(await getForum(third, forum)).toMatchObject({ ownerId: third.id, memberCount: 1 });
  }
});

test.each([
  ['join a forum', (context, forumId) => joinForum(context, { forumId })],
  [
    'create a forum',
    (context) => forumActions.createForum(context, { type: 'discussion', name: 'Chess' }),
  ],
  ['restore the name', (context) => updateAccount(context, { name: 'Jun Berg' })],
])('a request authenticated before the deletion cannot %s after it', async (_action, runAction) => {
  const [student, owner] = await createStudents(server, 2);
  const forum = await createForum(owner);
  const context = await authenticateToken(server.createContext(), student.token);

  await deleteAccount(server, student);

  await expect(runAction(context, forum.id)).rejects.toMatchObject({ status: 401 });
});

test('the preview names the successor of each owned forum', async () => {
  const { forum, owner, student } = await createStaffedClass(server);

  expect((await owner.get('/me/deletion-preview')).body.forums).toMatchObject([
    { id: forum.id, name: forum.name, successor: { id: student.id, name: student.name } },
  ]);
});

test('the preview counts the answers that go with the last member’s class', async () => {
  const { forum, post, lecturer, student, classmate } = await createClassWithAssignment(server);
  await handInAnswer(student, post);
  await leaveForum(student, forum);
  await leaveForum(classmate, forum);

  expect((await lecturer.get('/me/deletion-preview')).body.forums).toMatchObject([
    { id: forum.id, isLastMember: true, deletedAnswerCount: 1 },
  ]);
});

test('the preview warns the only teacher of a class that someone else owns', async () => {
  const { forum, teacher } = await createStudentOwnedClass(server);

  expect((await teacher.get('/me/deletion-preview')).body.forums).toMatchObject([
    { id: forum.id, successor: null, isLastTeacher: true },
  ]);
});

test('the preview omits a class that keeps its owner and a teacher', async () => {
  const { coLecturer } = await createStaffedClass(server);

  expect((await coLecturer.get('/me/deletion-preview')).body).toEqual({ forums: [] });
});
