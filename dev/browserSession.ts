import type { Page } from '@playwright/test';
import type { User } from '@quadside/rules/accounts/types';

interface BrowserSession {
  token: string;
  user: User;
}

/** Runs in the page, and writes the browser storage that signing in leaves behind. */
function writeSession({ token, user }: BrowserSession): Promise<void> {
  const session = JSON.stringify({
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  localStorage.setItem('quadside.token', token);
  return new Promise((resolve) => {
    const request = indexedDB.open('quadside-state');
    request.addEventListener('upgradeneeded', () => request.result.createObjectStore('state'));
    request.addEventListener('success', () => {
      const transaction = request.result.transaction('state', 'readwrite');
      transaction.objectStore('state').put(session, 'persist:session');
      transaction.addEventListener('complete', () => resolve());
    });
  });
}

/** Signs the browser profile in without loading the app. */
export async function storeBrowserSession(
  page: Page,
  serverUrl: string,
  { token, user }: BrowserSession,
): Promise<void> {
  // Any document of the server's origin can write the app's storage.
  if (!page.url().startsWith(serverUrl)) await page.goto(`${serverUrl}/app/favicon.svg`);
  await page.evaluate(writeSession, { token, user });
}
