import { createClassWithAssignment } from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { addMembers } from '../../support/forums';
import { createForumWithSurvey } from '../../support/surveys';
import { createStudent } from '../../support/users';
import { pressButton } from '../support/controls';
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
