import { truncate, writeFile } from 'node:fs/promises';
import { createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('acceptance 11: attachment limit', async ({ server, openApp }, testInfo) => {
  const filePath = testInfo.outputPath('lecture.mp4');
  await writeFile(filePath, '');
  await truncate(filePath, 60 * 1024 * 1024);
  const student = await createStudent(server);
  const forum = await createForum(student);
  const page = await openApp(student, `/forums/${forum.id}/compose`);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await chooseFile(page, 'Add file', filePath);

  await expect(
    page.getByText('lecture.mp4 is too large. Files can be at most 50 MB'),
  ).toBeVisible();
  await expect(page.getByText('Attachments', { exact: true })).toBeVisible();
  expect(requestUrls).not.toContain(`${server.url}/attachments`);
});
