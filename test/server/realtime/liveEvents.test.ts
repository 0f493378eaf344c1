import { describe, expect, test } from 'vitest';
import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import {
  addMembers,
  getMemberPath,
  joinByCode,
  leaveForum,
  removeMember,
} from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { connectSocket } from '../../support/sockets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

describe('posts and comments', () => {
  test('sends a new assignment as a student would load it', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    const socket = await connectSocket(server, student);
    const { id } = await createAssignment(lecturer, forum);
    const { body: post } = await student.get(`/posts/${id}`);
    expect(await socket.collectEvents('post:created')).toEqual([{ post, forumName: 'Algorithms' }]);
  });

  test('announces a retried post once', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    const socket = await connectSocket(server, student);
    const clientId = crypto.randomUUID();
    await createPost(lecturer, forum, { clientId });
    await createPost(lecturer, forum, { clientId });
    expect(await socket.collectEvents('post:created')).toHaveLength(1);
  });

  test('sends an edit with the new preview', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    const post = await createPost(lecturer, forum);
    const socket = await connectSocket(server, student);
    await lecturer.patch(`/posts/${post.id}`, { body: 'Room 4' });
    expect(await socket.collectEvents('post:updated')).toMatchObject([
      { post: { id: post.id, body: 'Room 4' }, latestPostPreview: 'Room 4' },
    ]);
  });

  test('sends a removal without the text, and with the preview of the previous post', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    await createPost(lecturer, forum, { body: 'First' });
    const post = await createPost(lecturer, forum, { body: 'Second' });
    const socket = await connectSocket(server, student);
    await lecturer.delete(`/posts/${post.id}`);
    expect(await socket.collectEvents('post:removed')).toMatchObject([
      { post: { id: post.id, body: '', deleted: true }, latestPostPreview: 'First' },
    ]);
  });

  test('sends each change of a comment, with the resulting count', async () => {
    const { lecturer, student, classmate, forum } = await setUpClass(server);
    const post = await createPost(lecturer, forum);
    await createComment(lecturer, post);
    const socket = await connectSocket(server, classmate);
    const comment = await createComment(student, post);
    const edit = await student.patch(`/comments/${comment.id}`, { body: 'Edited' });
    await student.delete(`/comments/${comment.id}`);

    expect(await socket.collectEvents('comment:created')).toMatchObject([
      { comment, commentCount: 2 },
    ]);
    expect(await socket.collectEvents('comment:updated')).toEqual([{ comment: edit.body }]);
    expect(await socket.collectEvents('comment:deleted')).toMatchObject([
      { commentId: comment.id, commentCount: 1 },
    ]);
  });
});

describe('memberships', () => {
  test('sends nothing of a forum to someone whose request is pending', async () => {
    const { lecturer, forum } = await setUpClass(server);
    const requester = await createStudent(server);
    await joinByCode(requester, forum);
    const socket = await connectSocket(server, requester);
    await createComment(lecturer, await createPost(lecturer, forum));
    expect(await socket.collectEvents()).toEqual([]);
  });

  test('tells a requester of the approval, and then sends them posts', async () => {
    const { lecturer, forum } = await setUpClass(server);
    const requester = await createStudent(server);
    const socket = await connectSocket(server, requester);
    await addMembers(lecturer, forum, requester);
    await createPost(lecturer, forum);
    expect(await socket.collectEvents('membership:changed')).toMatchObject([
      { previousStatus: 'removed', status: 'pending' },
      { previousStatus: 'pending', status: 'active' },
    ]);
    expect(await socket.collectEvents('post:created')).toHaveLength(1);
  });

  test('tells a removed member of the removal and of nothing after it', async () => {
    const { lecturer, student, forum, post } = await createClassWithAssignment(server);
    const answer = await handInAnswer(student, post);
    await server.services.events.flush();
    const socket = await connectSocket(server, student);
    await removeMember(lecturer, forum, student);
    await createPost(lecturer, forum);
    await lecturer.post(`/forums/${forum.id}/join-code`);
    await gradeAnswer(lecturer, answer, { score: 87 });
    expect(await socket.collectEvents()).toMatchObject([
      { name: 'membership:changed', payload: { forumId: forum.id, status: 'removed' } },
    ]);
  });

  test('announces a join request to the moderators only', async () => {
    const { lecturer, student, forum } = await setUpClass(server);
    const lecturerSocket = await connectSocket(server, lecturer);
    const studentSocket = await connectSocket(server, student);
    await joinByCode(await createStudent(server, 'Noor Patel'), forum);
    expect(await lecturerSocket.collectEvents('forum:requests')).toContainEqual({
      forumId: forum.id,
      forumName: 'Algorithms',
    });
    expect(await studentSocket.collectEvents('forum:requests')).toEqual([]);
  });

  test('tells a member who becomes a co-lecturer', async () => {
    const { lecturer, forum } = await setUpClass(server);
    const colleague = await createLecturer(server);
    await addMembers(lecturer, forum, colleague);
    const socket = await connectSocket(server, colleague);
    await lecturer.patch(getMemberPath(forum, colleague), { teaches: true });
    expect(await socket.collectEvents('membership:changed')).toMatchObject([
      { previousStatus: 'active', status: 'active' },
    ]);
  });

  test('announces the new owner and member count after a handover', async () => {
    const { lecturer, student, classmate, forum } = await setUpClass(server);
    const socket = await connectSocket(server, classmate);
    await leaveForum(lecturer, forum);
    const updates = await socket.collectEvents('forum:updated');
    expect(updates.at(-1)).toMatchObject({ ownerId: student.id, memberCount: 2 });
  });

  test('tells only the reader’s own devices what was read', async () => {
    const { lecturer, student, classmate, forum } = await setUpClass(server);
    await createPost(lecturer, forum);
    await createPost(lecturer, forum);
    const ownSocket = await connectSocket(server, student);
    const classmateSocket = await connectSocket(server, classmate);
    await student.put(`/forums/${forum.id}/read`, { sequence: 1 });
    expect(await ownSocket.collectEvents('forum:read')).toEqual([
      { forumId: forum.id, lastReadSequence: 1, unreadCount: 1 },
    ]);
    expect(await classmateSocket.collectEvents('forum:read')).toEqual([]);
  });
});

describe('assignments', () => {
  test('sends "End now" to the class without the lecturer’s rights', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const socket = await connectSocket(server, student);
    await endAssignment(lecturer, post);
    const [change] = await socket.collectEvents('post:updated');
    expect(change.post.assignment).toMatchObject({ state: 'ended', isGrader: false });
  });

  test('sends a grade to its student', async () => {
    const { lecturer, student, post } = await createClassWithAssignment(server);
    const socket = await connectSocket(server, student);
    await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 0 });
    expect(await socket.collectEvents('answer:graded')).toMatchObject([
      { postId: post.id, title: 'Problem set 4', maxScore: 100, answer: { score: 0 } },
    ]);
  });

  test('tells a classmate nothing of a hand-in or its grade', async () => {
    const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
    await server.services.events.flush();
    const socket = await connectSocket(server, classmate);
    await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 87 });
    expect(await socket.collectEvents()).toEqual([]);
  });

  test('announces a hand-in to a lecturer who does not teach only for their own assignment', async () => {
    const { lecturer, student, forum, post } = await createClassWithAssignment(server);
    const guest = await createLecturer(server);
    await addMembers(lecturer, forum, guest);
    const guestPost = await createAssignment(guest, forum);
    const guestSocket = await connectSocket(server, guest);
    const teacherSocket = await connectSocket(server, lecturer);
    await handInAnswer(student, post);
    await handInAnswer(student, guestPost);
    expect(await guestSocket.collectEvents('assignment:answers')).toEqual([
      { postId: guestPost.id },
    ]);
    expect(await teacherSocket.collectEvents('assignment:answers')).toHaveLength(2);
  });
});
