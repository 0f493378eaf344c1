import type { Locator } from '@playwright/test';
import { createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { chooseMenuItem } from '../support/controls';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';

async function getHorizontalCenter(locator: Locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('a snackbar is centred on the page beside the sidebar', async ({ server, openApp }) => {
  const owner = await createStudent(server);
  const forum = await createForum(owner);
  const page = await openApp(owner, `/forums/${forum.id}`, WIDE_WINDOW);

  await chooseMenuItem(page, 'Forum options', 'Mute');

  const snackbar = page.getByRole('status').filter({ hasText: 'New posts are muted' });
  expect(await getHorizontalCenter(snackbar)).toBe(
    await getHorizontalCenter(page.getByRole('main')),
  );
});

test('a dialog’s backdrop covers a window that was enlarged', async ({ server, openApp }) => {
  const owner = await createStudent(server);
  const forum = await createForum(owner);
  const page = await openApp(owner, `/forums/${forum.id}`);
  await chooseMenuItem(page, 'Forum options', 'About');
  const joinCodeHeading = page.getByRole('heading', { name: 'Join code' });
  await expect(joinCodeHeading).toBeVisible();

  await page.setViewportSize(WIDE_WINDOW.viewport);

  await expect(async () => {
    await page.mouse.click(WIDE_WINDOW.viewport.width - 10, 10);
    expect(await joinCodeHeading.count()).toBe(0);
  }).toPass();
});
