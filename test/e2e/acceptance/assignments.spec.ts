import {
  createClassWithAssignment,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { SAMPLE_PDF } from '../../support/files';
import { readBrowserStorage } from '../support/accounts';
import { attachFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('acceptance 4: answer visibility while open', async ({ server, openApp }) => {
  const { student, classmate, post } = await createClassWithAssignment(server);

  const authorPage = await openApp(student, `/posts/${post.id}`);
  await authorPage.getByRole('button', { name: 'Write answer' }).click();
  await authorPage.getByLabel('Your answer').fill('Use Bellman–Ford.');
  await attachFile(authorPage, SAMPLE_PDF);
  await authorPage.getByRole('button', { name: 'Submit' }).click();
  await expect(authorPage.getByText(/^Received .* · 1 file$/)).toBeVisible();

  const page = await openApp(classmate, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'Classmates’ answers' }).click();
  await expect(page.getByRole('heading', { name: 'Available after the deadline' })).toBeVisible();
  await expect(page.getByText('Use Bellman–Ford.')).toHaveCount(0);
});

test('acceptance 5: answer visibility after end', async ({ server, openApp }) => {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  const answer = await handInAnswer(student, post, { text: 'Use Bellman–Ford.' });
  await gradeAnswer(lecturer, answer, { score: 87, feedback: 'Elegant proof' });

  const lecturerPage = await openApp(lecturer, `/posts/${post.id}`);
  await lecturerPage.getByRole('button', { name: 'End now' }).click();
  await lecturerPage.getByRole('dialog').getByRole('button', { name: 'End now' }).click();
  await expect(lecturerPage.getByText('Ended', { exact: true })).toBeVisible();

  const page = await openApp(classmate, `/posts/${post.id}`);
  const responseBodies = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'xhr') responseBodies.push(response.text());
  });
  await page.getByRole('button', { name: 'Classmates’ answers' }).click();
  const answerResponse = page.waitForResponse(`${server.url}/answers/${answer.id}`);
  await page.getByRole('button', { name: student.name }).click();
  await answerResponse;
  await expect(page.getByRole('heading', { name: student.name })).toBeVisible();
  await expect(page.getByText('Use Bellman–Ford.').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('87')).toHaveCount(0);

  const storage = await readBrowserStorage(page);
  page.removeAllListeners('response');
  const receivedText = [storage, ...(await Promise.all(responseBodies))].join('\n');
  expect(receivedText).toContain('Use Bellman–Ford.');
  expect(receivedText).not.toMatch(/Elegant proof|score\W+87/);
});

test('acceptance 6: lecturer grading', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await handInAnswer(student, post);

  const page = await openApp(lecturer, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'Answers (1)' }).click();
  await page.getByRole('button', { name: student.name }).click();
  await page.getByRole('textbox', { name: 'Score' }).fill('120');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Score must be 0–100')).toBeVisible();
  expect((await getOwnAnswer(student, post)).score).toBeNull();

  await page.getByRole('textbox', { name: 'Score' }).fill('92');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(`Saved by ${lecturer.name}`)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: student.name })).toContainText('92 / 100');
});
