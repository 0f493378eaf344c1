import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildForum, createServicesWithForums } from '../forums/fixtures';
import { buildAuthor, buildComment, buildPost } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const forumId = FORUM.id;
const NEW_POST = buildPost({ forumId, sequence: 2, body: 'Room change' });
const CREATION = { post: NEW_POST, forumName: FORUM.name };

function openHome(forum = FORUM) {
  return renderApp({ services: createServicesWithForums(forum), user: STUDENT });
}

async function openScreen(path = `forums/${forumId}`, services = createForumServices()) {
  await renderApp({ services, user: STUDENT, path });
  await screen.findByText(POST.body);
  await advanceTime();
  return services;
}

async function reconnectSocket({ socketClient }: FakeServices) {
  act(() => socketClient.setReachable(false));
  act(() => socketClient.setReachable(true));
  await advanceTime();
}

describe('Home', () => {
  test('a new post updates the preview and the unread count without a request', async () => {
    const services = await openHome();
    await emitEvent(services, 'post:created', CREATION);
    expect(screen.getByText('Room change')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread post')).toBeOnTheScreen();
    expect(services.server.getRequests('GET /forums')).toHaveLength(1);
  });

  test('a post that the loaded count includes is not counted again', async () => {
    const services = await openHome(buildForum({ lastPostSequence: 2, unreadCount: 2 }));
    await emitEvent(services, 'post:created', CREATION);
    expect(screen.getByLabelText('2 unread posts')).toBeOnTheScreen();
  });

  test('the user’s own post is not unread', async () => {
    const post = { ...NEW_POST, author: buildAuthor(STUDENT) };
    await emitEvent(await openHome(), 'post:created', { ...CREATION, post });
    expect(screen.getByText('Room change')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/unread post/)).toBeNull();
  });

  test('removing an unread post lowers the count', async () => {
    const services = await openHome(buildForum({ lastPostSequence: 2, unreadCount: 2 }));
    await emitEvent(services, 'post:removed', { post: NEW_POST, latestPostPreview: null });
    expect(screen.getByLabelText('1 unread post')).toBeOnTheScreen();
  });

  test('reading on another device lowers the count', async () => {
    const services = await openHome(buildForum({ unreadCount: 5 }));
    await emitEvent(services, 'forum:read', { forumId, lastReadSequence: 4, unreadCount: 1 });
    expect(screen.getByLabelText('1 unread post')).toBeOnTheScreen();
  });

  test('a token that the socket server refuses signs the user out', async () => {
    const { socketClient } = await openHome();
    act(() => void socketClient.refuseToken());
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('feed', () => {
  test('a new post is held back until its pill is pressed, without a request', async () => {
    const services = await openScreen();
    await emitEvent(services, 'post:created', CREATION);
    expect(screen.queryByText('Room change')).toBeNull();

    await pressControl('1 new post');
    expect(screen.getByText('Room change')).toBeOnTheScreen();
    expect(services.server.getRequests(`GET ${FEED_URL}`)).toHaveLength(1);
  });

  test('a post that is held back is not marked as read', async () => {
    const services = await openScreen();
    await emitEvent(services, 'post:created', CREATION);
    const requests = services.server.getRequests(`PUT /forums/${forumId}/read`);
    expect(requests.map(({ body }) => body)).toEqual([{ sequence: 1 }]);
  });

  test('reconnecting applies missed edits and holds back missed posts', async () => {
    const services = await openScreen();
    const posts = [NEW_POST, { ...POST, body: 'Edited text' }];
    services.server.setResponse(`GET ${FEED_URL}`, createPageResponse(posts));
    await reconnectSocket(services);
    expect(screen.getByText('Edited text')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
  });

  test('reconnecting after more than a page of posts reloads the feed', async () => {
    const services = await openScreen();
    const response = createPageResponse([{ ...NEW_POST, sequence: 50 }], 'cursor');
    services.server.setResponse(`GET ${FEED_URL}`, response);
    await reconnectSocket(services);
    expect(await screen.findByText('Room change')).toBeOnTheScreen();
    expect(screen.queryByText(POST.body)).toBeNull();
  });

  test('a member who is removed stops seeing the posts', async () => {
    const services = await openScreen();
    services.server.setResponse(`GET /forums/${forumId}`, createErrorResponse(404, 'notFound', ''));
    await emitEvent(services, 'membership:changed', {
      forumId,
      forumName: FORUM.name,
      previousStatus: 'active',
      status: 'removed',
    });
    expect(screen.queryByText(POST.body)).toBeNull();
  });
});

describe('post', () => {
  test('comments that arrive out of order are shown in order', async () => {
    const services = await openScreen(`posts/${POST.id}`);
    for (const sequence of [2, 1]) {
      const comment = buildComment(POST, { sequence, body: `Reply ${sequence}` });
      const payload = { forumId, comment, commentCount: 2 };
      await emitEvent(services, 'comment:created', payload);
    }
    expect(screen.getAllByText(/^Reply/)[0]).toHaveTextContent('Reply 1');
    expect(screen.getByText('Comments · 2')).toBeOnTheScreen();
  });

  test('a deleted comment disappears', async () => {
    const comment = buildComment(POST);
    const services = await openScreen(`posts/${POST.id}`, createForumServices(POST, [comment]));
    await screen.findByText(comment.body);
    await emitEvent(services, 'comment:deleted', {
      forumId,
      postId: POST.id,
      commentId: comment.id,
      commentCount: 0,
    });
    expect(screen.queryByText(comment.body)).toBeNull();
  });

  test('an edit that arrives after the removal does not restore the text', async () => {
    const services = await openScreen(`posts/${POST.id}`);
    const post = { ...POST, body: '', deleted: true };
    await emitEvent(services, 'post:removed', { post, latestPostPreview: null });
    await emitEvent(services, 'post:updated', { post: POST, latestPostPreview: null });
    expect(screen.getByText('Post removed')).toBeOnTheScreen();
  });
});
