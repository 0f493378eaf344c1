import { checkConnection, sendRequest } from '../../../src/store/api/sendRequest';
import { selectIsOffline } from '../../../src/store/connectionSlice';
import { createFakeServices } from '../../fakes/fakeServices';
import { createTestStore } from '../support/createTestStore';
import { STUDENT } from '../support/users';

test('a response to a request from before the connection was lost leaves the app offline', async () => {
  const services = createFakeServices();
  const store = await createTestStore(services, STUDENT);
  const respond = services.server.deferResponse('GET /notes');
  const pendingRequest = store.dispatch(sendRequest({ url: '/notes' }));
  await jest.advanceTimersByTimeAsync(0);
  services.server.setOffline(true);
  await store.dispatch(checkConnection());

  respond({ body: [] });
  await pendingRequest;

  expect(selectIsOffline(store.getState())).toBe(true);
});
