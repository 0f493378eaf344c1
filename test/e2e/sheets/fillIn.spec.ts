import { readFile } from 'node:fs/promises';
import { createGradedFixtureClass, FIXTURE_PEOPLE, readRosterFixture } from '../../support/sheets';
import { generateEmail } from '../../support/users';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a lecturer saves their Blackboard export with the scores filled in', async ({
  server,
  openApp,
}) => {
  const people = FIXTURE_PEOPLE.slice(0, 2).map((person) => ({
    ...person,
    email: generateEmail(),
  }));
  const { lecturer, forum } = await createGradedFixtureClass(server, [91], people);
  const fileName = 'blackboard-gradebook.xls';
  const content = readRosterFixture(fileName);

  const page = await openApp(lecturer, `/forums/${forum.id}/gradebook`);
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('menuitem', { name: 'Fill in my campus gradebook' }).click();
  await chooseFile(page, 'Choose file', {
    fileName,
    mimeType: 'application/vnd.ms-excel',
    content,
  });
  await expect(page.getByText("Sam O'Neil")).toBeVisible();
  await page.getByRole('button', { name: 'Fill in scores' }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save file' }).click();

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe(fileName);
  expect(await readFile(await download.path(), 'utf16le')).toBe(
    content.toString('utf16le').replace('87.00', '91'),
  );
});
