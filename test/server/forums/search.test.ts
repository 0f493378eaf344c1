import { expect, test } from 'vitest';
import { createClass, createForum } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const lecturer = await createLecturer(server);
const student = await createStudent(server);
const publicClass = await createClass(lecturer, { name: 'Algorithms', visibility: 'public' });
await createClass(lecturer, { name: 'Algorithms for staff' });
for (const name of [
  'Café Économie',
  'Straße und Verkehr',
  '100% Jazz',
  'Łódź exchange',
  '作业讨论',
]) {
  await createForum(lecturer, { name });
}

test.each([
  ['ALGO', ['Algorithms']],
  ['cs201', ['Algorithms']],
  ['CS 201', ['Algorithms']],
  ['economie  cafe', ['Café Économie']],
  ['Cafe\u0301', ['Café Économie']],
  ['strasse', ['Straße und Verkehr']],
  ['lodz', ['Łódź exchange']],
  ['作业', ['作业讨论']],
  ['%', ['100% Jazz']],
  ['_', []],
  ['\\', []],
  ['staff', []],
])('searching for %j finds %j', async (searchText, expectedNames) => {
  const results = await listAllPages(student, '/forums/search', { q: searchText });
  expect(results.map(({ name }) => name)).toEqual(expectedNames);
});

test('an empty query pages through every public forum by name', async () => {
  const results = await listAllPages(student, '/forums/search', { limit: 2 });
  expect(results.map(({ name }) => name)).toEqual([
    '100% Jazz',
    'Algorithms',
    'Café Économie',
    'Łódź exchange',
    'Straße und Verkehr',
    '作业讨论',
  ]);
});

test('a result has no join code or owner', async () => {
  expect(await listAllPages(student, '/forums/search', { q: 'algorithms' })).toEqual([
    {
      id: publicClass.id,
      type: 'class',
      name: 'Algorithms',
      description: '',
      courseCode: 'CS 201',
      visibility: 'public',
      memberCount: 1,
      membershipStatus: null,
    },
  ]);
});

test('a result shows that the viewer is a member', async () => {
  const member = await createStudent(server);
  const [{ id: forumId }] = await listAllPages(member, '/forums/search', { q: 'jazz' });
  await member.post('/memberships', { forumId });
  const [result] = await listAllPages(member, '/forums/search', { q: 'jazz' });
  expect(result.membershipStatus).toBe('active');
});
