import { setUpClass } from '../../support/classes';
import { createPost } from '../../support/posts';
import { waitForStoredText } from '../support/accounts';
import { chooseMenuItem, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a student sees a pin and a lock as the lecturer sets them', async ({ server, openApp }) => {
  const { lecturer, student, forum } = await setUpClass(server);
  await createPost(lecturer, forum, { body: 'Exam rules' });
  const studentPage = await openApp(student, `/forums/${forum.id}`);
  const lecturerPage = await openApp(lecturer, `/forums/${forum.id}`);

  await chooseMenuItem(lecturerPage, 'Post options', 'Pin post');
  await pressButton(studentPage, 'Pinned: Exam rules');
  await expect(studentPage.getByLabel('Add a comment')).toBeVisible();
  await chooseMenuItem(lecturerPage, 'Post options', 'Lock comments');

  await expect(studentPage.getByText('Comments are locked')).toBeVisible();
  await expect(studentPage.getByLabel('Add a comment')).toBeHidden();
});

test('a muted class is marked on Home', async ({ server, openApp }) => {
  const { student, forum } = await setUpClass(server);
  const page = await openApp(student, `/forums/${forum.id}`);
  await chooseMenuItem(page, 'Class options', 'Mute');
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Muted', { exact: true })).toBeVisible();
});

test('a mention picked in mid-sentence survives a reload and a rename', async ({
  server,
  openApp,
}) => {
  const { student, classmate, forum } = await setUpClass(server);
  const post = await createPost(student, forum);
  const page = await openApp(student, `/posts/${post.id}`);
  const field = page.getByLabel('Add a comment');

  await field.fill('tomorrow');
  await field.press('Home');
  await page.keyboard.type('Ask @ami');
  await pressButton(page, 'Mention Amira Benali');
  await expect(field).toHaveValue('Ask @Amira Benali tomorrow');
  await page.keyboard.type('again ');
  await expect(field).toHaveValue('Ask @Amira Benali again tomorrow');
  await waitForStoredText(page, 'again tomorrow');
  await classmate.patch('/me', { name: 'Amira Roth' });
  await page.reload();
  await pressButton(page, 'Send');

  await expect(field).toHaveValue('');
  await expect(page.getByText('Ask @Amira Roth again tomorrow')).toBeVisible();
});
