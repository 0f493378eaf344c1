import type { Page } from '@playwright/test';

import { createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { expectNoViolations } from '../accessibility/violations';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';

const MAX_ICON_FONT_BYTES = 30_000;

let page: Page;

test.beforeEach(async ({ server, openApp }) => {
  const owner = await createStudent(server);
  const forum = await createForum(owner);
  page = await openApp(owner, `/forums/${forum.id}`, WIDE_WINDOW);
  await expect(page.getByRole('tab', { name: 'Posts' })).toBeVisible();
});

function getMenuButton() {
  return page.locator('[aria-haspopup=menu]').first();
}

test('an arrow key and Space select the next tab', async () => {
  await page.getByRole('tab', { name: 'Posts' }).press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page.getByRole('tab', { name: 'Members', selected: true })).toBeFocused();
});

test('a menu holds the focus and returns it after Escape', async () => {
  await getMenuButton().press('Enter');
  await expect(page.getByRole('menuitem').first()).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('menuitem').last()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getMenuButton()).toBeFocused();
});

test('an open menu has no WCAG AA violation', async () => {
  await getMenuButton().click();
  await expect(page.getByRole('menu')).toBeVisible();
  await expectNoViolations(page);
});

test('the icon font is a small subset', async () => {
  const byteCounts = await page.evaluate(async () => {
    await document.fonts.load('24px MaterialDesignIcons');
    return (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => /icons.*\.(ttf|woff2)$/i.test(name))
      .map(({ decodedBodySize }) => decodedBodySize);
  });
  expect(byteCounts).toHaveLength(1);
  expect(byteCounts[0]).toBeLessThan(MAX_ICON_FONT_BYTES);
});
