import type { Page } from '@playwright/test';
import type { User } from '@quadside/rules/accounts/types';

/** Writes the browser storage that signing in leaves behind, and waits until it is committed. */
export async function storeBrowserSession(
  page: Page,
  serverUrl: string,
  { token, user }: { token: string; user: User },
): Promise<void> {
  const session = JSON.stringify({
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  // Any document of the server's origin can write the app's storage.
  await page.goto(`${serverUrl}/app/favicon.svg`);
  await page.evaluate(
    (values) =>
      new Promise((resolve) => {
        localStorage.setItem('quadside.token', values.token);
        const request = indexedDB.open('quadside-state');
        request.addEventListener('upgradeneeded', () => request.result.createObjectStore('state'));
        request.addEventListener('success', () => {
          const transaction = request.result.transaction('state', 'readwrite');
          transaction.objectStore('state').put(values.session, 'persist:session');
          transaction.addEventListener('complete', () => resolve(null));
        });
      }),
    { token, session },
  );
}
