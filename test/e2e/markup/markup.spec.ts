import { createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { waitForStoredText } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a formula is previewed, posted and still drawn offline', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  const page = await openApp(student, `/forums/${forum.id}`, { serviceWorkers: 'allow' });
  const postedFormula = page.getByRole('article').getByRole('img', { name: 'n^2' });

  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByLabel('Text').fill('**Bubble sort** takes $n^2$ steps');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('img', { name: 'n^2' })).toBeVisible();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page).toHaveURL(`/app/forums/${forum.id}`);
  await expect(postedFormula).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await waitForStoredText(page, /listPosts.*commentCount/);
  await waitForStoredText(page, 'pathIndex');

  await page.context().setOffline(true);
  await page.reload();

  await expect(postedFormula).toBeVisible();
});

test('a feed of plain text does not download the renderer', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  await createPost(student, forum, { body: 'Tickets are $5 and $10' });
  const page = await openApp(student, `/forums/${forum.id}`);
  const listDownloads = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );

  await expect(page.getByText('Tickets are $5 and $10')).toBeVisible();
  expect(await listDownloads()).not.toContain('Markdown');

  await createPost(student, forum, { body: '# Programme' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Programme' })).toBeVisible();
  expect(await listDownloads()).toContain('Markdown');
});
