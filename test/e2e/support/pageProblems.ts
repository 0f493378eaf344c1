import type { BrowserContext, ConsoleMessage, WebError } from '@playwright/test';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every refused or failed request, which tests cause on purpose.
  /^Failed to load resource: /,
  /^WebSocket connection to .+ failed/,
  /^Service Worker registration blocked by Playwright/,
];

/** Runs in the page, so that a violation of the content policy fails the test. */
function throwOnPolicyViolation() {
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) => {
    throw new Error(`${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`);
  });
}

function isConsoleProblem(message: ConsoleMessage) {
  const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
  return ['warning', 'error'].includes(message.type()) && !isExpected;
}

/** Appends errors and warnings to `problems` until the returned function is called. */
export async function recordPageProblems(context: BrowserContext, problems: string[]) {
  const recordError = (webError: WebError) => problems.push(String(webError.error().stack));
  const recordMessage = (message: ConsoleMessage) => {
    if (isConsoleProblem(message)) problems.push(message.text());
  };
  context.on('weberror', recordError).on('console', recordMessage);
  const initScript = await context.addInitScript(throwOnPolicyViolation);

  return async () => {
    context.off('weberror', recordError).off('console', recordMessage);
    await initScript.dispose();
  };
}
