import { requestSignIn, takeCode } from '../../support/accounts';
import { createStudent, generateEmail, TEST_PASSWORD } from '../../support/users';
import { readBrowserStorage, waitForStoredText } from '../support/accounts';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a newcomer signs up, closes the app to read the code, and reaches Home', async ({
  server,
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp(null);
  await getButton(page, 'Create an account').click();
  await page.getByRole('radio', { name: 'Lecturer' }).click();
  await getField(page, 'Name').fill('Mia Roth');
  await getField(page, 'Email').fill(`${email.toUpperCase()} `);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign up').click();
  await takeCode(server, email);
  await getButton(page, 'Send again').click();
  const code = await takeCode(server, email);
  await waitForStoredText(page, new RegExp(email, 'i'));
  await page.close();

  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto('/');
  await getField(reopenedPage, '6-digit code').pressSequentially(
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );

  await expect(reopenedPage).toHaveURL(/\/app\/home$/);
  expect((await requestSignIn(server, email)).body.user).toMatchObject({
    name: 'Mia Roth',
    role: 'lecturer',
  });
});

test('a forgotten password is replaced with the mailed code', async ({ server, openApp }) => {
  const { email } = await createStudent(server);
  const page = await openApp(null);
  await getField(page, 'Email').fill(email);

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await takeCode(server, email));
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Change password').click();

  await expect(page).toHaveURL(/\/app\/home$/);
  expect((await requestSignIn(server, email, 'a brand new password')).status).toBe(200);
});

test('signing out revokes the session and leaves nothing of the account in the browser', async ({
  server,
  openApp,
}) => {
  const student = await createStudent(server);
  await student.post('/auth/signout');
  const page = await openApp(null, '/profile');
  await getField(page, 'Email').fill(student.email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(`${TEST_PASSWORD}\n`);
  await waitForStoredText(page, student.id);

  await getButton(page, 'Sign out').click();

  await expect(getField(page, 'Email')).toBeEmpty();
  await expect
    .poll(() => server.db.models.Session.count({ where: { userId: student.id } }))
    .toBe(0);
  await expect.poll(() => readBrowserStorage(page)).not.toContain(student.id);
});
