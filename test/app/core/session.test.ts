import { baseApi } from '../../../src/store/api/baseApi';
import { sendRequest } from '../../../src/store/api/sendRequest';
import { appearanceModeChanged, serverUrlChanged } from '../../../src/store/preferencesSlice';
import { signOut, startSession } from '../../../src/store/sessionThunks';
import { createFakeServices } from '../../fakes/fakeServices';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createTestStore, flushPersistence, getTestToken } from '../support/createTestStore';
import { LECTURER, STUDENT } from '../support/users';

const { getNotes } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotes: build.query<string[], void>({ query: () => ({ url: '/notes' }) }),
  }),
}).endpoints;

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated', 'Sign in to continue');

async function createSignedInStore() {
  const services = createFakeServices();
  return { services, store: await createTestStore(services, STUDENT) };
}

test('a session survives a restart', async () => {
  const { services } = await createSignedInStore();

  const restartedStore = await createTestStore(services);

  expect(restartedStore.getState().session).toMatchObject({
    user: STUDENT,
    token: getTestToken(STUDENT),
  });
});

test('the token is stored in the vault only', async () => {
  const { services } = await createSignedInStore();

  expect(await services.tokenVault.readToken()).toBe(getTestToken(STUDENT));
  expect([...services.storage.entries.values()].join()).not.toContain(getTestToken(STUDENT));
});

test('a launch with an unreadable vault starts signed out', async () => {
  const { services } = await createSignedInStore();
  jest.spyOn(services.tokenVault, 'readToken').mockRejectedValue(new Error('Keystore failure'));

  const restartedStore = await createTestStore(services);

  expect(restartedStore.getState().session).toMatchObject({ user: null, token: null });
});

test('a response from the previous server is cancelled', async () => {
  const services = createFakeServices();
  const store = await createTestStore(services);
  const respond = services.server.deferResponse('POST /auth/signin');
  const request = store.dispatch(sendRequest({ url: '/auth/signin', method: 'POST' }));

  store.dispatch(serverUrlChanged('https://other.example'));
  respond({ body: { token: 'token', user: STUDENT } });

  expect(await request).toEqual({ error: { kind: 'cancelled' } });
});

test('a 401 ends the session and deletes the token', async () => {
  const { services, store } = await createSignedInStore();
  services.server.setResponse('GET /notes', UNAUTHENTICATED);

  await store.dispatch(getNotes.initiate());

  expect(store.getState().session).toMatchObject({ user: null, token: null, hasExpired: true });
  expect(await services.tokenVault.readToken()).toBeNull();
});

test('signing out revokes the token on the server', async () => {
  const { services, store } = await createSignedInStore();

  await store.dispatch(signOut(STUDENT.id));

  const [request] = services.server.getRequests('POST /auth/signout');
  expect(request.config.headers.Authorization).toBe(`Bearer ${getTestToken(STUDENT)}`);
});

test('signing out offline leaves nothing of the user on the device', async () => {
  const { services, store } = await createSignedInStore();
  services.server.setResponse('GET /notes', { body: ['private note'] });
  await store.dispatch(getNotes.initiate());
  services.server.setOffline(true);

  await store.dispatch(signOut(STUDENT.id));
  await flushPersistence();

  expect(JSON.stringify(store.getState())).not.toContain('private note');
  expect([...services.storage.entries].join()).not.toContain(STUDENT.id);
  expect(await services.tokenVault.readToken()).toBeNull();
  expect(services.images.clearCache).toHaveBeenCalled();
});

test('a response that arrives after sign-out does not reach the next user', async () => {
  const { services, store } = await createSignedInStore();
  const respond = services.server.deferResponse('GET /notes');
  store.dispatch(getNotes.initiate());
  await flushPersistence();
  await store.dispatch(signOut(STUDENT.id));
  await store.dispatch(startSession({ token: 'next', user: LECTURER }));

  respond({ body: ['private note'] });
  await flushPersistence();

  expect(services.server.getRequests('GET /notes')[0].config.signal?.aborted).toBe(true);
  expect(JSON.stringify(store.getState())).not.toContain('private note');
});

test('a late 401 for the previous session does not sign out the next user', async () => {
  const { services, store } = await createSignedInStore();
  const respond = services.server.deferResponse('GET /notes');
  const pendingRequest = store.dispatch(sendRequest({ url: '/notes' }));
  await store.dispatch(signOut(STUDENT.id));
  await store.dispatch(startSession({ token: 'next', user: LECTURER }));

  respond(UNAUTHENTICATED);
  await pendingRequest;

  expect(store.getState().session.user).toEqual(LECTURER);
});

test('preferences outlive a sign-out and a restart', async () => {
  const { services, store } = await createSignedInStore();
  store.dispatch(appearanceModeChanged('dark'));
  await store.dispatch(signOut(STUDENT.id));
  await flushPersistence();

  const restartedStore = await createTestStore(services);

  expect(restartedStore.getState().preferences.appearanceMode).toBe('dark');
});
