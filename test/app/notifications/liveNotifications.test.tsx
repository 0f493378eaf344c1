import { act, screen } from '@testing-library/react-native';
import { FORUM_ID } from '../forums/fixtures';
import { buildPost } from '../posts/fixtures';
import { setPostResponses } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildDelivery, buildNotification, createNotifyingServices, setAppState } from './support';

const post = buildPost({ forumId: FORUM_ID });
const newPost = buildNotification({ path: `posts/${post.id}` });
const message = buildDelivery();
const newMessage = buildNotification({
  category: 'messages',
  path: `messages/${message.conversationId}`,
});

async function launchApp({
  toggles = {},
  path = undefined as string | undefined,
  launchPath = null as string | null,
} = {}) {
  const services = createNotifyingServices(toggles);
  services.notifier.device.launchPath = launchPath;
  setPostResponses(services.server, post);
  await renderApp({ services, user: STUDENT, path });
  await advanceTime();
  return { services, device: services.notifier.device };
}

test('a notification from the server is shown as worded', async () => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'notification:new', newPost);
  expect(device.notifications).toMatchObject([newPost]);
});

test('a notification is not shown while its toggle is off', async () => {
  const { services, device } = await launchApp({ toggles: { posts: false } });
  await emitEvent(services, 'notification:new', newPost);
  expect(device.notifications).toEqual([]);
});

test('a post in the forum on screen raises no notification', async () => {
  const { services, device } = await launchApp({ path: `forums/${FORUM_ID}` });
  await emitEvent(services, 'notification:new', newPost);
  expect(device.notifications).toEqual([]);
});

test('a post in the open forum raises a notification while the app is in the background', async () => {
  const { services, device } = await launchApp({ path: `forums/${FORUM_ID}` });
  await setAppState('background');
  await emitEvent(services, 'notification:new', newPost);
  expect(device.notifications).toHaveLength(1);
});

test('a toggle that is turned off on another device takes effect at once', async () => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'notifications:toggled', { posts: false });
  await emitEvent(services, 'notification:new', newPost);
  expect(device.notifications).toEqual([]);
});

test('a tap opens the post and dismisses the notification', async () => {
  const { services, device } = await launchApp();
  await emitEvent(services, 'notification:new', newPost);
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
  await emitEvent(services, 'notification:new', newMessage);
  await emitEvent(services, eventName, payload);
  expect(device.notifications).toEqual([]);
});
