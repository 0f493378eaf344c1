import { addDuration, DAY_MS } from '@quadside/rules/common/durations';
import { beforeEach, expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { addCoLecturer, addMembers, createClass, leaveForum } from '../../support/forums';
import {
  declineInvitation,
  generatePeople,
  importRoster,
  listInvitations,
} from '../../support/roster';
import { createLecturer, createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const DAILY_LIMIT = 2;

let lecturer, forum;
// Fixed, so that no test crosses midnight by accident.
let now = new Date();
const server = await setUpTestServer({
  environment: { INVITATIONS_PER_DAY: String(DAILY_LIMIT) },
  services: { clock: { getCurrentTime: () => now } },
});

beforeEach(async () => {
  lecturer = await createLecturer(server);
  forum = await createClass(lecturer);
});

async function collectMails(people) {
  await server.waitForJobs();
  return server.mailbox.mails.filter(({ recipients }) =>
    people.some(({ email }) => recipients.includes(email)),
  );
}

async function exhaustQuota() {
  await importRoster(lecturer, forum, generatePeople(DAILY_LIMIT));
  await server.waitForJobs();
}

async function startNextDay() {
  await server.waitForJobs();
  now = addDuration(now, DAY_MS);
  await server.runJob('resumeInvitationMailings');
}

test('the mail names the class, the teacher and the address, and holds no join code', async () => {
  const people = generatePeople(1);
  await importRoster(lecturer, forum, people);

  const [{ subject, text }] = await collectMails(people);

  expect(subject).toBe('You’re invited to “Algorithms” on Quadside');
  expect(text).toContain('Mara Okafor');
  expect(text).toContain(people[0].email);
  expect(text).toContain(server.url);
  expect(text).not.toContain(forum.joinCode);
});

test('a second import sends no second mail', async () => {
  const people = generatePeople(1);
  await importRoster(lecturer, forum, people);
  await server.waitForJobs();

  await importRoster(lecturer, forum, people);

  expect(await collectMails(people)).toHaveLength(1);
});

test('a member is not mailed', async () => {
  const student = await createStudent(server);
  await addMembers(lecturer, forum, student);

  await importRoster(lecturer, forum, [student]);

  expect(await collectMails([student])).toEqual([]);
});

test('mail beyond the daily limit goes on the following days', async () => {
  const people = generatePeople(5);
  await importRoster(lecturer, forum, people);
  await server.runJob('resumeInvitationMailings');
  expect(await collectMails(people)).toHaveLength(2);

  await startNextDay();
  expect(await collectMails(people)).toHaveLength(4);

  await startNextDay();
  expect(await collectMails(people)).toHaveLength(5);
});

test('simultaneous mailings share the daily limit', async () => {
  const people = generatePeople(6);
  await exhaustQuota();
  await importRoster(lecturer, forum, people);
  await server.waitForJobs();
  now = addDuration(now, DAY_MS);

  await Promise.all(
    [1, 2, 3].map(() => server.runJob('mailInvitations', { inviterId: lecturer.id })),
  );

  expect(await collectMails(people)).toHaveLength(DAILY_LIMIT);
});

test('the summary counts the deferred mail', async () => {
  await importRoster(lecturer, forum, generatePeople(3));
  await server.waitForJobs();

  expect(await requireSuccess(lecturer.get(`/forums/${forum.id}/roster/summary`))).toEqual({
    entryCount: 3,
    joinedCount: 0,
    invitedCount: 3,
    queuedCount: 1,
    dailyMailLimit: DAILY_LIMIT,
  });
});

test('replacing the class does not reset the daily limit', async () => {
  const people = generatePeople(1);
  await exhaustQuota();
  await leaveForum(lecturer, forum);

  await importRoster(lecturer, await createClass(lecturer), people);

  expect(await collectMails(people)).toEqual([]);
});

async function createDeferredInvitee() {
  const student = await createStudent(server);
  await exhaustQuota();
  await importRoster(lecturer, forum, [student]);
  return student;
}

test('an invitation is open before its mail goes', async () => {
  const student = await createDeferredInvitee();

  expect(await listInvitations(student)).toHaveLength(1);
});

test('a declined invitation is not mailed', async () => {
  const student = await createDeferredInvitee();
  await declineInvitation(student, forum);

  await startNextDay();

  expect(await collectMails([student])).toEqual([]);
});

test('an archived class sends no deferred mail', async () => {
  const student = await createDeferredInvitee();
  await server.db.models.Forum.update({ archivedAt: now }, { where: { id: forum.id } });

  await startNextDay();

  expect(await collectMails([student])).toEqual([]);
});

test('the deferred mail of a teacher who left goes in the name of a remaining teacher', async () => {
  const student = await createDeferredInvitee();
  await addCoLecturer(lecturer, forum, await createLecturer(server, 'Lena Fischer'));
  await leaveForum(lecturer, forum);

  await startNextDay();

  expect(await collectMails([student])).toMatchObject([
    { text: expect.stringContaining('Lena Fischer') },
  ]);
});
