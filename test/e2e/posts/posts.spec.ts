import { SAMPLE_PDF } from '../../support/files';
import { createForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { waitForStoredText } from '../support/accounts';
import { attachFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a draft with a file survives a reload and is posted', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  const page = await openApp(student, `/forums/${forum.id}`);

  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByLabel('Text').fill('Slides from today');
  await attachFile(page, SAMPLE_PDF);
  await waitForStoredText(page, SAMPLE_PDF.fileName);
  await page.reload();
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(page.getByRole('article')).toContainText('Slides from today');
  await expect(page.getByRole('article')).toContainText(SAMPLE_PDF.fileName);
  await page.getByRole('button', { name: 'New post' }).click();
  await expect(page.getByLabel('Text')).toHaveValue('');
});

test('the feed shows an edit and a comment made on the post screen', async ({
  server,
  openApp,
}) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  await createPost(student, forum, { body: 'Meet in room 2' });
  const page = await openApp(student, `/forums/${forum.id}`);

  await page.getByText('Meet in room 2').click();
  await page.getByLabel('Add a comment').fill('Bring a laptop');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('menuitem', { name: 'Edit post' }).click();
  await page.getByLabel('Text').fill('Meet in room 3');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: '1 comment' })).toBeVisible();
  await expect(page.getByRole('article')).toContainText(/edited.*Meet in room 3/);
});

test('a comment added to a long thread is scrolled into view', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const post = await createPost(student, await createForum(student));
  await Promise.all(Array.from({ length: 65 }, () => createComment(student, post)));
  const page = await openApp(student, `/posts/${post.id}`);

  await page.getByLabel('Add a comment').fill('The last word');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('article').getByText('The last word')).toBeInViewport();
});
