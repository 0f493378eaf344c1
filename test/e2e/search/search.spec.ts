import { createForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a search widened to all forums opens a comment deep in its thread', async ({
  server,
  openApp,
}) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  await createPost(student, forum, { body: 'The café is closed' });
  const otherPost = await createPost(student, await createForum(student, { name: 'Cycling' }));
  await Promise.all(Array.from({ length: 45 }, () => createComment(student, otherPost)));
  await createComment(student, otherPost, 'Meet at the cafeteria');
  const page = await openApp(student, `/forums/${forum.id}`);

  await pressButton(page, 'Search this forum');
  await page.getByRole('searchbox').fill('CAFE');
  await expect(page.getByText('café', { exact: true })).toBeVisible();
  await expect(page.getByText('cafeteria')).toBeHidden();
  await page.getByRole('radio', { name: 'All my forums' }).click();
  await pressButton(page, /Meet at the cafeteria/);

  await expect(page.getByRole('article').filter({ hasText: 'cafeteria' })).toBeInViewport();
});
