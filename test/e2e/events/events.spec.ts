import { createEvent } from '../../support/events';
import { addMembers, createForum } from '../../support/forums';
import { createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

async function setUpForum(server) {
  const author = await createStudent(server, 'Diego Castro');
  const member = await createStudent(server, 'Noor Patel');
  const forum = await createForum(author);
  await addMembers(author, forum, member);
  return { author, member, forum };
}

test('an event scheduled in one time zone is shown in the reader’s', async ({
  server,
  openApp,
}) => {
  const { author, member, forum } = await setUpForum(server);
  const berlinPage = await openApp(author, `/forums/${forum.id}/compose`);
  await berlinPage.getByRole('radio', { name: 'Event' }).click();
  await berlinPage.getByLabel('Title').fill('Hack night');
  await berlinPage.getByLabel('Starts').fill('2099-01-13T17:00');
  await berlinPage.getByLabel('Ends').fill('2099-01-13T19:00');
  await berlinPage.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(berlinPage.getByText('Tue 13 Jan 2099, 17:00–19:00')).toBeVisible();

  const kolkataPage = await openApp(member, `/forums/${forum.id}`, { timezoneId: 'Asia/Kolkata' });
  await expect(kolkataPage.getByText('Tue 13 Jan 2099, 21:30–23:30')).toBeVisible();
});

test('the organiser sees who is going without a refresh', async ({ server, openApp }) => {
  const { author, member, forum } = await setUpForum(server);
  const post = await createEvent(author, forum);
  const authorPage = await openApp(author, `/posts/${post.id}`);
  await expect(authorPage.getByText('Nobody')).toBeVisible();

  const memberPage = await openApp(member, `/posts/${post.id}`);
  await memberPage.getByRole('radio', { name: 'Going', exact: true }).click();
  await authorPage.getByRole('button', { name: /1 person/ }).click();
  await expect(authorPage.getByText('Noor Patel')).toBeVisible();
});
