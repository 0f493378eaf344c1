import type { Page } from '@playwright/test';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';
import { createCampus, type Campus } from './campus';
import { screenVisits, type ScreenVisit } from './screenVisits';
import { expectNoViolations } from './violations';

/** Replaces the app's screens as a step through the browser's history does, without a page load. */
async function navigateInApp(page: Page, url: string) {
  if (page.url().endsWith(url)) return;
  const previousHeading = await page.getByRole('heading', { level: 1 }).first().elementHandle();
  await page.evaluate((newUrl) => {
    history.pushState(null, '', newUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await previousHeading.waitForElementState('hidden');
}

async function checkScreens(page: Page, visits: ScreenVisit[], campus?: Campus) {
  let needsPageLoad = false;
  for (const { screen, path, prepare, text } of visits) {
    await test.step(`${screen} at ${path}`, async () => {
      const url = `/app${path.replace(/{(\w+)}/g, (_match, name) => campus[name].id)}`;
      await (needsPageLoad ? page.goto(url) : navigateInApp(page, url));
      // `prepare` may leave a dialog open or a form unsaved.
      needsPageLoad = prepare !== undefined;
      await prepare?.(page);
      await expect.soft(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expect.soft(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
      await expectNoViolations(page);
    });
  }
}

test.describe('no WCAG 2.2 AA violation in either theme', () => {
  test.slow();

  test('before sign-in', async ({ openApp }) => {
    await checkScreens(await openApp(null, '/sign-in'), screenVisits.signedOut);
  });

  test('on a student’s screens', async ({ server, openApp }) => {
    const campus = await createCampus(server);
    await checkScreens(await openApp(campus.student, '/home'), screenVisits.student, campus);
  });

  test('on a lecturer’s screens', async ({ server, openApp }) => {
    const campus = await createCampus(server);
    await checkScreens(await openApp(campus.lecturer, '/home'), screenVisits.lecturer, campus);
  });

  test('in the wide layouts', async ({ server, openApp }) => {
    const campus = await createCampus(server);
    const page = await openApp(campus.lecturer, '/home', WIDE_WINDOW);
    await checkScreens(page, screenVisits.wide, campus);
  });
});
