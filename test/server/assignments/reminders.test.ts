import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import {
  createClassWithAssignment,
  endAssignment,
  getTimeInDays,
  handInAnswer,
} from '../../support/assignments';
import { grantExtension } from '../../support/extensions';
import { runAdmin } from '../admin/runAdmin';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

function sendReminders({ lecturer, post }) {
  return requireSuccess(lecturer.post(`/posts/${post.id}/reminders`));
}

async function listReminderMails(student) {
  await server.waitForJobs();
  return server.mailbox.mails.filter(
    ({ recipients, subject }) =>
      recipients.includes(student.email) && subject.startsWith('Reminder'),
  );
}

test('each missing student gets a mail of their own that links to the assignment', async () => {
  const course = await createClassWithAssignment(server);
  expect((await sendReminders(course)).sentCount).toBe(2);
  for (const student of [course.student, course.classmate]) {
    expect(await listReminderMails(student)).toMatchObject([
      {
        recipients: [student.email],
        text: expect.stringContaining(`/app/posts/${course.post.id}`),
      },
    ]);
  }
});

test('a student who has answered is not reminded', async () => {
  const course = await createClassWithAssignment(server);
  await handInAnswer(course.student, course.post);
  await sendReminders(course);
  expect(await listReminderMails(course.student)).toEqual([]);
});

test('a suspended student is not reminded', async () => {
  const course = await createClassWithAssignment(server);
  await runAdmin(server, ['suspend', course.student.email]);
  await sendReminders(course);
  expect(await listReminderMails(course.student)).toEqual([]);
});

test('concurrent requests send one mail', async () => {
  const course = await createClassWithAssignment(server);
  const results = await Promise.all([sendReminders(course), sendReminders(course)]);
  expect(results).toContainEqual({ sentCount: 0, recentlyRemindedCount: 2 });
  expect(await listReminderMails(course.student)).toHaveLength(1);
});

test('after the end only a student with an extension is reminded, of their own deadline', async () => {
  const course = await createClassWithAssignment(server);
  await endAssignment(course.lecturer, course.post);
  const dueAt = '2099-07-01T16:00:00Z';
  await grantExtension(course.lecturer, course.post, course.student, { dueAt });
  expect((await sendReminders(course)).sentCount).toBe(1);
  expect((await listReminderMails(course.student))[0].text).toContain('1 Jul 2099');
});

test('a reminder in the late period says that the answer will be late', async () => {
  const course = await createClassWithAssignment(server, { allowLate: true });
  await endAssignment(course.lecturer, course.post);
  await sendReminders(course);
  expect((await listReminderMails(course.student))[0].text).toContain('a late answer');
});

test('students can be reminded again a day later', async () => {
  const course = await createClassWithAssignment(server);
  await sendReminders(course);
  server.clock.freezeAt(getTimeInDays(1));
  expect((await sendReminders(course)).sentCount).toBe(2);
});
