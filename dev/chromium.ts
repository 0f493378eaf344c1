import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { loadEnvironment } from '../server/src/settings';

// The headless shell comes first because it opens a page faster.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

const DISABLED_FEATURES = [
  // Full Chromium loads these two pages of its address bar for every new profile.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // It starts a second renderer process for every new profile.
  'SpareRendererForSitePerProcess',
  // It replaces a page's frame at every navigation.
  'RenderDocument',
  // Playwright disables the rest by default, but its switch is replaced and not merged.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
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
export function getChromiumLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArgs,
    ],
  };
}
