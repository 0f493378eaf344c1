import { addMembers, createForum } from '../../support/forums';
import { castVote } from '../../support/surveys';
import { createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('a member posts a survey, votes in the feed and sees a later vote arrive', async ({
  server,
  openApp,
}) => {
  const [author, member] = [await createStudent(server), await createStudent(server)];
  const forum = await createForum(author);
  await addMembers(author, forum, member);

  const page = await openApp(author, `/forums/${forum.id}/compose`);
  await page.getByRole('radio', { name: 'Survey' }).click();
  await page.getByLabel('Question').fill('Which days suit you?');
  await page.getByLabel('Option 1').fill('Monday');
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('Tuesday');
  await page.getByRole('button', { name: 'Add option' }).click();
  await expect(page.getByRole('textbox', { name: 'Option 3' })).toBeFocused();
  await page.keyboard.insertText('Friday');
  await page.getByRole('switch', { name: 'Allow several choices' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Vote' }).click();
  await expect(page.getByText('1 voter')).toBeVisible();

  const { body: feed } = await member.get(`/forums/${forum.id}/posts`);
  await castVote(member, feed.items[0], 'Friday');
  await expect(page.getByRole('checkbox', { name: 'Tuesday, 1 vote, 50%' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Friday, 2 votes, 100%' })).toBeChecked();
});
