import { MINUTE_MS } from '@quadside/rules/common/durations';
import { screen } from '@testing-library/react-native';
import { createI18n } from '../../../src/localization/createI18n';
import { refreshNotifications } from '../../../src/store/notifications/refreshNotifications';
import type { FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import {
  buildNotification,
  buildUpcomingEvent,
  createNotifyingServices,
  setAppState,
  setAgenda,
  TOGGLES_PATH,
} from './support';

const i18n = createI18n();

async function openAndCloseApp(services = createNotifyingServices()) {
  await renderApp({ services, user: STUDENT });
  screen.unmount();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return { services, device: services.notifier.device };
}

function addUnreadPost({ server }: FakeServices) {
  const notification = buildNotification();
  server.setResponse('GET /notifications', ({ params }) => ({
    body: { items: notification.createdAt > params.after ? [notification] : [] },
  }));
}

test('announces what arrived after the app closed', async () => {
  const { services, device } = await openAndCloseApp();
  addUnreadPost(services);
  await refreshNotifications(services, i18n);
  expect(device.notifications).toMatchObject([{ title: 'Algorithms' }]);
});

test('announces a post once over two runs', async () => {
  const { services } = await openAndCloseApp();
  addUnreadPost(services);
  await refreshNotifications(services, i18n);
  await refreshNotifications(services, i18n);
  expect(services.notifier.showNotification).toHaveBeenCalledTimes(1);
});

test('skips a post that was already unread while the app was open', async () => {
  const services = createNotifyingServices();
  addUnreadPost(services);
  const { device } = await openAndCloseApp(services);
  await refreshNotifications(services, i18n);
  expect(device.notifications).toEqual([]);
});

test('announces a post although the system mounted the app in the background', async () => {
  const { services, device } = await openAndCloseApp();
  addUnreadPost(services);
  await advanceTime(MINUTE_MS);
  await setAppState('background');
  await renderApp({ services });
  await refreshNotifications(services, i18n);
  expect(device.notifications).toHaveLength(1);
});

test('skips a category that is turned off', async () => {
  const { services, device } = await openAndCloseApp(createNotifyingServices({ posts: false }));
  addUnreadPost(services);
  await refreshNotifications(services, i18n);
  expect(device.notifications).toEqual([]);
});

test('updates the reminders', async () => {
  const { services, device } = await openAndCloseApp();
  setAgenda(services, [buildUpcomingEvent(5)]);
  await refreshNotifications(services, i18n);
  expect(device.reminders).toHaveLength(1);
});

test('keeps the stored session while the keychain is locked', async () => {
  const { services } = await openAndCloseApp();
  const storedEntries = new Map(services.storage.entries);
  jest.spyOn(services.tokenVault, 'readToken').mockResolvedValueOnce(null);
  await refreshNotifications(services, i18n);
  expect(services.storage.entries).toEqual(storedEntries);
  expect(await services.tokenVault.readToken()).not.toBeNull();
});

test('unregisters the device when its token is refused', async () => {
  const { services } = await openAndCloseApp();
  services.server.setResponse(
    `GET ${TOGGLES_PATH}`,
    createErrorResponse(401, 'unauthenticated', ''),
  );
  await expect(refreshNotifications(services, i18n)).rejects.toThrow(TOGGLES_PATH);
  expect(services.notifier.unregisterDevice).toHaveBeenCalled();
});

test('announces nothing that arrives after a sign-out', async () => {
  const { services, device } = await openAndCloseApp();
  services.server.setResponse('GET /notifications', async () => {
    await services.tokenVault.deleteToken();
    return { body: { items: [buildNotification()] } };
  });
  await expect(refreshNotifications(services, i18n)).rejects.toThrow('Signed out');
  expect(device.notifications).toEqual([]);
});
