import { createClass } from '../../support/forums';
import { createLecturer, createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('acceptance 1: role gate for classes', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const page = await openApp(student);

  await expect(page.getByText('No classes or forums yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create forum' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create class' })).toHaveCount(0);

  const input = { type: 'class', name: 'Algorithms', visibility: 'private' };
  expect((await student.post('/forums', input)).status).toBe(403);
});

test('acceptance 2: class creation', async ({ server, openApp }) => {
  const page = await openApp(await createLecturer(server));

  await page.getByRole('button', { name: 'Create class' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Algorithms');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page).toHaveURL(/\/app\/home$/);
  await expect(page.getByRole('button', { name: 'Algorithms' })).toContainText(
    /Private · Code [2-9A-Z]{6}$/,
  );
});

test('acceptance 3: private join approval', async ({ server, openApp }) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const studentPage = await openApp(await createStudent(server));

  await studentPage.getByRole('button', { name: 'Join by code' }).click();
  await studentPage.getByRole('textbox', { name: 'Join code' }).fill(forum.joinCode);
  await studentPage.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(studentPage.getByRole('heading', { name: 'Request pending' })).toBeVisible();

  const lecturerPage = await openApp(lecturer);
  await lecturerPage.getByRole('button', { name: 'Algorithms' }).click();
  await lecturerPage.getByRole('tab', { name: 'Settings' }).click();
  await lecturerPage.getByRole('button', { name: 'Approve' }).click();
  await expect(lecturerPage.getByText('No requests')).toBeVisible();

  await expect(studentPage.getByRole('heading', { name: 'Request approved' })).toBeVisible();
  await studentPage.getByRole('button', { name: 'Back to Home' }).click();
  await expect(studentPage.getByRole('button', { name: /^Algorithms/ })).toContainText('2 members');
  await expect(studentPage.getByText('Request pending')).toHaveCount(0);
});
