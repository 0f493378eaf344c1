import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { storeBrowserSession } from '../../../dev/browserSession';
import { startTestServer, type TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/users';
import { createPagePool, type PagePool } from './pagePool';
import { recordPageProblems } from './pageProblems';

interface OpenAppOptions extends BrowserContextOptions {
  /** Runs before the app loads, to add init scripts, socket routes, throttling or a fake clock. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/**
 * Opens `/app{path}` with empty storage, signed in as `user` unless it is null. With any option
 * other than `viewport` the page has a new browser profile; otherwise it comes from the pool.
 */
type OpenApp = (user: TestUser | null, path?: string, options?: OpenAppOptions) => Promise<Page>;

interface WorkerFixtures {
  server: TestServer;
  pagePool: PagePool;
}

export const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

export const test = baseTest.extend<{ openApp: OpenApp }, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, server }, provideFixture) => provideFixture(createPagePool(browser, server.url)),
    { scope: 'worker' },
  ],

  openApp: async ({ server, pagePool, viewport: defaultViewport }, provideFixture, testInfo) => {
    const problems: string[] = [];
    const teardowns: (() => Promise<void>)[] = [];

    await provideFixture(
      async (user, path = '/', { viewport = defaultViewport, ...options } = {}) => {
        const { preparePage, ...contextOptions } = options;
        const isPooled = Object.keys(options).length === 0;
        const page = await (isPooled
          ? pagePool.acquirePage()
          : pagePool.createPage(contextOptions));
        const stopRecording = await recordPageProblems(page.context(), problems);
        teardowns.push(async () => {
          await stopRecording();
          const isReusable = isPooled && !page.isClosed() && testInfo.status === 'passed';
          await (isReusable ? pagePool.releasePage(page) : page.context().close());
        });

        await page.setViewportSize(viewport);
        await preparePage?.(page);
        if (user) await storeBrowserSession(page, server.url, user);
        await page.goto(`/app${path}`);
        return page;
      },
    );

    await Promise.all(teardowns.map((runTeardown) => runTeardown()));
    server.clock.reset();
    expect(problems).toEqual([]);
  },
});

export { expect };
