import { fireEvent, screen } from '@testing-library/react-native';
import { FORUM_ID } from '../forums/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { createNotifyingServices, setAppState, TOGGLES_PATH } from './support';

function launchApp(path: string, device = {}) {
  const services = createNotifyingServices();
  Object.assign(services.notifier.device, { permission: 'undetermined' }, device);
  services.server.setResponse('POST /memberships', {
    body: { forumId: FORUM_ID, forumName: 'Algorithms', status: 'pending' },
  });
  return renderApp({ services, user: STUDENT, path });
}

async function joinByCode() {
  fireEvent.changeText(await screen.findByLabelText('Join code'), 'K7QX4M');
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  await advanceTime();
}

test('the permission is requested after a join, and not before', async () => {
  const { notifier } = await launchApp('join');
  expect(notifier.requestPermission).not.toHaveBeenCalled();
  await joinByCode();
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a user who has refused is not asked at a later join', async () => {
  const { notifier } = await launchApp('join', { permission: 'denied' });
  await joinByCode();
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

test('a denial explains the limitation and links to the settings', async () => {
  const { notifier } = await launchApp('join', { promptResult: 'denied' });
  await joinByCode();
  expect(await screen.findByText(/won’t get alerts or reminders/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(notifier.openSettings).toHaveBeenCalled();
});

test('the profile notices a permission granted in the settings', async () => {
  const { notifier } = await launchApp('profile', { permission: 'denied' });
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  await setAppState('background');
  notifier.device.permission = 'granted';
  await setAppState('active');
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the profile requests the permission on a device that was never asked', async () => {
  const { notifier } = await launchApp('profile');
  fireEvent.press(await screen.findByRole('button', { name: /Turn on notifications/ }));
  await advanceTime();
  expect(notifier.device.permission).toBe('granted');
});

test('a toggle switches at once, and back when the save fails', async () => {
  const { server } = await launchApp('profile');
  const respond = server.deferResponse(`PATCH ${TOGGLES_PATH}`);
  fireEvent.press(await screen.findByRole('switch', { name: 'Grades', disabled: false }));
  await screen.findByRole('switch', { name: 'Grades', checked: false });
  respond('timeout');
  expect(await screen.findByRole('switch', { name: 'Grades', checked: true })).toBeOnTheScreen();
});

test('a toggle shows no state until it has loaded', async () => {
  const services = createNotifyingServices();
  services.server.deferResponse(`GET ${TOGGLES_PATH}`);
  await renderApp({ services, user: STUDENT, path: 'profile' });
  expect(screen.getByText('Grades')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Grades' })).toBeNull();
});
