import {
  addMembers,
  createClass,
  createForum,
  getForum,
  joinByCode,
  leaveForum,
} from '../../support/forums';
import { createPost } from '../../support/posts';
import { createLecturer, createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('a loosely typed code makes one request, which can be withdrawn', async ({
  server,
  openApp,
}) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  await server.db.models.Forum.update({ joinCode: 'K7MP4X' }, { where: { id: forum.id } });
  const page = await openApp(await createStudent(server));

  for (let attempt = 0; attempt < 2; attempt++) {
    await page.getByRole('button', { name: 'Join by code' }).click();
    await page.getByRole('textbox', { name: 'Join code' }).fill(' k7m p4x');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Request pending' })).toBeVisible();
    await page.getByRole('button', { name: 'Back to Home' }).click();
  }
  expect((await getForum(lecturer, forum)).requestCount).toBe(1);

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('No classes or forums yet')).toBeVisible();
});

test('a forum joined from search shows new posts as unread until it is opened', async ({
  server,
  openApp,
}) => {
  const owner = await createLecturer(server);
  const forum = await createForum(owner, { name: 'Café Économie' });
  const page = await openApp(await createStudent(server));

  await page.getByRole('searchbox').fill('cafe eco');
  await page.getByRole('button', { name: 'Join Café Économie' }).click();
  await expect(page.getByRole('tab', { name: 'Posts' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Joined')).toBeVisible();

  await createPost(owner, forum, { body: 'We meet on Friday' });
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByLabel('1 unread post').click();
  await expect(page.getByLabel('1 unread post')).toHaveCount(0);
});

test('an owner finds a member and removes them', async ({ server, openApp }) => {
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  await addMembers(lecturer, forum, await createStudent(server, 'José Núñez'));
  const page = await openApp(lecturer, `/forums/${forum.id}?tab=members`);
  const ownName = page.getByText(/^Mara Okafor\s*\(you\)$/);
  await expect(ownName).toBeVisible();

  await page.getByRole('searchbox').fill('nunez');
  await expect(ownName).toHaveCount(0);
  await page.getByRole('button', { name: 'Options for José Núñez' }).click();
  await page.getByRole('menuitem', { name: 'Remove from class' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No members found')).toBeVisible();
  await expect(page.getByText('CS 201 · 1 member')).toBeVisible();
});

test('a leaving owner replaces the named successor', async ({ server, openApp }) => {
  const owner = await createLecturer(server);
  const earliestMember = await createStudent(server, 'Jun Lindqvist');
  const chosenMember = await createStudent(server, 'Amira Benali');
  const forum = await createForum(owner);
  await addMembers(owner, forum, earliestMember, chosenMember);
  const page = await openApp(owner, `/forums/${forum.id}`);

  await page.getByRole('button', { name: 'Forum options' }).click();
  await page.getByRole('menuitem', { name: 'Leave forum' }).click();
  await page.getByRole('button', { name: 'Jun Lindqvist' }).click();
  await page.getByRole('button', { name: 'Amira Benali' }).click();
  await page.getByRole('button', { name: 'Leave forum' }).click();

  await expect(page.getByText('No classes or forums yet')).toBeVisible();
  expect((await getForum(chosenMember, forum)).ownerId).toBe(chosenMember.id);
});

test('a teacher is shown a lecturer who joined, and makes them co-lecturer', async ({
  server,
  openApp,
}) => {
  const teacher = await createLecturer(server);
  const newLecturer = await createLecturer(server, 'Olena Koval');
  const forum = await createClass(teacher, { visibility: 'public' });
  await joinByCode(newLecturer, forum);
  const page = await openApp(teacher);

  await page.getByRole('button', { name: 'New lecturer' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Make co-lecturer' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Make co-lecturer' }).click();

  await expect(page.getByText('Lecturers who joined')).toHaveCount(0);
  expect((await getForum(newLecturer, forum)).membership.teaches).toBe(true);
});

test('a member who becomes the last one while leaving must confirm the deletion', async ({
  server,
  openApp,
}) => {
  const owner = await createLecturer(server);
  const member = await createStudent(server);
  const forum = await createForum(owner);
  await addMembers(owner, forum, member);
  const page = await openApp(member, `/forums/${forum.id}/leave`, {
    // Without live events, the page learns of the owner's exit only from the server's refusal.
    preparePage: (newPage) => newPage.routeWebSocket(/socket\.io/, () => {}),
  });
  await expect(page.getByText('Your posts stay in it')).toBeVisible();

  await leaveForum(owner, forum);
  await page.getByRole('button', { name: 'Leave forum' }).click();
  await page.getByRole('button', { name: 'Leave and delete' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No classes or forums yet')).toBeVisible();
  expect(await server.db.models.Forum.findByPk(forum.id)).toBeNull();
});
