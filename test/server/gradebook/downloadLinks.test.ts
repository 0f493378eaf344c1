import { MINUTE_MS } from '@quadside/rules/common/durations';
import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { addCoLecturer, createClass, getMemberPath } from '../../support/forums';
import { createLecturer } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function createLink() {
  const owner = await createLecturer(server);
  const teacher = await createLecturer(server);
  const forum = await createClass(owner);
  await addCoLecturer(owner, forum, teacher);
  const link = await requireSuccess(teacher.post(`/forums/${forum.id}/gradebook.csv/link`));
  return { owner, teacher, forum, link };
}

async function getStatus(url: string) {
  return (await server.signedOut.get(url)).status;
}

test('downloads the file with no token', async () => {
  const { teacher, link } = await createLink();
  const { headers, body } = await server.signedOut.get(link.url);

  expect(link.url).not.toContain(teacher.token);
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="Algorithms gradebook.csv"',
  );
  expect(String(body)).toBe('\uFEFFName,Email,Student ID,Total\r\n');
});

test.each([
  ['path', '.csv', '.xlsx'],
  ['session', /session=\w{8}/, 'session=00000000'],
  ['expiry', 'expires=', 'expires=9'],
  ['signature', /signature=.*/, 'signature='],
])('is refused with a changed %s', async (_part, pattern, replacement) => {
  const { link } = await createLink();
  expect(await getStatus(link.url.replace(pattern, replacement))).toBe(403);
});

test('stops working when its creator signs out', async () => {
  const { teacher, link } = await createLink();
  await teacher.post('/auth/signout');
  expect(await getStatus(link.url)).toBe(401);
});

test('stops working when its creator no longer teaches', async () => {
  const { owner, teacher, forum, link } = await createLink();
  await owner.patch(getMemberPath(forum, teacher), { teaches: false });
  expect(await getStatus(link.url)).toBe(403);
});

test('expires after five minutes', async () => {
  const { link } = await createLink();
  server.clock.advanceBy(5 * MINUTE_MS);
  expect(await getStatus(link.url)).toBe(403);
});
