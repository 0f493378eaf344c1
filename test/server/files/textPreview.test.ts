import { MAX_TEXT_PREVIEW_BYTES } from '@quadside/rules/files/textPreview';
import { expect, test } from 'vitest';
import { createClassWithAssignment, handInAnswer } from '../../support/assignments';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const student = await createStudent(server);
const SOURCE = '# Die Größe der Liste wird zuerst geprüft\nprint(len(items))\n';

async function requestPreview(content) {
  const { id } = await uploadFile(student, {
    fileName: 'sort.py',
    mimeType: 'text/plain',
    content,
  });
  return student.get(`/attachments/${id}/text`);
}

test.each([
  ['UTF-8', Buffer.from(SOURCE)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${SOURCE}`)],
  ['UTF-16', Buffer.from(`\uFEFF${SOURCE}`, 'utf16le')],
  ['Windows-1252', Buffer.from(SOURCE, 'latin1')],
])('a source file in %s is decoded', async (_encoding, content) => {
  expect((await requestPreview(content)).body).toEqual({ text: SOURCE, isTruncated: false });
});

test.each(['', 'x', 'x = 1\n', 'π = 3\n'])(
  'the short file %j is returned unchanged',
  async (text) => {
    expect((await requestPreview(text)).body).toEqual({ text, isTruncated: false });
  },
);

test('English prose in UTF-8 keeps its only accent', async () => {
  const text = `${'The invariant holds at the start and at the end of the loop. '.repeat(20)}Voilà.`;
  expect((await requestPreview(text)).body.text).toBe(text);
});

test('a long file is truncated, even inside a character', async () => {
  const { body } = await requestPreview('作'.repeat(MAX_TEXT_PREVIEW_BYTES));
  expect(body.isTruncated).toBe(true);
  expect(body.text.match(/^作*/)[0]).toHaveLength(Math.floor(MAX_TEXT_PREVIEW_BYTES / 3));
});

test('a binary file is refused', async () => {
  const { status, body } = await requestPreview((await createSamplePhoto()).content);
  expect([status, body.error.code]).toEqual([415, 'fileIsNotText']);
});

test('a classmate cannot preview an answer’s file while the assignment is open', async () => {
  const course = await createClassWithAssignment(server);
  const { id } = await uploadFile(course.student, {
    fileName: 'sort.py',
    mimeType: 'text/plain',
    content: SOURCE,
  });
  await handInAnswer(course.student, course.post, { attachmentIds: [id] });
  expect((await course.classmate.get(`/attachments/${id}/text`)).status).toBe(404);
});
