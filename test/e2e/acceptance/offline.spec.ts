import { SAMPLE_PDF } from '../../support/files';
import { createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('acceptance 10: offline draft', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  const page = await openApp(student, `/forums/${forum.id}`);
  const postButton = page.getByRole('button', { name: 'Post', exact: true });
  await page.getByRole('button', { name: 'New post' }).click();
  await expect(postButton).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('Text').fill('Written on the train');
  await expect(page.getByText('Offline · Draft saved')).toBeVisible();
  await expect(postButton).toBeDisabled();
  await chooseFile(page, 'Add file', SAMPLE_PDF);
  await expect(page.getByText(SAMPLE_PDF.fileName)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'New post' }).click();
  await expect(page.getByLabel('Text')).toHaveValue('Written on the train');

  await page.context().setOffline(false);
  await expect(postButton).toBeEnabled();
  expect((await student.get(`/forums/${forum.id}/posts`)).body.items).toEqual([]);
  await postButton.click();
  await expect(page.getByRole('article')).toContainText('Written on the train');
  await expect(page.getByRole('article')).toContainText(SAMPLE_PDF.fileName);
});
