import type { User } from '@quadside/rules/accounts/types';
import { createI18n } from '../../../src/localization/createI18n';
import { createAppStore } from '../../../src/store/createAppStore';
import { startSession } from '../../../src/store/sessionThunks';
import type { FakeServices } from '../../fakes/fakeServices';

export function getTestToken(user: User) {
  return `token-${user.id}`;
}

/** Runs the timers on which redux-persist writes to storage. */
export async function flushPersistence() {
  await jest.advanceTimersByTimeAsync(10);
}

/** Creates a store as a launch does, from what `services` has stored, and signs `user` in. */
export async function createTestStore(services: FakeServices, user?: User) {
  const store = await createAppStore(services, createI18n());
  if (user) await store.dispatch(startSession({ token: getTestToken(user), user }));
  await flushPersistence();
  return store;
}
