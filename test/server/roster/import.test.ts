import { beforeEach, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { addMembers, createClass, getForum } from '../../support/forums';
import {
  buildRosterCsv,
  deleteFirstRosterEntry,
  generatePeople,
  importRoster,
  listRoster,
} from '../../support/roster';
import {
  buildSheetForm,
  FIXTURE_PEOPLE,
  readRosterFixture,
  ROSTER_FIXTURE_NAMES,
} from '../../support/sheets';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const [ASE, ZOE, SAM] = FIXTURE_PEOPLE;

let lecturer, forum, rosterPath;
const server = await setUpTestServer({ environment: { INVITATIONS_PER_DAY: '1' } });

beforeEach(async () => {
  lecturer = await createLecturer(server);
  forum = await createClass(lecturer);
  rosterPath = `/forums/${forum.id}/roster`;
});

test.each(ROSTER_FIXTURE_NAMES)(
  '%s adds its three people once, however often it is imported',
  async (fileName) => {
    const form = buildSheetForm(readRosterFixture(fileName), { domain: 'uni.example' });

    const firstResult = await requireSuccess(lecturer.post(rosterPath, form));
    const secondResult = await requireSuccess(lecturer.post(rosterPath, form));

    expect(firstResult).toMatchObject({ addedCount: 3, invitedCount: 3 });
    expect(secondResult).toEqual({
      addedCount: 0,
      invitedCount: 0,
      updatedCount: 0,
      removedCount: 0,
    });
    expect(await listRoster(lecturer, forum)).toMatchObject([ASE, SAM, ZOE]);
  },
);

test('an import keeps the entries and members that it does not list', async () => {
  const student = await createStudent(server);
  await addMembers(lecturer, forum, student);
  await importRoster(lecturer, forum, [ASE, student]);

  await importRoster(lecturer, forum, [ZOE]);

  expect(await listRoster(lecturer, forum)).toMatchObject([
    ASE,
    { email: student.email, status: 'joined' },
    ZOE,
  ]);
});

test('an import corrects a student ID and keeps the values that it lacks', async () => {
  await importRoster(lecturer, forum, [ASE, ZOE]);

  const result = await importRoster(lecturer, forum, [
    { email: ASE.email, studentId: '0099' },
    { email: ZOE.email },
  ]);

  expect(result.updatedCount).toBe(1);
  expect(await listRoster(lecturer, forum)).toMatchObject([{ ...ASE, studentId: '0099' }, ZOE]);
});

test('simultaneous imports add each person once', async () => {
  const results = await Promise.all([
    importRoster(lecturer, forum, [ASE, ZOE, SAM]),
    importRoster(lecturer, forum, [SAM, ZOE, ASE]),
  ]);

  expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 3]);
});

test('an import that would take the roster past 10,000 people is refused whole', async () => {
  await importRoster(lecturer, forum, generatePeople(5_000));
  await importRoster(lecturer, forum, generatePeople(4_999));

  const response = await lecturer.post(rosterPath, buildSheetForm(buildRosterCsv([ASE, ZOE])));

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'rosterFull' } } });
  expect((await lecturer.get(`${rosterPath}/summary`)).body.entryCount).toBe(9_999);
});

test.each(['berard zoe', 'ZBERARD@', '00124'])('the search "%s" finds one person', async (q) => {
  await importRoster(lecturer, forum, FIXTURE_PEOPLE);

  expect(await listRoster(lecturer, forum, { q })).toMatchObject([ZOE]);
});

test('the filters separate members from everyone else', async () => {
  const student = await createStudent(server);
  await addMembers(lecturer, forum, student);
  await importRoster(lecturer, forum, [ASE, student]);

  expect(await listRoster(lecturer, forum, { filter: 'joined' })).toMatchObject([
    { email: student.email },
  ]);
  expect(await listRoster(lecturer, forum, { filter: 'notJoined' })).toMatchObject([ASE]);
});

test('the next page continues after the cursor', async () => {
  await importRoster(lecturer, forum, FIXTURE_PEOPLE);
  const { nextCursor } = await requireSuccess(lecturer.get(`${rosterPath}?limit=2`));

  expect(await listRoster(lecturer, forum, { cursor: nextCursor })).toMatchObject([ZOE]);
});

test('a member who is taken off the roster stays in the class', async () => {
  const student = await createStudent(server);
  await addMembers(lecturer, forum, student);
  await importRoster(lecturer, forum, [student]);

  await deleteFirstRosterEntry(lecturer, forum);

  expect(await listRoster(lecturer, forum)).toEqual([]);
  expect((await getForum(student, forum)).memberCount).toBe(2);
});

test('an entry cannot be deleted through another class', async () => {
  await importRoster(lecturer, forum, [ASE]);
  const [entry] = await listRoster(lecturer, forum);
  const otherLecturer = await createLecturer(server);
  const otherClass = await createClass(otherLecturer);

  await otherLecturer.delete(`/forums/${otherClass.id}/roster/${entry.id}`);

  expect(await listRoster(lecturer, forum)).toMatchObject([ASE]);
});
