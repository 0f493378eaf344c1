import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SCRIPT = await readFile(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

// The themes differ only in colour, so the other rules run once.
const RULES_BY_THEME: Record<'dark' | 'light', Axe.RunOnly> = {
  dark: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
  light: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] },
};

/** Runs in the page. */
async function listViolations(runOnly: Axe.RunOnly) {
  const { violations } = await axe.run({ runOnly, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Runs axe on `page` in both themes. */
export async function expectNoViolations(page: Page) {
  for (const modalContent of await page.locator('[aria-modal] [role=group]').all()) {
    await expect(modalContent).toHaveCSS('opacity', '1');
  }
  // axe skips the contrast of covered text, and the transparent snackbar layer covers the window.
  await page.locator(':has(> [role=status]:empty)').evaluateAll((layers) => {
    for (const layer of layers) layer.style.display = 'none';
  });
  const hasAxe = await page.evaluate(() => 'axe' in window);
  if (!hasAxe) await page.evaluate(AXE_SCRIPT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.locator(`html[data-scheme=${colorScheme}]`).waitFor();
    const summaries = await page.evaluate(listViolations, RULES_BY_THEME[colorScheme]);
    expect.soft(summaries, `${page.url()} in the ${colorScheme} theme`).toEqual([]);
  }
}
