import { addMembers, createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent, TEST_PASSWORD } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('acceptance 12: account deletion', async ({ server, openApp }) => {
  const author = await createStudent(server, 'Jun Lindqvist');
  const reader = await createStudent(server, 'Amira Benali');
  const forum = await createForum(author);
  await addMembers(author, forum, reader);
  const post = await createPost(author, forum);
  const page = await openApp(author, '/profile');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('button', { name: reader.name })).toBeVisible();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(author.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('That email and password don’t match')).toBeVisible();

  const readerPage = await openApp(reader, `/forums/${forum.id}`);
  await expect(readerPage.getByText(post.body)).toBeVisible();
  await expect(readerPage.getByText('Deleted user')).toBeVisible();
  await expect(readerPage.getByText(author.name)).toHaveCount(0);
});
