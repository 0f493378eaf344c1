import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpClass } from '../../support/classes';
import { addMembers, getForum, leaveForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { connectSocket } from '../../support/sockets';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let lecturer, student, classmate, forum, post;
beforeEach(async () => {
  ({ lecturer, student, classmate, forum } = await setUpClass(server));
  post = await createPost(student, forum);
});

describe('pins', () => {
  function pinPost({ id }) {
    return lecturer.put(`/posts/${id}/pin`);
  }

  async function listPinPreviews() {
    const { body } = await student.get(`/forums/${forum.id}/pins`);
    return body.items.map(({ preview }) => preview);
  }

  test('the most recently pinned post is listed first', async () => {
    await pinPost(await createPost(lecturer, forum, { body: 'Exam rules' }));
    server.clock.advanceBy(1_000);
    await pinPost(post);
    expect(await listPinPreviews()).toEqual([post.body, 'Exam rules']);
  });

  test('an unpinned post leaves the list', async () => {
    await pinPost(post);
    await lecturer.delete(`/posts/${post.id}/pin`);
    expect(await listPinPreviews()).toEqual([]);
  });

  test('a removed post leaves the list and cannot be pinned again', async () => {
    await pinPost(post);
    await student.delete(`/posts/${post.id}`);
    expect((await pinPost(post)).body.error.code).toBe('postRemoved');
    expect(await listPinPreviews()).toEqual([]);
  });

  test('repeating a pin changes nothing', async () => {
    const { body: pinnedPost } = await pinPost(post);
    server.clock.advanceBy(1_000);
    expect((await pinPost(post)).body).toEqual(pinnedPost);
  });

  test('concurrent pins stop at the limit', async () => {
    const posts = await Promise.all(Array.from({ length: 7 }, () => createPost(lecturer, forum)));
    const responses = await Promise.all(posts.map(pinPost));
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
      'tooManyPins',
      'tooManyPins',
    ]);
  });

  test('members hear of a pin, which is not an edit', async () => {
    const socket = await connectSocket(server, classmate);
    await pinPost(post);
    expect(await socket.waitForEvent('post:updated')).toMatchObject({
      post: { id: post.id, pinnedAt: expect.any(String), editedAt: null },
    });
  });
});

describe('locked comments', () => {
  const LOCKED_RESPONSE = { status: 409, body: { error: { code: 'commentsLocked' } } };

  function lockComments() {
    return lecturer.put(`/posts/${post.id}/lock`);
  }

  function sendComment(clientId = randomUUID()) {
    return student.post(`/posts/${post.id}/comments`, { body: 'One more thing', clientId });
  }

  test('a new comment is refused', async () => {
    await lockComments();
    expect(await sendComment()).toMatchObject(LOCKED_RESPONSE);
  });

  test('an edit is refused', async () => {
    const comment = await createComment(student, post);
    await lockComments();
    expect(await student.patch(`/comments/${comment.id}`, { body: 'No' })).toMatchObject(
      LOCKED_RESPONSE,
    );
  });

  test('an author can still delete a comment', async () => {
    const comment = await createComment(student, post);
    await lockComments();
    expect((await student.delete(`/comments/${comment.id}`)).status).toBe(204);
  });

  test('the retry of a comment from before the lock returns that comment', async () => {
    const clientId = randomUUID();
    const { body: comment } = await sendComment(clientId);
    await lockComments();
    expect((await sendComment(clientId)).body).toEqual(comment);
  });

  test('unlocking accepts comments again', async () => {
    await lockComments();
    await lecturer.delete(`/posts/${post.id}/lock`);
    expect((await sendComment()).status).toBe(201);
  });
});

describe('muting', () => {
  beforeEach(async () => {
    await student.put(`/forums/${forum.id}/mute`);
  });

  async function isMuted(member) {
    return (await getForum(member, forum)).membership.muted;
  }

  test('it applies to that member alone', async () => {
    expect([await isMuted(student), await isMuted(classmate)]).toEqual([true, false]);
  });

  test('unmuting reaches the member’s other devices', async () => {
    const socket = await connectSocket(server, student);
    await student.delete(`/forums/${forum.id}/mute`);
    expect(await socket.waitForEvent('forum:mute')).toEqual({ forumId: forum.id, muted: false });
  });

  test('it ends with the membership', async () => {
    await leaveForum(student, forum);
    await addMembers(lecturer, forum, student);
    expect(await isMuted(student)).toBe(false);
  });
});
