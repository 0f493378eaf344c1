import { expect, test } from '../support/fixtures';

for (const encoding of ['br', 'gzip']) {
  test(`the app’s script is served precompressed with ${encoding}`, async ({ server }) => {
    const html = await (await fetch(`${server.url}/app/`)).text();
    const scriptPath = html.match(/\/app\/assets\/[^"]+\.js/)?.[0];
    const script = await server.signedOut.get(`${scriptPath}`, { 'accept-encoding': encoding });
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: 'Accept-Encoding',
    });
  });
}

test('the content policy blocks an inline script on a deep link', async ({ page, server }) => {
  await page.goto(`${server.url}/app/forums/unknown`);
  await expect(page.addScriptTag({ content: 'document.title = "inline"' })).rejects.toThrow(
    'Content Security Policy',
  );
});

test('a tab with an outdated release returns to the app by reloading', async ({ openApp }) => {
  const page = await openApp(null, '/', {
    preparePage: (newPage) =>
      newPage.route('**/version-policy', (route) =>
        route.fulfill({ json: { minimumVersion: '99.0.0' } }),
      ),
  });
  await expect(page.getByRole('heading', { name: 'Time to update' })).toBeVisible();

  await page.unroute('**/version-policy');
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
