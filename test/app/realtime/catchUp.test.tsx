import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useAppSelector } from '../../../src/hooks/useAppStore';
import type { SocketListener } from '../../../src/services/socketClient';
import { baseApi } from '../../../src/store/api/baseApi';
import { selectUnreadMessageCount } from '../../../src/store/api/conversationsApi';
import { createFakeServices } from '../../fakes/fakeServices';
import { advanceTime, renderComponent } from '../support/renderApp';
import { STUDENT } from '../support/users';

const NOTE_ROUTE = 'GET /note';
const UNREAD_ROUTE = 'GET /conversations/unread';

const { useGetNoteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNote: build.query<{ text: string }, void>({ query: () => ({ url: '/note' }) }),
  }),
});

function Note() {
  return (
    <>
      <Text>{useGetNoteQuery().data?.text}</Text>
      <Text>{useAppSelector(selectUnreadMessageCount)} unread</Text>
    </>
  );
}

/** Launches with a socket that changes state only through `notifyListener`. */
async function launchDuringHandshake() {
  const services = createFakeServices();
  const connect = jest.spyOn(services.socketClient, 'connect').mockImplementation();
  services.server.setResponse(NOTE_ROUTE, { body: { text: 'Original' } });
  services.server.setResponse(UNREAD_ROUTE, { body: { unreadCounts: {} } });
  await renderComponent(<Note />, { services, user: STUDENT });

  async function notifyListener(name: Exclude<keyof SocketListener, 'onEvent'>) {
    act(() => void connect.mock.calls[0][1][name]());
    await advanceTime();
  }
  return { ...services, notifyListener };
}

async function launchAndGoOffline() {
  const app = await launchDuringHandshake();
  await app.notifyListener('onConnect');
  app.server.setOffline(true);
  await app.notifyListener('onDisconnect');
  return app;
}

test('a launch sends each read once, after the socket connects', async () => {
  const { server, notifyListener } = await launchDuringHandshake();
  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(0);

  await notifyListener('onConnect');
  await advanceTime(1_000);

  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);
});

test('reads stop waiting when the handshake fails', async () => {
  const { server, notifyListener } = await launchDuringHandshake();

  await notifyListener('onConnectError');

  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(1);
});

test('a read that did not wait for a slow handshake is repeated after it', async () => {
  const { server, notifyListener } = await launchDuringHandshake();
  await screen.findByText('Original');
  server.setResponse(NOTE_ROUTE, { body: { text: 'Edited' } });

  await notifyListener('onConnect');

  expect(await screen.findByText('Edited')).toBeOnTheScreen();
});

test.each([
  ['returns outdated data', { body: { text: 'Original' } }],
  ['times out', 'timeout'],
] as const)(
  'a read in flight at the connection is repeated after it %s',
  async (_outcome, response) => {
    const { server, notifyListener } = await launchDuringHandshake();
    const respond = server.deferResponse(NOTE_ROUTE);
    await advanceTime(1_000);
    server.setResponse(NOTE_ROUTE, { body: { text: 'Edited' } });
    await notifyListener('onConnect');

    respond(response);

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  },
);

test('a read is repeated once when the health check ends an outage', async () => {
  const { server, connectivity, notifyListener } = await launchAndGoOffline();
  server.setOffline(false);

  connectivity.emitChange(true);
  await advanceTime();
  await notifyListener('onConnect');
  await advanceTime(1_000);

  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(2);
});

test('a read is repeated once when the socket ends an outage', async () => {
  const { server, notifyListener } = await launchAndGoOffline();
  server.setOffline(false);

  await notifyListener('onConnect');
  await advanceTime(1_000);

  expect(server.getRequests(NOTE_ROUTE)).toHaveLength(2);
});

test('unread counts that arrive after the health check replace the stored ones', async () => {
  const { server, notifyListener } = await launchAndGoOffline();
  server.setOffline(false);
  const respond = server.deferResponse(UNREAD_ROUTE);
  await notifyListener('onConnect');

  respond({ body: { unreadCounts: { 'conversation-1': 3 } } });

  expect(await screen.findByText('3 unread')).toBeOnTheScreen();
});
