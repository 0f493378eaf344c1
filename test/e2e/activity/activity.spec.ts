import { getUnsubscribeUrl, listMails } from '../../support/activity';
import { createClassWithAssignment, updateAssignment } from '../../support/assignments';
import { expect, test } from '../support/fixtures';

test('the bell lists a moved due time in the reader’s zone, and opens its assignment', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const page = await openApp(student);
  await expect(page.getByRole('button', { name: 'Activity, 2 new items' })).toBeVisible();

  await updateAssignment(lecturer, post, { dueAt: '2099-07-01T16:00:59.999Z' });
  await page.getByRole('button', { name: 'Activity, 3 new items' }).click();
  await expect.poll(async () => (await student.get('/activity/unseen')).body.items).toEqual([]);

  await page.getByRole('button', { name: /has moved.*Due Wed 1 Jul 2099, 18:00/ }).click();
  await expect(page).toHaveURL(`/app/posts/${post.id}`);
});

test('a mail’s link unsubscribes without signing in', async ({ server, openApp }) => {
  const { student } = await createClassWithAssignment(server);
  const [mail] = await listMails(server, student);
  const mailPage = await openApp(null);
  await mailPage.goto(getUnsubscribeUrl(mail));
  await mailPage.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(mailPage.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();

  const profilePage = await openApp(student, '/profile');
  await expect(profilePage.getByRole('switch', { name: 'Email what I miss' })).not.toBeChecked();
});
