import { beforeEach, expect, test } from 'vitest';
import { addMembers, createForum, joinByCode, leaveForum } from '../../support/forums';
import { listAllPages } from '../../support/pagination';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

let owner, forum;
beforeEach(async () => {
  owner = await createStudent(server);
  forum = await createForum(owner, { visibility: 'private' });
});

async function addStudent(name: string, forums = [forum]) {
  const student = await createStudent(server, name);
  for (const joinedForum of forums) await addMembers(owner, joinedForum, student);
  return student;
}

async function listContactNames(user, searchText = '') {
  const contacts = await listAllPages(
    user,
    `/contacts?limit=2&q=${encodeURIComponent(searchText)}`,
  );
  return contacts.map(({ name }) => name);
}

test('a contact is a fellow member, listed with a shared forum and no address', async () => {
  const member = await addStudent('Amira Benali');
  await createForum(await createStudent(server, 'Tom Whitaker'));
  expect((await owner.get('/contacts')).body.items).toEqual([
    { id: member.id, name: 'Amira Benali', avatarUrl: null, sharedForumName: forum.name },
  ]);
});

test('a pending request makes no contact in either direction', async () => {
  const applicant = await createStudent(server, 'Noor Patel');
  await joinByCode(applicant, forum);
  expect(await listContactNames(owner)).toEqual([]);
  expect(await listContactNames(applicant)).toEqual([]);
});

test('leaving the forum ends the contact in both directions', async () => {
  const member = await addStudent('Amira Benali');
  await leaveForum(member, forum);
  expect(await listContactNames(owner)).toEqual([]);
  expect(await listContactNames(member)).toEqual([]);
});

test('paging lists each contact once, by name, across overlapping forums', async () => {
  const otherForum = await createForum(owner, { name: 'Campus Cycling' });
  await addStudent('Eva', [forum, otherForum]);
  await addStudent('Ben', [otherForum]);
  await addStudent('dora', [forum]);
  await addStudent('Ben', [forum, otherForum]);
  await addStudent('Ana', [forum, otherForum]);
  expect(await listContactNames(owner)).toEqual(['Ana', 'Ben', 'Ben', 'dora', 'Eva']);
});

test.each([
  [' MULLER  zoe ', ['Zoë Müller']],
  ['ben', ['Amira Benali']],
  ['%', []],
])('searching for "%s" finds %j', async (searchText, expectedNames) => {
  await addStudent('Zoë Müller');
  await addStudent('Amira Benali');
  expect(await listContactNames(owner, searchText)).toEqual(expectedNames);
});
