import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD, type TestUser } from '../../support/users';

export async function submitSignIn(page: Page, user: TestUser) {
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function readBrowserStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Storage is written asynchronously, so call this before a reload that must keep `text`. */
export function waitForStoredText(page: Page, text: string | RegExp) {
  return expect.poll(() => readBrowserStorage(page)).toMatch(text);
}
