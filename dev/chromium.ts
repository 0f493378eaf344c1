import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { loadEnvironment } from '../server/src/settings';

// The headless shell comes first because it opens a page about four times as fast.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

function findChromium(): string {
  const executablePath =
    loadEnvironment().CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Launch options for the system's Chromium; Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
