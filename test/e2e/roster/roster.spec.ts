import path from 'node:path';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { createClass } from '../../support/forums';
import { ROSTER_FIXTURE_DIRECTORY } from '../../support/sheets';
import { createLecturer, createUser } from '../../support/users';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a student imported by login and domain accepts on Home', async ({ server, openApp }) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const domain = `${forum.id}.example`;
  const studentPage = await openApp(await createUser(server, { email: `amoller@${domain}` }));
  const page = await openApp(lecturer, `/forums/${forum.id}?tab=settings`);

  await page.getByRole('button', { name: 'Roster' }).click();
  await page.getByRole('button', { name: 'Import roster' }).click();
  await chooseFile(
    page,
    'Choose file',
    path.join(ROSTER_FIXTURE_DIRECTORY, 'blackboard-gradebook.xls'),
  );
  await page.getByRole('textbox', { name: 'Email domain' }).fill(`@${domain}`);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Import 3 people' }).click();
  await studentPage.getByRole('button', { name: 'Accept the invitation to Algorithms' }).click();
  await expect(studentPage).toHaveURL(`/app/forums/${forum.id}`);

  await page.getByRole('button', { name: 'View roster' }).click();
  await expect(page.getByText('Åse MøllerJoined')).toBeVisible();
  await expect(page.getByText(`00123 · amoller@${domain}`)).toBeVisible();
});

test('the projected QR code scans as the join link in the dark theme', async ({
  server,
  openApp,
}) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const page = await openApp(lecturer, `/forums/${forum.id}?tab=settings`, { colorScheme: 'dark' });

  await page.getByRole('button', { name: 'Show QR code' }).click();

  const screenshot = await page
    .getByRole('img', { name: 'QR code for joining Algorithms' })
    .screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  expect(qrCode?.data).toBe(`${server.url}/app/join/${forum.joinCode}`);
});
