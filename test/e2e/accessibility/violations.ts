import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs axe on `page` in both themes. They differ only in colour, so other rules run once. */
export async function expectNoViolations(page: Page) {
  for (const modalContent of await page.locator('[aria-modal] [role=group]').all()) {
    await expect(modalContent).toHaveCSS('opacity', '1');
  }
  // axe skips the contrast of covered text, and the transparent snackbar layer covers the window.
  await page.locator(':has(> [role=status]:empty)').evaluateAll((layers) => {
    for (const layer of layers) layer.style.display = 'none';
  });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.locator(`#${colorScheme}-scheme`).waitFor();
    // The default mode opens a second page for every run, to support cross-origin frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    if (colorScheme === 'dark') axe.withRules(COLOR_RULES);
    else axe.withTags(WCAG_AA_TAGS);
    const { violations } = await axe.analyze();
    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect.soft(summaries, `${page.url()} in the ${colorScheme} theme`).toEqual([]);
  }
}
