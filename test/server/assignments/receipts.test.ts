import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { createClassWithAssignment, endAssignment, handInAnswer } from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
afterEach(() => server.clock.reset());

const FILE = { fileName: 'Решение {{time}}.txt', mimeType: 'text/plain', content: 'abc' };
const FILE_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

async function listReceipts({ email }) {
  await server.waitForJobs();
  return server.mailbox.mails.filter(
    ({ recipients, subject }) => recipients.includes(email) && subject.startsWith('Receipt'),
  );
}

test('a hand-in returns the name, size and checksum of each file', async () => {
  const { student, post } = await createClassWithAssignment(server);
  const { id } = await uploadFile(student, FILE);
  const { attachments } = await handInAnswer(student, post, { attachmentIds: [id] });
  expect(attachments).toMatchObject([
    { fileName: FILE.fileName, sizeBytes: 3, sha256: FILE_SHA256 },
  ]);
});

test('the mailed receipt gives the server’s time and describes each file', async () => {
  const { student, post } = await createClassWithAssignment(server);
  const { id } = await uploadFile(student, FILE);
  server.clock.freezeAt('2020-03-29T11:58:07Z');
  await handInAnswer(student, post, { attachmentIds: [id] });

  const [{ subject, text }] = await listReceipts(student);
  expect(subject).toBe('Receipt for your answer to Problem set 4');
  expect(text).toContain('Received: Sun, 29 Mar 2020, 11:58:07 UTC');
  expect(text).toContain(`${FILE.fileName}\nSize: 3 bytes\nSHA-256: ${FILE_SHA256}`);
});

test('each version is mailed once, however often it is sent', async () => {
  const { student, post } = await createClassWithAssignment(server);
  const clientId = randomUUID();
  await handInAnswer(student, post, { clientId });
  await handInAnswer(student, post, { clientId });
  await handInAnswer(student, post);
  expect(await listReceipts(student)).toHaveLength(2);
});

test('a refused hand-in is not mailed', async () => {
  const { student, post } = await createClassWithAssignment(server);
  await student.put(`/posts/${post.id}/answer`, { attachmentIds: [randomUUID()] });
  expect(await listReceipts(student)).toEqual([]);
});

test('the receipt of a late answer says so', async () => {
  const { lecturer, student, post } = await createClassWithAssignment(server, { allowLate: true });
  await endAssignment(lecturer, post);
  await handInAnswer(student, post);
  const [{ text }] = await listReceipts(student);
  expect(text).toContain('marked as late');
});
