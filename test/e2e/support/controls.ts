import type { Locator, Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).first().click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses a button, and then `confirmLabel` in the dialog that it opens. */
export async function pressAndConfirm(page: Page, name: string, confirmLabel = name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), confirmLabel);
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
}

export async function chooseMenuItem(page: Page, menuLabel: string, name: string) {
  await pressButton(page, menuLabel);
  await page.getByRole('menuitem', { name }).click();
}
