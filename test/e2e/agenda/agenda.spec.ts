import { readCalendarFeed } from '../../support/agenda';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { expect, test } from '../support/fixtures';

test('the agenda follows an extension and a hand-in without a refresh', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const page = await openApp(student, '/home');
  await expect(page.getByText('Next: Problem set 4')).toBeVisible();
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText('To do', { exact: true })).toBeVisible();

  await grantExtension(lecturer, post, student, { dueAt: '2099-01-13T16:00:00.000Z' });
  await expect(page.getByText('Extended to Tue 13 Jan 2099, 17:00')).toBeVisible();
  await handInAnswer(student, post);
  await expect(page.getByText('Handed in', { exact: true })).toBeVisible();
});

test('a calendar link works until it is turned off', async ({ server, openApp }) => {
  const { student } = await createClassWithAssignment(server);
  const page = await openApp(student, '/agenda');
  await page.getByRole('button', { name: 'Add to my calendar' }).click();
  await page.getByRole('button', { name: 'Create my link' }).click();
  const { pathname } = new URL(await page.getByText(/agenda\.ics$/).innerText());
  expect(await readCalendarFeed(server, pathname)).toMatchObject([
    { summary: 'Due: Problem set 4 (Algorithms)' },
  ]);

  await page.getByRole('button', { name: 'Turn off this link' }).click();
  await page.getByRole('button', { name: 'Turn off', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create my link' })).toBeVisible();
  expect((await server.signedOut.get(pathname)).status).toBe(404);
});
