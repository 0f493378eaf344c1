import { getTimeInDays } from '../../support/assignments';
import { castVote, createForumWithSurvey, getSurvey, getVoteCounts } from '../../support/surveys';
import { expect, test } from '../support/fixtures';

test('acceptance 7: survey voting', async ({ server, openApp }) => {
  const { voter, post } = await createForumWithSurvey(server);

  const page = await openApp(voter, `/posts/${post.id}`);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByRole('radio', { name: 'Yes, 1 vote, 100%' })).toBeChecked();
  await page.getByRole('radio', { name: 'No' }).click();

  await expect
    .poll(async () => getVoteCounts(await getSurvey(voter, post)))
    .toEqual({ Yes: 0, No: 1 });
  await expect(page.getByRole('radio', { name: 'No', checked: true })).toContainText('1 · 100%');
  await expect(page.getByRole('radio', { name: 'Yes' })).toContainText('0 · 0%');
  await expect(page.getByText('1 voter')).toBeVisible();
});

test('acceptance 8: survey close', async ({ server, openApp }) => {
  const closesAt = getTimeInDays(1);
  const { voter, otherMember, post } = await createForumWithSurvey(server, { closesAt });
  await castVote(otherMember, post, 'No');

  const page = await openApp(voter, `/posts/${post.id}`);
  await expect(page.getByText(/^Choose one/)).toBeVisible();
  server.clock.freezeAt(closesAt);
  await page.getByRole('radio', { name: 'Yes' }).click();

  await expect(page.getByText('Survey closed')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Yes, 0 votes, 0%' })).not.toBeChecked();
});
