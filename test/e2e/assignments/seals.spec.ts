import { MINUTE_MS } from '@quadside/rules/common/durations';
import { createClassWithAssignment, endAssignment, getOwnAnswer } from '../../support/assignments';
import { SAMPLE_PDF } from '../../support/files';
import { describeFile } from '../../support/seals';
import { chooseFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('an upload that outlasts the deadline and a restart counts as on time', async ({
  server,
  openApp,
}) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  const page = await openApp(student, `/posts/${post.id}/answer`);
  let isUploadStalled = true;
  await page.route('**/attachments', (route) => (isUploadStalled ? undefined : route.continue()));

  await chooseFile(page, 'Add file', SAMPLE_PDF);
  await expect(page.getByText(SAMPLE_PDF.fileName)).toBeVisible();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Time secured, uploading')).toBeVisible();

  await endAssignment(lecturer, post);
  server.clock.advanceBy(10 * MINUTE_MS);
  isUploadStalled = false;
  await page.reload();

  await page.getByRole('button', { name: 'Receipt' }).click();
  await expect(page.getByText(describeFile(SAMPLE_PDF).sha256)).toBeVisible();
  expect((await getOwnAnswer(student, post)).late).toBe(false);
});
