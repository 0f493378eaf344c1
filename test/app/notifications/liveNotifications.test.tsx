import { act, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { FORUM_ID } from '../forums/fixtures';
import { buildAuthor, buildComment, buildPost } from '../posts/fixtures';
import { emitEvent } from '../realtime/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildDelivery, createNotifyingServices, setAppState } from './support';

const forum = { forumId: FORUM_ID, forumName: 'Algorithms' };
const post = buildPost({ forumId: FORUM_ID });
const newPost = { post, ...forum };
const message = buildDelivery();
const newComment = {
  ...forum,
  postAuthorId: STUDENT.id,
  comment: buildComment(post, { author: buildAuthor(LECTURER) }),
  commentCount: 1,
};
const grade = {
  ...forum,
  postId: post.id,
  title: 'Sheet 3',
  maxScore: 100,
  answer: { id: '1', score: 87 },
};
const approval = { ...forum, status: 'active', previousStatus: 'pending' };

async function launchApp({
  toggles = {},
  path = undefined as string | undefined,
  launchPath = null as string | null,
} = {}) {
  const services = createNotifyingServices(toggles);
  services.notifier.device.launchPath = launchPath;
  services.server.setResponse(`GET /posts/${post.id}`, { body: post });
  services.server.setResponse(`GET /posts/${post.id}/comments`, createPageResponse([]));
  await renderApp({ services, user: STUDENT, path });
  await advanceTime();
  return { services, device: services.notifier.device };
}

describe.each([
  ['message:new', message, 'messages', 'Mara Okafor', 'See you at five'],
  ['post:created', newPost, 'posts', 'Algorithms', 'Mara Okafor: Lecture notes are up.'],
  ['comment:created', newComment, 'comments', 'Mara Okafor commented on your post', 'Thank you!'],
  ['answer:graded', grade, 'grades', 'Sheet 3', 'Your answer has been graded.'],
  ['membership:changed', approval, 'requests', 'Algorithms', 'Your request to join was approved.'],
  [
    'forum:requests',
    { ...forum, requesterName: 'Noor' },
    'requests',
    'Algorithms',
    'Noor asked to join.',
  ],
])('%s', (eventName, payload, category, title, body) => {
  test('raises a notification', async () => {
    const { services, device } = await launchApp();
    await emitEvent(services, eventName, payload);
    expect(device.notifications).toMatchObject([{ category, title, body }]);
  });

  test('raises none while its toggle is off', async () => {
    const { services, device } = await launchApp({ toggles: { [category]: false } });
    await emitEvent(services, eventName, payload);
    expect(device.notifications).toEqual([]);
  });
});

test.each([
  ['an own message', 'message:new', { ...message, senderId: STUDENT.id }],
  ['an own post', 'post:created', { ...newPost, post: { ...post, author: buildAuthor() } }],
  ['an own comment', 'comment:created', { ...newComment, comment: buildComment(post) }],
  [
    'a comment on another member’s post',
    'comment:created',
    { ...newComment, postAuthorId: LECTURER.id },
  ],
  ['joining a public forum', 'membership:changed', { ...approval, previousStatus: 'removed' }],
])('%s raises no notification', async (_description, eventName, payload) => {
  const { services, device } = await launchApp();
  await emitEvent(services, eventName, payload);
  expect(device.notifications).toEqual([]);
});

test('a post in the forum on screen raises no notification', async () => {
  const { services, device } = await launchApp({ path: `forums/${FORUM_ID}` });
  await emitEvent(services, 'post:created', newPost);
  expect(device.notifications).toEqual([]);
});

test('a post in the open forum raises a notification while the app is in the background', async () => {
  const { services, device } = await launchApp({ path: `forums/${FORUM_ID}` });
  await setAppState('background');
  await emitEvent(services, 'post:created', newPost);
  expect(device.notifications).toHaveLength(1);
});

test('a toggle that is turned off on another device takes effect at once', async () => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'notifications:toggled', { posts: false });
  await emitEvent(services, 'post:created', newPost);
  expect(device.notifications).toEqual([]);
});

test('a tap opens the post and dismisses the notification', async () => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'post:created', newPost);
  act(() => services.notifier.tapNotification(device.notifications[0]));
  expect(await screen.findByText(post.body)).toBeOnTheScreen();
  expect(device.notifications).toEqual([]);
});

test('a tap that launches the app opens the post', async () => {
  await launchApp({ launchPath: `posts/${post.id}` });
  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test.each([
  ['deleted', 'message:deleted', { ...message, text: '', deleted: true, changeNumber: 2 }],
  [
    'read on another device',
    'conversation:read',
    {
      conversationId: message.conversationId,
      userId: STUDENT.id,
      lastReadSequence: 1,
      unreadCount: 0,
    },
  ],
])('a message that is %s loses its notification', async (_description, eventName, payload) => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'message:new', message);
  await emitEvent(services, eventName, payload);
  expect(device.notifications).toEqual([]);
});
