import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Undoes everything that a test may change on a page from the pool. */
async function resetPage(page: Page, origin: string) {
  const context = page.context();
  const otherPages = context.pages().filter((candidate) => candidate !== page);
  await Promise.all(otherPages.map((otherPage) => otherPage.close()));
  await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.emulateMedia({ colorScheme: 'light' });
  await context.setOffline(false);
  // Unlike about:blank, a document of the same origin keeps the renderer process.
  await page.goto('/app/favicon.svg');
  await page.mouse.move(0, 0);

  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await devtools.send('Page.resetNavigationHistory');
  await devtools.detach();
}

/** A reused page has the app's script compiled already, which halves the cost of loading it. */
export function createPagePool(browser: Browser, origin: string) {
  const idlePages: Page[] = [];

  async function createPage(options: BrowserContextOptions = {}) {
    const context = await browser.newContext({ baseURL: origin, ...options });
    return context.newPage();
  }

  return {
    createPage,
    acquirePage: async () => idlePages.pop() ?? createPage(),
    async releasePage(page: Page) {
      try {
        await resetPage(page, origin);
        idlePages.push(page);
      } catch {
        // A history traversal that the test left pending aborts the navigation in `resetPage`.
        await page.context().close();
      }
    },
  };
}

export type PagePool = ReturnType<typeof createPagePool>;
