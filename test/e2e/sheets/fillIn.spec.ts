import { createGradedFixtureClass, FIXTURE_PEOPLE, readRosterFixture } from '../../support/sheets';
import { generateEmail } from '../../support/users';
import { pressButton } from '../support/controls';
import { captureDownload, chooseFile } from '../support/files';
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
  const download = await captureDownload(page, () => pressButton(page, 'Save file'));

  expect(download.fileName).toBe(fileName);
  expect(download.content.toString('utf16le')).toBe(
    content.toString('utf16le').replace('87.00', '91'),
  );
});
