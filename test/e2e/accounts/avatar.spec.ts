import { createSamplePhoto } from '../../support/files';
import { addMembers, createForum } from '../../support/forums';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a chosen profile photo appears on the user’s posts for other members', async ({
  server,
  openApp,
}) => {
  const author = await createStudent(server);
  const reader = await createStudent(server, 'Amira Benali');
  const forum = await createForum(author);
  await addMembers(author, forum, reader);
  await createPost(author, forum);
  const page = await openApp(author, '/profile');

  await chooseFile(page, 'Add profile photo', await createSamplePhoto({ width: 400 }));
  await expect(page.getByRole('button', { name: 'Change profile photo' })).toBeVisible();

  const readerPage = await openApp(reader, `/forums/${forum.id}`);
  await expect(readerPage.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 288);
});
