import { takeCode } from '../../support/accounts';
import { createClass } from '../../support/forums';
import { createLecturer, generateEmail, TEST_PASSWORD } from '../../support/users';
import { waitForStoredText } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a copied invitation survives signing up and a restart', async ({ server, openApp }) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const lecturerPage = await openApp(lecturer, `/forums/${forum.id}?tab=settings`, { permissions });
  // Chromium has a share sheet on macOS and Windows, which a test cannot operate.
  await lecturerPage.evaluate(() => delete Navigator.prototype.share);
  await lecturerPage.getByRole('button', { name: 'Share invitation' }).click();
  await expect(lecturerPage.getByText('Link copied')).toBeVisible();
  const invitationUrl = await lecturerPage.evaluate(() => navigator.clipboard.readText());

  const email = generateEmail();
  const page = await openApp(null, invitationUrl.replace(`${server.url}/app`, ''));
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: 'Student' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia Roth');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign up' }).click();
  await waitForStoredText(page, email);
  await page.goto('/');
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await takeCode(server, email));

  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue(forum.joinCode);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Request pending' })).toBeVisible();
});
