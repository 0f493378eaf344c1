import { buffer, text } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { createClassWithAssignment, gradeAnswer, handInAnswer } from '../../support/assignments';
import { expect, test } from '../support/fixtures';

test('a teacher saves the gradebook as CSV', async ({ server, openApp }) => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 85 });
  const page = await openApp(lecturer, `/forums/${forum.id}`);
  await page.getByRole('button', { name: 'Class options' }).click();
  await page.getByRole('menuitem', { name: 'Gradebook' }).click();
  await page.getByRole('button', { name: 'Export grades' }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Download as CSV' }).click();
  const download = await pendingDownload;

  expect(download.suggestedFilename()).toBe('Algorithms gradebook.csv');
  expect(await text(await download.createReadStream())).toContain(`${student.email},,85,85`);
});

test('a teacher saves all answers as a ZIP', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await handInAnswer(student, post);
  const page = await openApp(lecturer, `/posts/${post.id}/answers`);
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download all answers' }).click();
  const download = await pendingDownload;
  const entries = unzipSync(await buffer(await download.createReadStream()));

  expect(Object.keys(entries)).toEqual([`${student.name} (${student.email})/Typed answer.txt`]);
});
