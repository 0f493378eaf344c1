import type { Page } from '@playwright/test';
import { TEST_PASSWORD, type TestUser } from '../../support/users';

export async function submitSignIn(page: Page, user: TestUser) {
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function readBrowserStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
