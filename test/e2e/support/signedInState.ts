import type { TestUser } from '../../support/users';

/** Builds the browser storage that signing in leaves behind, as a Playwright storage state. */
export function buildSignedInState(origin: string, { token, user }: TestUser) {
  const session = JSON.stringify({
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  const records = [{ key: 'persist:session', value: session }];
  const stores = [{ name: 'state', autoIncrement: false, indexes: [], records }];
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [{ name: 'quadside.token', value: token }],
        indexedDB: [{ name: 'quadside-state', version: 1, stores }],
      },
    ],
  };
}
