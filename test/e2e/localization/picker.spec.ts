import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('follows the browser’s language, and switches to another offline', async ({ openApp }) => {
  const page = await openApp(null, '/', { locale: 'es-MX', serviceWorkers: 'allow' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await pressButton(page, 'Idioma: Español');
  await page.getByRole('radio', { name: 'Українська' }).click();

  await expect(page.getByRole('button', { name: 'Увійти' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'uk');
});
