import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { strFromU8, unzipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  createClassWithAssignment,
  handInAnswer,
} from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { addMembers } from '../../support/forums';
import { setStudentId } from '../../support/gradebook';
import { createLecturer, createStudent, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

/** The content of each file is its index in `fileNames`. */
async function handInFiles(student: TestUser, post: { id: string }, fileNames: string[]) {
  const files = await Promise.all(
    fileNames.map((fileName, index) =>
      uploadFile(student, { fileName, mimeType: 'text/plain', content: String(index) }),
    ),
  );
  return handInAnswer(student, post, { text: '', attachmentIds: files.map(({ id }) => id) });
}

async function downloadEntries(grader: TestUser, post: { id: string }) {
  const entries = unzipSync(await requireSuccess(grader.get(`/posts/${post.id}/answers.zip`)));
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}

/** Starts a download whose first file is read from the returned `storedContent`. */
async function startStalledDownload() {
  const { lecturer, student, classmate, post } = await createClassWithAssignment(server);
  await handInFiles(classmate, post, ['a.txt']);
  const file = await uploadFile(student);
  await handInAnswer(student, post, { attachmentIds: [file.id] });
  const storedContent = new PassThrough();
  const readFile = vi
    .spyOn(server.services.fileStore, 'readFile')
    .mockResolvedValueOnce(storedContent);
  onTestFinished(() => readFile.mockRestore());
  const { url } = await requireSuccess(lecturer.post(`/posts/${post.id}/answers.zip/link`));
  return { storedContent, student, file, response: await fetch(server.url + url) };
}

test('has a directory for each student, with the text and files of their latest version', async () => {
  const { lecturer, student, classmate, forum, post } = await createClassWithAssignment(server);
  await setStudentId(server, forum, student, '00417');
  await handInFiles(student, post, ['draft.txt']);
  await handInFiles(student, post, ['Решение 作业 №2.txt']);
  const emptyFile = await uploadFile(classmate, { fileName: '__init__.py', content: '' });
  await handInAnswer(classmate, post, { text: 'V − 1 😀', attachmentIds: [emptyFile.id] });

  expect(await downloadEntries(lecturer, post)).toEqual({
    'Jun Lindqvist (00417)/Решение 作业 №2.txt': '0',
    [`Amira Benali (${classmate.email})/__init__.py`]: '',
    [`Amira Benali (${classmate.email})/Typed answer.txt`]: 'V − 1 😀',
  });
});

test.each([
  [
    ['a.txt', 'a.txt', 'A.TXT', 'a (2).txt'],
    ['a.txt', 'a (2).txt', 'A (3).TXT', 'a (2) (2).txt'],
  ],
  [
    ['\u00E9.txt', 'e\u0301.txt'],
    ['é.txt', 'é (2).txt'],
  ],
  [
    ['a:b.txt', 'a?b.txt', 'nul.txt', 'notes.'],
    ['a_b.txt', 'a_b (2).txt', '_nul.txt', 'notes_'],
  ],
  [
    [`${'作'.repeat(99)}1.py`, `${'作'.repeat(99)}2.py`],
    [`${'作'.repeat(30)}.py`, `${'作'.repeat(30)} (2).py`],
  ],
])('gives the files %j names that every system keeps apart', async (fileNames, expectedNames) => {
  const { lecturer, student, post } = await createClassWithAssignment(server);
  await handInFiles(student, post, fileNames);
  const paths = Object.keys(await downloadEntries(lecturer, post));

  expect(paths.map((path) => path.split('/')[1])).toEqual(expectedNames);
});

test('keeps a student’s name within one path segment', async () => {
  const { lecturer, forum, post } = await createClassWithAssignment(server);
  const student = await createStudent(server, '../..\\C:');
  await addMembers(lecturer, forum, student);
  await handInFiles(student, post, ['a.txt']);

  expect(await downloadEntries(lecturer, post)).toEqual({
    [`_._.._C_ (${student.email})/a.txt`]: '0',
  });
});

test('numbers namesakes, and shows no address, for an author who does not teach', async () => {
  const { lecturer, student, forum } = await createClassWithAssignment(server);
  const author = await createLecturer(server);
  const namesake = await createStudent(server, student.name);
  await addMembers(lecturer, forum, author, namesake);
  const post = await createAssignment(author, forum);
  await handInFiles(student, post, ['a.txt']);
  await handInFiles(namesake, post, ['a.txt']);

  expect(Object.keys(await downloadEntries(author, post))).toEqual([
    'Jun Lindqvist/a.txt',
    'Jun Lindqvist (2)/a.txt',
  ]);
});

test('completes when its central directory exceeds 64 KB', async () => {
  const { lecturer, post } = await createClassWithAssignment(server);
  await server.db.sequelize.query(
    `WITH students AS (
       INSERT INTO users (id, name, email, password_hash, role, created_at)
       SELECT gen_random_uuid(), rpad(n::text, 80, 'é'), n || '@uni.example', '', 'student', now()
       FROM generate_series(1, 500) AS n RETURNING id
     ), new_answers AS (
       INSERT INTO answers (id, post_id, student_id, latest_version_number, revision)
       SELECT id, $1, id, 1, 1 FROM students RETURNING id
     )
     INSERT INTO answer_versions (id, answer_id, version_number, text, submitted_at)
     SELECT id, id, 1, 'By induction.', now() FROM new_answers`,
    { bind: [post.id] },
  );

  expect(Object.keys(await downloadEntries(lecturer, post))).toHaveLength(500);
});

test('is a valid empty archive before anyone hands in', async () => {
  const { lecturer, post } = await createClassWithAssignment(server);
  expect(await downloadEntries(lecturer, post)).toEqual({});
});

test('fails the transfer when a stored file cannot be read', async () => {
  const { storedContent, response } = await startStalledDownload();
  storedContent.destroy(new Error('Simulated read failure'));
  await expect(response.arrayBuffer()).rejects.toThrow();
});

test('closes the stored file when the client disconnects', async () => {
  const { storedContent, response } = await startStalledDownload();
  await Promise.all([once(storedContent, 'error'), response.body.cancel()]);
  expect(storedContent.destroyed).toBe(true);
});

test('omits an answer that is erased during the download', async () => {
  const { storedContent, response, student } = await startStalledDownload();
  await requireSuccess(student.delete('/me'));
  await server.waitForJobs();
  storedContent.end('0');

  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  expect(Object.keys(entries)).toEqual([expect.stringMatching(/^Amira Benali/)]);
});

test('fails the transfer when the store has lost a file', async () => {
  const { storedContent, response, file } = await startStalledDownload();
  await server.services.fileStore.deleteFile(file.id);
  storedContent.end('0');
  await expect(response.arrayBuffer()).rejects.toThrow();
});
