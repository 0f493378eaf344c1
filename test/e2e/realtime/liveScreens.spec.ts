import {
  createClassWithAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { createComment, createPost } from '../../support/posts';
import { expect, test } from '../support/fixtures';

test('a new post waits behind a pill and moves no row', async ({ server, openApp }) => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  const page = await openApp(student, `/forums/${forum.id}`);
  const firstRow = page.getByText('Solve exercises');
  const expectedBox = await firstRow.boundingBox();
  // A slow socket handshake is followed by a refetch, which would include the new post.
  await page.waitForLoadState('networkidle');

  await createPost(lecturer, forum, { body: 'We meet in room 4 today.' });
  const pill = page.getByRole('button', { name: '1 new post' });
  await expect(pill).toBeVisible();
  expect(await firstRow.boundingBox()).toEqual(expectedBox);

  await pill.click();
  await expect(page.getByText('We meet in room 4 today.').filter({ visible: true })).toBeVisible();
});

test('an open assignment follows its answers, its end and its grade', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const lecturerPage = await openApp(lecturer, `/posts/${post.id}`);
  await expect(lecturerPage.getByText('Answers (0)')).toBeVisible();
  const answer = await handInAnswer(student, post);
  await expect(lecturerPage.getByText('Answers (1)')).toBeVisible();

  const studentPage = await openApp(student, `/posts/${post.id}`);
  await expect(studentPage.getByText('Available after the deadline')).toBeVisible();
  await endAssignment(lecturer, post);
  await expect(studentPage.getByText('Available after the deadline')).toHaveCount(0);
  await gradeAnswer(lecturer, answer, { score: 87 });
  await expect(studentPage.getByText('87 / 100')).toBeVisible();
});

test('a dropped socket reconnects and catches up', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const page = await openApp(student, `/posts/${post.id}`);
  await expect(page.getByText('Comments · 0')).toBeVisible();
  await createComment(lecturer, post, 'Before the drop');
  await expect(page.getByText('Comments · 1')).toBeVisible();

  server.services.socketServer.disconnectSockets(true);
  await createComment(lecturer, post, 'During the drop');
  await expect(page.getByText('During the drop')).toBeVisible();
  await expect(page.getByText('Comments · 2')).toBeVisible();
});
