import type { Locator, Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  const button = getButton(scope, name).first();
  // A loading button ignores presses, and Playwright waits only for a disabled one.
  return button.and(button.page().locator(':not([aria-busy=true])')).click();
}

export function fillField(page: Page, name: string, text: string) {
  return getField(page, name).fill(text);
}

/** Returns the value of a date and time input for 23:59 on a later day. */
export function formatDueTime(daysFromNow: number) {
  return format(addDays(new Date(), daysFromNow), "yyyy-MM-dd'T23:59'");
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
