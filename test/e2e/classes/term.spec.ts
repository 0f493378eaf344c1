import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { requireSuccess } from '../../support/apiClient';
import { gradeAnswer, handInAnswer } from '../../support/assignments';
import { SAMPLE_PDF } from '../../support/files';
import { createClass, joinByCode } from '../../support/forums';
import { acceptInvitation } from '../../support/roster';
import { describeFile } from '../../support/seals';
import { selectCount } from '../../support/testSize';
import { createLecturer } from '../../support/users';
import {
  chooseMenuItem,
  fillField,
  formatDueTime,
  pressAndConfirm,
  pressButton,
} from '../support/controls';
import { captureDownload, chooseFile } from '../support/files';
import { expect, test, WIDE_WINDOW } from '../support/fixtures';
import { buildCanvasGradebook, buildCanvasRoster, createCohort, mapInBatches } from './cohort';

const STUDENT_COUNT = selectCount({ reduced: 40, full: 400 });
const ANSWER_COUNT = STUDENT_COUNT - 9;
const TITLE = 'Problem set 4';
const ARCHIVE_BANNER = 'Archived · Read-only';

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test(`a class of ${STUDENT_COUNT} goes from roster to archive`, async ({ server, openApp }) => {
  test.slow();
  const lecturer = await createLecturer(server);
  const forum = await createClass(lecturer);
  const students = await createCohort(server, STUDENT_COUNT);
  // `student` uses the app, and the other students use the API.
  const [student, ...answeringClassmates] = students.slice(0, ANSWER_COUNT);
  const listedStudents = students.slice(0, -20);
  const unlistedStudents = students.slice(-20);
  const missingStudents = students.slice(ANSWER_COUNT);
  const scoresByUserId = new Map<string, number>();

  function expectOneMailEach(subjectPattern: RegExp, users: { email: string }[]) {
    const cohortEmails = new Set(students.map(({ email }) => email));
    const recipients = server.mailbox.mails
      .filter(({ subject }) => subjectPattern.test(subject))
      .flatMap((mail) => mail.recipients)
      .filter((email) => cohortEmails.has(email));
    expect(recipients.sort()).toEqual(users.map(({ email }) => email).sort());
  }

  const lecturerPage = await openApp(lecturer, `/forums/${forum.id}?tab=settings`, WIDE_WINDOW);

  await test.step('import the roster', async () => {
    await pressButton(lecturerPage, /^Roster/);
    await pressButton(lecturerPage, 'Import roster');
    await chooseFile(lecturerPage, 'Choose file', buildCanvasRoster(listedStudents));
    await pressButton(lecturerPage, `Import ${listedStudents.length} people`);
    await expectText(lecturerPage, `${listedStudents.length} people added`);
    // The job skips students who have already accepted, so it must finish first.
    await server.runJob('mailInvitations', { inviterId: lecturer.id });
  });

  const studentPage = await openApp(student);

  await test.step('accept invitations, and approve the unlisted students at once', async () => {
    await pressButton(studentPage, 'Accept the invitation to Algorithms');
    await mapInBatches(listedStudents.slice(1), (user) => acceptInvitation(user, forum));
    await mapInBatches(unlistedStudents, (user) => joinByCode(user, forum));

    await lecturerPage.goto(`/app/forums/${forum.id}?tab=settings`);
    await pressButton(lecturerPage, 'Show QR code');
    await expect(lecturerPage.getByLabel('QR code for joining Algorithms')).toBeVisible();
    await lecturerPage.goBack();
    await pressAndConfirm(lecturerPage, 'Approve all');
    await expectText(lecturerPage, `${STUDENT_COUNT + 1} members`);
  });

  const post = await test.step('post an assignment that holds its scores', async () => {
    await lecturerPage.getByRole('tab', { name: 'Posts' }).click();
    await pressButton(lecturerPage, 'New post');
    await lecturerPage.getByRole('radio', { name: 'Assignment' }).click();
    await fillField(lecturerPage, 'Title', TITLE);
    await lecturerPage.getByLabel('Due').fill(formatDueTime(7));
    await lecturerPage.getByRole('switch', { name: 'Hold scores' }).click();
    await pressButton(lecturerPage, 'Post');
    await pressButton(lecturerPage, /^Problem set 4/);
    return (await requireSuccess(lecturer.get(`/forums/${forum.id}/posts`))).items[0];
  });
  const answers = await test.step('hand in the classmates’ answers', () =>
    mapInBatches(answeringClassmates, (user) => handInAnswer(user, post)));

  await test.step('grant a request for more time', async () => {
    await studentPage.goto(`/app/posts/${post.id}`);
    await pressButton(studentPage, 'Ask for more time');
    await studentPage.getByLabel('New due time').fill(formatDueTime(9));
    await fillField(studentPage, 'Reason', 'I am in hospital until Friday.');
    await pressButton(studentPage, 'Send');

    await pressButton(lecturerPage, /^Extensions/);
    await pressButton(lecturerPage, new RegExp(student.name));
    await pressButton(lecturerPage, 'Give more time');
    await expect(lecturerPage).toHaveURL(`/app/posts/${post.id}/extensions`);
    await expectText(studentPage, 'You have an extension');
  });

  await test.step('remind those missing', async () => {
    await lecturerPage.goto(`/app/posts/${post.id}/answers`);
    await lecturerPage.getByRole('radio', { name: 'Missing' }).click();
    await pressAndConfirm(lecturerPage, 'Remind those missing', 'Send reminders');
    await expectText(lecturerPage, 'Reminders sent to 10 students');
  });

  await test.step('count a sealed answer whose file arrives after End now', async () => {
    // A handler that never answers stalls the upload.
    await studentPage.route('**/attachments', () => {});
    await pressButton(studentPage, 'Write answer');
    await chooseFile(studentPage, 'Add file', SAMPLE_PDF);
    await expectText(studentPage, SAMPLE_PDF.fileName);
    await pressButton(studentPage, 'Submit');
    await expectText(studentPage, 'Time secured, uploading');

    await lecturerPage.goto(`/app/posts/${post.id}`);
    await pressAndConfirm(lecturerPage, 'End now');
    await expect(lecturerPage.getByRole('button', { name: 'End now' })).toHaveCount(0);
    await studentPage.unrouteAll();
    await studentPage.goto(`/app/posts/${post.id}/answer`);
    await pressButton(studentPage, /^Receipt/);
    await expectText(studentPage, describeFile(SAMPLE_PDF).sha256);
  });

  await test.step('grade from the keyboard', async () => {
    await mapInBatches(answers.slice(1), (answer) => {
      const score = scoresByUserId.size % 101;
      scoresByUserId.set(answer.student.id, score);
      return gradeAnswer(lecturer, answer, { score });
    });
    await pressButton(lecturerPage, new RegExp(`^Answers \\(${ANSWER_COUNT}\\)`));
    await lecturerPage.getByRole('radio', { name: 'To grade' }).click();
    await pressButton(lecturerPage, new RegExp(student.name));
    const scoreField = lecturerPage.getByRole('textbox', { name: 'Score' });
    await scoreField.focus();
    for (const [{ id, name }, score] of [
      [student, 92],
      [answeringClassmates[0], 0],
    ]) {
      await expect(scoreField).toHaveValue('');
      await expect(scoreField).toBeFocused();
      await lecturerPage.keyboard.type(`${score}\n`);
      await expectText(lecturerPage, `Saved for ${name}`);
      scoresByUserId.set(id, score);
    }
  });

  await test.step('release the scores', async () => {
    await studentPage.goto(`/app/forums/${forum.id}`);
    await chooseMenuItem(studentPage, 'Class options', 'My grades');
    await expectText(studentPage, 'No score yet');
    await pressAndConfirm(lecturerPage, 'Release scores', 'Release');
    await expectText(studentPage, '92 / 100');
  });

  await test.step('download all answers', async () => {
    const zip = await captureDownload(lecturerPage, () =>
      pressButton(lecturerPage, 'Download all answers'),
    );
    expect(Object.keys(unzipSync(zip.content))).toHaveLength(ANSWER_COUNT);
  });

  await test.step('archive the class', async () => {
    await studentPage.goBack();
    await lecturerPage.goto(`/app/forums/${forum.id}?tab=settings`);
    await pressAndConfirm(lecturerPage, 'Archive class');
    await expectText(studentPage, ARCHIVE_BANNER);
    await expect(studentPage.getByRole('button', { name: 'New post' })).toHaveCount(0);
    await pressButton(studentPage, 'Back');
    await expect(studentPage.getByRole('heading', { name: 'Archived' })).toBeVisible();
  });

  await test.step('export the archived gradebook', async () => {
    await chooseMenuItem(lecturerPage, 'Class options', 'Gradebook');
    const csv = await captureDownload(lecturerPage, () =>
      chooseMenuItem(lecturerPage, 'Export grades', 'Download as CSV'),
    );
    const [, ...rows] = csv.content.toString().trim().split('\r\n');
    expect(rows.map((row) => row.split(',')[3])).toEqual(
      students.map(({ id }) => String(scoresByUserId.get(id) ?? '')),
    );
  });

  await test.step('fill in the campus gradebook', async () => {
    await chooseMenuItem(lecturerPage, 'Export grades', 'Fill in my campus gradebook');
    await chooseFile(lecturerPage, 'Choose file', buildCanvasGradebook(listedStudents, TITLE));
    await pressButton(lecturerPage, 'Fill in scores');
    const csv = await captureDownload(lecturerPage, () => pressButton(lecturerPage, 'Save file'));
    const expectedFile = buildCanvasGradebook(listedStudents, TITLE, scoresByUserId);
    expect(csv.content.toString()).toBe(expectedFile.content.toString());
  });

  await test.step('restore the class', async () => {
    await lecturerPage.goto(`/app/forums/${forum.id}?tab=settings`);
    await pressButton(lecturerPage, 'Restore class');
    await expect(studentPage.getByRole('heading', { name: 'Classes' })).toBeVisible();
  });

  await test.step('deliver each invitation, reminder and receipt once', async () => {
    await server.waitForJobs();
    expectOneMailEach(/^You’re invited/, listedStudents);
    expectOneMailEach(/^Reminder/, [student, ...missingStudents]);
    expectOneMailEach(/^Receipt/, [student, ...answeringClassmates]);
  });
});
