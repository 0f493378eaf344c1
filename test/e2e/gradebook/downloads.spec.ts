import { unzipSync } from 'fflate';
import { createClassWithAssignment, gradeAnswer, handInAnswer } from '../../support/assignments';
import { chooseMenuItem, pressButton } from '../support/controls';
import { captureDownload } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a teacher saves the gradebook as CSV', async ({ server, openApp }) => {
  const { lecturer, student, forum, post } = await createClassWithAssignment(server);
  await gradeAnswer(lecturer, await handInAnswer(student, post), { score: 85 });
  const page = await openApp(lecturer, `/forums/${forum.id}`);
  await chooseMenuItem(page, 'Class options', 'Gradebook');
  const download = await captureDownload(page, () =>
    chooseMenuItem(page, 'Export grades', 'Download as CSV'),
  );

  expect(download.fileName).toBe('Algorithms gradebook.csv');
  expect(download.content.toString()).toContain(`${student.email},,85,85`);
});

test('a teacher saves all answers as a ZIP', async ({ server, openApp }) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await handInAnswer(student, post);
  const page = await openApp(lecturer, `/posts/${post.id}/answers`);
  const download = await captureDownload(page, () => pressButton(page, 'Download all answers'));

  const entries = unzipSync(download.content);

  expect(Object.keys(entries)).toEqual([`${student.name} (${student.email})/Typed answer.txt`]);
});
