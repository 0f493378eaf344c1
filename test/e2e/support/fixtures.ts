import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { loadWithSession } from '../../../dev/browserSession';
import { startTestServer, type TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/users';

interface OpenAppOptions extends BrowserContextOptions {
  /** Runs before the app loads, to add routes, init scripts or a fake clock. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens `/app{path}` in a new browser profile, signed in as `user` unless it is null. */
type OpenApp = (user: TestUser | null, path?: string, options?: OpenAppOptions) => Promise<Page>;

/** Runs in the page, so that a violation of the content policy fails the test. */
function throwOnPolicyViolation() {
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) => {
    throw new Error(`${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`);
  });
}

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every refused or failed request, which tests cause on purpose.
  /^Failed to load resource: /,
  /^WebSocket connection to .+ failed/,
  /^Service Worker registration blocked by Playwright/,
];

function isConsoleProblem(message: ConsoleMessage) {
  const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
  return ['warning', 'error'].includes(message.type()) && !isExpected;
}

export const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

export const test = baseTest.extend<{ openApp: OpenApp }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provideFixture(async (user, path = '/', { preparePage, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (isConsoleProblem(message)) pageErrors.push(message.text());
      });
      await context.addInitScript(throwOnPolicyViolation);
      const page = await context.newPage();
      await preparePage?.(page);
      const url = `/app${path}`;
      await (user ? loadWithSession(page, url, user) : page.goto(url));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.reset();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
