import { createClassWithAssignment } from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { addMembers } from '../../support/forums';
import { createQuestion } from '../../support/questions';
import { createForumWithSurvey } from '../../support/surveys';
import { createStudent } from '../../support/users';
import { getButton, getField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 480 } };
const LONG_WORD = 'W'.repeat(80);

test('a survey option without spaces wraps', async ({ server, openApp }) => {
  const { voter, post } = await createForumWithSurvey(server, { options: [LONG_WORD, 'No'] });
  const page = await openApp(voter, `/posts/${post.id}`, SMALL_PHONE);
  await expect(page.getByText(LONG_WORD)).toBeInViewport({ ratio: 1 });
});

test('a dialog with a long message keeps its buttons in view', async ({ server, openApp }) => {
  const { lecturer, forum, post } = await createClassWithAssignment(server);
  for (let index = 0; index < 5; index++) {
    const student = await createStudent(server, LONG_WORD);
    await addMembers(lecturer, forum, student);
    await grantExtension(lecturer, post, student);
  }
  const page = await openApp(lecturer, `/posts/${post.id}`, SMALL_PHONE);
  await pressButton(page, 'End now');
  await expect(page.getByText('End this assignment now?')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
});

test('a row of chips opens at the chosen one', async ({ server, openApp }) => {
  const { lecturer, post } = await createClassWithAssignment(server);
  const page = await openApp(lecturer, `/posts/${post.id}/answers?filter=missing`, SMALL_PHONE);
  await expect(page.getByRole('radio', { name: 'Missing' })).toBeInViewport({ ratio: 0.9 });
});

test('a reply and its mentions fit the height above a keyboard', async ({ server, openApp }) => {
  const { student, forum } = await createClassWithAssignment(server);
  const question = await createQuestion(student, forum);
  const viewport = { width: 320, height: 260 };
  const page = await openApp(student, `/posts/${question.id}`, { viewport });
  await getField(page, 'Add a comment').pressSequentially('`x` @');
  await expect(getButton(page, /^Mention /).first()).toBeInViewport({ ratio: 0.9 });
  await expect(getField(page, 'Add a comment')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Back')).toBeInViewport({ ratio: 1 });
});

test('an open menu stays in view when the window narrows', async ({ server, openApp }) => {
  const { student, post } = await createClassWithAssignment(server);
  const viewport = { width: 1280, height: 720 };
  const page = await openApp(student, `/posts/${post.id}`, { viewport });
  await pressButton(page, 'Post options');
  const firstItem = page.getByRole('menuitem').first();
  await firstItem.waitFor();
  await page.setViewportSize(SMALL_PHONE.viewport);
  await expect(firstItem).toBeInViewport({ ratio: 1 });
});
