import { setUpClass } from '../../support/classes';
import { createQuestion, createReply } from '../../support/questions';
import { expect, test } from '../support/fixtures';

test('a student sees a similar question, and asks anonymously', async ({ server, openApp }) => {
  const { lecturer, student, classmate, forum } = await setUpClass(server);
  await createQuestion(lecturer, forum);
  const page = await openApp(student, `/forums/${forum.id}`);

  await page.getByRole('radio', { name: 'Unanswered' }).click();
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByLabel('Your question').fill('Can Dijkstra handle negative edges?');
  await expect(page.getByRole('button', { name: /Why does Dijkstra fail/ })).toBeVisible();
  await page.getByRole('switch', { name: /Anonymous to classmates/ }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('article').first()).toContainText('Anonymous to classmates');

  const classmatePage = await openApp(classmate, `/forums/${forum.id}`);
  const question = classmatePage.getByRole('article').filter({ hasText: 'negative edges' });
  await question.getByRole('checkbox', { name: 'Same question' }).click();
  await expect(question).toContainText('Anonymous');
  await expect(question).not.toContainText(student.user.name);
  await expect(page.getByRole('article').first()).toContainText('Same question · 1');
});

test('an endorsed reply rises to the top while the asker watches', async ({ server, openApp }) => {
  const { lecturer, student, classmate, forum } = await setUpClass(server);
  const question = await createQuestion(student, forum, { anonymous: true });
  await createReply(classmate, question, { body: 'No idea.' });
  const reply = await createReply(classmate, question);
  const askerPage = await openApp(student, `/posts/${question.id}`);
  await expect(askerPage.getByRole('article').nth(2)).toContainText(reply.body);
  const teacherPage = await openApp(lecturer, `/posts/${question.id}`);

  await teacherPage.getByRole('checkbox', { name: 'Endorse' }).nth(1).click();

  await expect(askerPage.getByRole('article').nth(1)).toContainText(
    `${reply.body}Endorsed by a lecturer`,
  );
  await expect(askerPage.getByText('Answered', { exact: true })).toBeVisible();
});
