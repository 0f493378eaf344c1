import { createClassWithAssignment, getOwnAnswer } from '../../support/assignments';
import { addMembers, createClass } from '../../support/forums';
import { createLecturer, createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

const NOON = '2027-03-29T12:00:59.999Z';

test('a due time picked before the clocks change is right in every time zone', async ({
  server,
  openApp,
}) => {
  server.clock.freezeAt('2027-03-01T09:00:00Z');
  const lecturer = await createLecturer(server);
  const student = await createStudent(server);
  const forum = await createClass(lecturer);
  await addMembers(lecturer, forum, student);

  const berlinPage = await openApp(lecturer, `/forums/${forum.id}/compose`, {
    preparePage: ({ clock }) => clock.setSystemTime('2027-03-01T09:00:00Z'),
  });
  await berlinPage.getByRole('radio', { name: 'Assignment' }).click();
  await berlinPage.getByLabel('Title').fill('Problem set 5');
  await berlinPage.getByLabel('Due').fill('2027-03-29T18:00');
  await berlinPage.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(berlinPage.getByText('Due Mon 29 Mar, 18:00 · 100 points')).toBeVisible();

  const [post] = (await student.get(`/forums/${forum.id}/posts`)).body.items;
  expect(post.assignment.dueAt).toBe('2027-03-29T16:00:59.999Z');

  const kolkataPage = await openApp(student, `/posts/${post.id}`, { timezoneId: 'Asia/Kolkata' });
  await expect(kolkataPage.getByText('Mon 29 Mar, 21:30')).toBeVisible();
});

test('a phone whose clock is past the deadline can still hand in', async ({ server, openApp }) => {
  server.clock.freezeAt('2027-03-29T11:50:00Z');
  const { student, post } = await createClassWithAssignment(server, { dueAt: NOON });
  const page = await openApp(student, `/posts/${post.id}/answer`, {
    preparePage: ({ clock }) => clock.setSystemTime('2027-03-29T13:50:00Z'),
  });

  await page.getByLabel('Your answer').fill('Just in time');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Handed in', { exact: true })).toBeVisible();
  expect(await getOwnAnswer(student, post)).toMatchObject({ text: 'Just in time', late: false });
});

test('a phone whose clock says yesterday is refused, and keeps its draft', async ({
  server,
  openApp,
}) => {
  server.clock.freezeAt('2027-03-29T11:50:00Z');
  const { student, post } = await createClassWithAssignment(server, { dueAt: NOON });
  const page = await openApp(student, `/posts/${post.id}/answer`, {
    preparePage: ({ clock }) => clock.setSystemTime('2027-03-28T12:02:00Z'),
  });
  await page.getByLabel('Your answer').fill('Two minutes late');

  // If the due time passed earlier, a refetch could close the editor before Submit is pressed.
  await page.route(`${server.url}/posts/${post.id}/answer`, (route) => {
    server.clock.freezeAt('2027-03-29T12:02:00Z');
    return route.continue();
  });
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('you can no longer hand in')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByText('Two minutes late')).toBeVisible();
  expect((await student.get(`/posts/${post.id}/answer`)).status).toBe(404);
});
