import type { Page } from '@playwright/test';
import { createClassWithAssignment } from '../../support/assignments';
import { createForum } from '../../support/forums';
import { createComment, createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { submitSignIn, waitForStoredText } from '../support/accounts';
import { expect, test } from '../support/fixtures';

async function openSecondTab(page: Page, path: string) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(`/app${path}`);
  return secondTab;
}

test('the app opens with no network and shows what was read', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const forum = await createForum(student);
  const comment = await createComment(student, await createPost(student, forum));
  const page = await openApp(student, '/', { serviceWorkers: 'allow' });
  async function openComments() {
    await page.getByText(forum.name).click();
    await page.getByRole('button', { name: '1 comment' }).click();
    await expect(page.getByText(comment.body)).toBeVisible();
  }
  await openComments();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await waitForStoredText(page, comment.body);

  await page.context().setOffline(true);
  const response = await page.goto('/app/home');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await openComments();
});

test('an answer refused with a 401 is back after signing in', async ({ server, openApp }) => {
  const { student, post } = await createClassWithAssignment(server);
  const page = await openApp(student, `/posts/${post.id}/answer`);
  const text = 'Relax it. '.repeat(300);
  await page.getByLabel('Your answer').fill(text);
  // If the session ended earlier, the socket or a refetch could get the 401 before Submit does.
  await page.route(
    `${server.url}/posts/${post.id}/answer`,
    async (route) => {
      await server.db.models.Session.destroy({ where: { userId: student.id } });
      await route.continue();
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: 'Submit' }).click();
  await submitSignIn(page, student);

  await expect(page.getByLabel('Your answer')).toHaveValue(text);
  await expect(page.getByText(/not handed in/i)).toBeVisible();
});

test('two tabs continue one draft and post it once', async ({ server, openApp }) => {
  const student = await createStudent(server);
  const path = `/forums/${(await createForum(student)).id}/compose`;
  const firstTab = await openApp(student, path);
  const secondTab = await openSecondTab(firstTab, path);
  await expect(secondTab.getByLabel('Text')).toBeVisible();

  await firstTab.getByLabel('Text').pressSequentially('Meet in room 2');
  await expect(secondTab.getByLabel('Text')).toHaveValue('Meet in room 2');
  await secondTab.getByLabel('Text').pressSequentially(' at noon');
  await expect(firstTab.getByLabel('Text')).toHaveValue('Meet in room 2 at noon');

  await firstTab.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(secondTab.getByLabel('Text')).toHaveValue('');
});

test('a change of account applies to every tab', async ({ server, openApp }) => {
  const firstTab = await openApp(await createStudent(server), '/profile');
  const secondTab = await openSecondTab(firstTab, '/home');
  await expect(secondTab.getByRole('tab', { name: 'Home' })).toBeVisible();
  const nextUser = await createStudent(server, 'Amira Benali');
  const forum = await createForum(nextUser);

  await firstTab.getByRole('button', { name: 'Sign out' }).click();
  await expect(secondTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await submitSignIn(firstTab, nextUser);

  await expect(secondTab.getByText(forum.name)).toBeVisible();
});

test('closing the tab asks about a form that has no draft', async ({ server, openApp }) => {
  const page = await openApp(await createStudent(server), '/create/discussion');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.pressSequentially('Chess');

  const pendingDialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await pendingDialog).dismiss();

  await expect(nameField).toHaveValue('Chess');
});
