import { addMembers, createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('acceptance 9: messaging gate', async ({ server, openApp }) => {
  const user = await createStudent(server);
  await addMembers(user, await createForum(user), await createStudent(server, 'Amira Benali'));
  await createForum(await createStudent(server, 'Diego Castro'));
  const page = await openApp(user);

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'New message' }).first().click();
  await expect(page.getByRole('button', { name: 'Amira Benali' })).toBeVisible();
  await expect(page.getByText('Diego Castro')).toHaveCount(0);

  await page.getByLabel('Search people').fill('Diego');
  await expect(page.getByText('Nobody found')).toBeVisible();
});
