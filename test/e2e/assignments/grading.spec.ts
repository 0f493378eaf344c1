import {
  createClassWithAssignment,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { addCoLecturer } from '../../support/forums';
import { createLecturer } from '../../support/users';
import { expect, test } from '../support/fixtures';

test('the second teacher to save sees the first grade, keeps their feedback and chooses', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  await addCoLecturer(lecturer, forum, coLecturer);
  const answer = await handInAnswer(student, post);

  const page = await openApp(coLecturer, `/posts/${post.id}/answers?answerId=${answer.id}`, {
    viewport: { width: 1280, height: 800 },
  });
  const answerRow = page.getByRole('button', { name: student.name });
  await page.getByLabel('Score').fill('55');
  await page.getByLabel('Feedback').fill('Check the bound in 2b.');
  await gradeAnswer(lecturer, answer, { score: 70 });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(`${lecturer.name} saved a different grade`)).toBeVisible();
  await expect(answerRow).toContainText('70 / 100');
  await expect(page.getByLabel('Feedback')).toHaveValue('Check the bound in 2b.');
  expect((await getOwnAnswer(student, post)).score).toBe(70);

  await page.getByRole('button', { name: 'Save mine' }).click();
  await expect(answerRow).toContainText('55 / 100');
  expect(await getOwnAnswer(student, post)).toMatchObject({
    score: 55,
    feedback: 'Check the bound in 2b.',
    gradedBy: { id: coLecturer.id },
  });
});
