import { HOUR_MS, SECOND_MS } from '@quadside/rules/common/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from '../../../src/store/sessionThunks';
import { createPageResponse } from '../../fakes/scriptedServer';
import { FORUM_ID } from '../forums/fixtures';
import { buildPost } from '../posts/fixtures';
import { createTestStore } from '../support/createTestStore';
import { emitEvent } from '../support/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildUpcomingEvent, createNotifyingServices, setAgenda, TOGGLES_PATH } from './support';

const post = buildPost({ forumId: FORUM_ID, kind: 'event' });

async function launchWithReminder(path?: string) {
  const services = createNotifyingServices();
  const event = buildUpcomingEvent(5, post.id);
  setAgenda(services, [event]);
  await renderApp({ services, user: STUDENT, path });
  await advanceTime();
  expect(services.notifier.device.reminders).toHaveLength(1);
  return { services, event, device: services.notifier.device };
}

test('a reminder is due an hour before the event', async () => {
  const { event, device } = await launchWithReminder();
  expect(device.reminders[0]).toMatchObject({
    title: 'Study group',
    body: expect.stringMatching(/^Starts .+ · Library 3\.02$/),
    path: `posts/${post.id}`,
    triggerAtMs: Date.parse(event.startsAt) - HOUR_MS,
  });
});

test('a reminder follows the server’s clock when the device’s is two hours ahead', async () => {
  const services = createNotifyingServices();
  const event = buildUpcomingEvent(5);
  const headers = { date: new Date(Date.now() - 2 * HOUR_MS).toUTCString() };
  services.server.setResponse('GET /agenda', { ...createPageResponse([event]), headers });
  await renderApp({ services, user: STUDENT });
  await advanceTime();
  const errorMs =
    services.notifier.device.reminders[0].triggerAtMs - (Date.parse(event.startsAt) + HOUR_MS);
  expect(Math.abs(errorMs)).toBeLessThan(2 * SECOND_MS);
});

test('a reminder moves with its event', async () => {
  const { services, device } = await launchWithReminder();
  const movedEvent = buildUpcomingEvent(30, post.id);
  setAgenda(services, [movedEvent]);
  await emitEvent(services, 'post:updated', { post });
  expect(device.reminders).toMatchObject([
    { triggerAtMs: Date.parse(movedEvent.startsAt) - HOUR_MS },
  ]);
});

test('an edit to another post causes no request', async () => {
  const { services } = await launchWithReminder();
  const requestCount = services.server.getRequests('GET /agenda').length;
  await emitEvent(services, 'post:updated', { post: buildPost() });
  expect(services.server.getRequests('GET /agenda')).toHaveLength(requestCount);
});

test.each([
  ['post:removed', { post: { ...post, deleted: true } }],
  ['rsvp:changed', { forumId: FORUM_ID, postId: post.id, goingCount: 0, going: false }],
  ['membership:changed', { forumId: FORUM_ID, status: 'removed', previousStatus: 'active' }],
])('%s cancels the reminder', async (eventName, payload) => {
  const { services, device } = await launchWithReminder();
  setAgenda(services, []);
  await emitEvent(services, eventName, payload);
  expect(device.reminders).toEqual([]);
});

test('turning the toggle off cancels the reminder', async () => {
  const { services, device } = await launchWithReminder('profile');
  services.server.setResponse(`PATCH ${TOGGLES_PATH}`, { body: {} });
  fireEvent.press(screen.getByRole('switch', { name: /Reminders/ }));
  await advanceTime();
  expect(device.reminders).toEqual([]);
});

test('a change during a lost connection is applied after reconnecting', async () => {
  const { services, device } = await launchWithReminder();
  act(() => services.socketClient.setReachable(false));
  await advanceTime();
  setAgenda(services, []);
  act(() => services.socketClient.setReachable(true));
  await advanceTime();
  expect(device.reminders).toEqual([]);
});

test('an offline launch keeps the reminder', async () => {
  const { services, device } = await launchWithReminder();
  screen.unmount();
  services.server.setOffline(true);
  await renderApp({ services });
  expect(device.reminders).toHaveLength(1);
});

test('signing out cancels the reminder', async () => {
  const { services, device } = await launchWithReminder();
  screen.unmount();
  const store = await createTestStore(services);
  await store.dispatch(signOut(STUDENT.id));
  expect(device.reminders).toEqual([]);
});
