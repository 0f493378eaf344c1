import { strFromU8, unzipSync } from 'fflate';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { SAMPLE_PDF, uploadFile } from '../../support/files';
import { pressButton } from '../support/controls';
import { captureDownload } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a student downloads their data from the profile', async ({ server, openApp }) => {
  const { student, post } = await createClassWithAssignment(server);
  await handInAnswer(student, post, { attachmentIds: [(await uploadFile(student)).id] });
  const page = await openApp(student, '/profile');
  const download = await captureDownload(page, () => pressButton(page, /Download my data/));

  const entries = unzipSync(download.content);
  const [answer] = JSON.parse(strFromU8(entries['answers.json']));
  expect(download.fileName).toBe('My Quadside data.zip');
  expect(Buffer.from(entries[answer.files[0]])).toEqual(SAMPLE_PDF.content);
});
