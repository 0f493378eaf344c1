import { createClass } from '../../support/forums';
import { createLecturer, createStudent } from '../../support/users';
import { submitSignIn } from '../support/accounts';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';

test('a link survives signing in, and the next user starts on Home', async ({
  server,
  openApp,
}) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const page = await openApp(null, `/forums/${forum.id}`);

  await submitSignIn(page, lecturer);
  await expect(page).toHaveTitle('Algorithms · Quadside');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, await createStudent(server));
  await expect(page).toHaveURL('/app/home');
});

test('the browser’s Back, Forward and reload follow the screens', async ({ server, openApp }) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const page = await openApp(lecturer);
  const forumHeading = page.getByRole('heading', { name: 'Algorithms' });
  await page.getByText('Algorithms').click();
  await expect(page).toHaveURL(`/app/forums/${forum.id}`);

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.goForward();
  await expect(forumHeading).toBeVisible();
  await page.reload();
  await expect(forumHeading).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/app/home');
});

test('the sidebar stays beside a form, and asks before discarding it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createLecturer(server), '/create/class', WIDE_WINDOW);
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Databases');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(nameField).toHaveValue('Databases');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/app/profile');
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('the Offline banner follows the connection, and Home catches up', async ({
  server,
  openApp,
}) => {
  const lecturer = await createLecturer(server);
  await createClass(lecturer);
  const page = await openApp(lecturer);
  await expect(page.getByText('Algorithms')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await createClass(lecturer, { name: 'Databases' });
  await page.context().setOffline(false);

  await expect(page.getByText('Databases')).toBeVisible();
  await expect(page.getByText('Offline')).toBeHidden();
});
