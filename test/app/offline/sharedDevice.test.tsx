import { act, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildForum } from '../forums/fixtures';
import { CHAT_PATH, createFakeChat } from '../messages/fakeChat';
import { buildUpcomingEvent, setAgenda, TOGGLES_PATH } from '../notifications/support';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { submitSignIn } from '../support/submitSignIn';
import { LECTURER, STUDENT } from '../support/users';

test('the next user gets no draft, queued message, reminder or late response of the last', async () => {
  const { services } = createFakeChat();
  const { server, socketClient, notifier, storage } = services;
  notifier.device.permission = 'granted';
  server.setResponse(`GET ${TOGGLES_PATH}`, { body: { reminders: true } });
  setAgenda(services, [buildUpcomingEvent(5, 'post-1')]);
  const respondWithForums = server.deferResponse('GET /forums');
  socketClient.setReachable(false);
  await renderApp({ services, user: STUDENT, path: CHAT_PATH });
  await typeText('Message', 'Secret message');
  await pressControl('Send');
  await typeText('Message', 'Secret draft');
  await pressControl('Back');
  await pressControl('Home', 'tab');
  await pressControl('Profile', 'tab');
  expect(notifier.device.reminders).toHaveLength(1);

  await pressControl('Sign out');
  expect(screen.getByText('Delete your 2 unsent drafts?')).toBeOnTheScreen();
  await pressControl('Delete and sign out');
  expect(notifier.device.reminders).toEqual([]);
  server.setResponse('GET /forums', createPageResponse([]));
  await submitSignIn(services, LECTURER);
  act(() => socketClient.setReachable(true));
  respondWithForums(createPageResponse([buildForum({ name: 'Secret forum' })]));
  await advanceTime(10_000);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.queryByText(/Secret/)).toBeNull();
  expect(socketClient.getSentEvents('message:send')).toEqual([]);
  expect([...storage.entries].join()).not.toContain('Secret');
});

test('a file that is picked too late does not put a draft in the next user’s account', async () => {
  const { services } = createFakeChat();
  services.pickers.queueFiles([{ fileName: 'Secret.pdf' }]);
  const pickResult = await services.pickers.pickFiles({ maxCount: 1 });
  let resolvePick;
  services.pickers.pickFiles = () => new Promise((resolve) => (resolvePick = resolve));
  await renderApp({ services, user: STUDENT, path: CHAT_PATH });
  await pressControl('Attach');
  await pressControl('Add file', 'menuitem');
  act(() => void services.socketClient.refuseToken());
  await submitSignIn(services, LECTURER);

  resolvePick(pickResult);
  await advanceTime();

  expect([...services.storage.entries].join()).not.toContain('Secret');
});

test('an open confirmation closes when the session expires', async () => {
  const { services } = createFakeChat();
  await renderApp({ services, user: STUDENT, path: CHAT_PATH });
  await typeText('Message', 'Secret draft');
  await pressControl('Back');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  expect(screen.getByText('Delete and sign out')).toBeOnTheScreen();

  act(() => void services.socketClient.refuseToken());
  await advanceTime();

  expect(screen.queryByText('Delete and sign out')).toBeNull();
});
