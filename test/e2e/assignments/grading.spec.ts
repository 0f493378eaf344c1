import {
  createClassWithAssignment,
  getOwnAnswer,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { addCoLecturer } from '../../support/forums';
import { createLecturer } from '../../support/users';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';

test('the second teacher to save sees the first grade, keeps their feedback and chooses', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  const coLecturer = await createLecturer(server, 'Tom Whitaker');
  await addCoLecturer(lecturer, forum, coLecturer);
  const answer = await handInAnswer(student, post);

  const page = await openApp(
    coLecturer,
    `/posts/${post.id}/answers?answerId=${answer.id}`,
    WIDE_WINDOW,
  );
  const answerRow = page.getByRole('button', { name: student.name });
  const scoreField = page.getByRole('textbox', { name: 'Score' });
  await scoreField.fill('55');
  await page.getByLabel('Feedback').fill('Check the bound in 2b.');
  await gradeAnswer(lecturer, answer, { score: 70 });
  // Whether or not the live update has arrived yet, this must not replace the 70.
  await scoreField.press('Enter');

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

test('a teacher grades by keyboard alone, and reads a source file on the way', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  const source = await uploadFile(student, {
    fileName: 'page.html',
    mimeType: 'text/html',
    content: '<h1>Größe</h1>',
  });
  const firstAnswer = await handInAnswer(classmate, post);
  await handInAnswer(student, post, { attachmentIds: [source.id] });
  const page = await openApp(
    lecturer,
    `/posts/${post.id}/answers?filter=toGrade&answerId=${firstAnswer.id}`,
    WIDE_WINDOW,
  );
  const scoreField = page.getByRole('textbox', { name: 'Score' });

  await expect(page.getByRole('button', { name: 'Save and next' })).toBeVisible();
  await expect(scoreField).toBeFocused();
  await page.keyboard.type('120\n');
  await expect(page.getByText('Score must be 0–100')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Preview of page.html')).toContainText('<h1>Größe</h1>');
  await expect(scoreField).toBeFocused();
  await page.keyboard.type('85');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Clear.\nCheck 2b.');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByLabel('Scores 80 to 89: 1 answer')).toBeVisible();
  expect((await getOwnAnswer(classmate, post)).score).toBe(12);
  expect((await getOwnAnswer(student, post)).feedback).toBe('Clear.\nCheck 2b.');
});

test('typing a search keeps the focus and saves no grade', async ({ server, openApp }) => {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  const answer = await handInAnswer(student, post);
  await handInAnswer(classmate, post);
  const page = await openApp(
    lecturer,
    `/posts/${post.id}/answers?answerId=${answer.id}`,
    WIDE_WINDOW,
  );
  await page.getByRole('textbox', { name: 'Score' }).fill('55');
  await page.getByRole('searchbox').pressSequentially(classmate.name);

  await expect(page.getByRole('button', { name: student.name })).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: classmate.name })).toBeVisible();
  expect((await getOwnAnswer(student, post)).score).toBeNull();
});

test('the grade form stays in view under a long answer', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const answer = await handInAnswer(student, post, { text: 'A step of the proof.\n'.repeat(200) });
  const page = await openApp(
    lecturer,
    `/posts/${post.id}/answers?answerId=${answer.id}`,
    WIDE_WINDOW,
  );
  await expect(page.getByRole('textbox', { name: 'Score' })).toBeInViewport();
  await expect(page.getByText(/^Received/)).toBeInViewport();
});

test('a PDF is previewed only if the browser has a viewer', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const pdf = await uploadFile(student);
  const answer = await handInAnswer(student, post, { attachmentIds: [pdf.id] });
  const page = await openApp(lecturer, `/posts/${post.id}/answers/${answer.id}`, WIDE_WINDOW);
  // Full Chromium has a viewer, and the headless shell has none.
  const hasPdfViewer = await page.evaluate(() => navigator.pdfViewerEnabled);
  const expectedUrls = hasPdfViewer
    ? [expect.stringContaining(`/attachments/${pdf.id}/signed/`)]
    : [];

  await expect(page.getByRole('button', { name: `Open ${pdf.fileName}` })).toBeVisible();
  // A frame that the content policy blocks has an error page's URL instead.
  await expect
    .poll(() =>
      page
        .mainFrame()
        .childFrames()
        .map((frame) => frame.url()),
    )
    .toEqual(expectedUrls);
});
