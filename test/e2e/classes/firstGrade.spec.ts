import { takeCode } from '../../support/accounts';
import { createSamplePhoto, SAMPLE_PDF } from '../../support/files';
import { generateEmail, TEST_PASSWORD } from '../../support/users';
import { fillField, formatDueTime, pressButton } from '../support/controls';
import { attachFile, attachPhoto } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a lecturer and two students go from sign-up to a grade', async ({ server, openApp }) => {
  test.slow();

  async function signUp(name: string, role: string) {
    const email = generateEmail();
    const page = await openApp(null);
    await pressButton(page, 'Create an account');
    await page.getByRole('radio', { name: role }).click();
    await fillField(page, 'Name', name);
    await fillField(page, 'Email', email);
    await fillField(page, 'Password', TEST_PASSWORD);
    await pressButton(page, 'Sign up');
    await fillField(page, '6-digit code', await takeCode(server, email));
    return page;
  }

  const lecturerPage = await signUp('Mara Okafor', 'Lecturer');
  const studentPage = await signUp('Amira Benali', 'Student');
  const classmatePage = await signUp('Diego Castro', 'Student');

  await test.step('form the class', async () => {
    await pressButton(lecturerPage, 'Create class');
    await fillField(lecturerPage, 'Name', 'Algorithms');
    await pressButton(lecturerPage, 'Create');
    const homeRowText = await lecturerPage.getByRole('button', { name: 'Algorithms' }).innerText();
    const [, joinCode] = homeRowText.match(/Code (\w{6})/);
    for (const page of [studentPage, classmatePage]) {
      await pressButton(page, 'Join by code');
      await fillField(page, 'Join code', joinCode);
      await pressButton(page, 'Join');
      await expect(page.getByRole('heading', { name: 'Request pending' })).toBeVisible();
    }
    await pressButton(lecturerPage, /^Algorithms/);
    await lecturerPage.getByRole('tab', { name: 'Settings' }).click();
    const approveButtons = lecturerPage.getByRole('button', { name: /^Approve(?! all)/ });
    await approveButtons.first().click();
    await expect(approveButtons).toHaveCount(1);
    await approveButtons.click();
    await expect(lecturerPage.getByText('No requests')).toBeVisible();
  });

  await test.step('post an assignment with a PDF', async () => {
    await lecturerPage.getByRole('tab', { name: 'Posts' }).click();
    await pressButton(lecturerPage, 'New post');
    await lecturerPage.getByRole('radio', { name: 'Assignment' }).click();
    await fillField(lecturerPage, 'Title', 'Problem set 4');
    await lecturerPage.getByLabel('Due').fill(formatDueTime(7));
    await attachFile(lecturerPage, SAMPLE_PDF);
    await pressButton(lecturerPage, 'Post');
    await pressButton(lecturerPage, /^Problem set 4/);
    await expect(lecturerPage).toHaveURL(/\/app\/posts\//);
  });
  const postUrl = lecturerPage.url();

  await test.step('hand in a photo', async () => {
    await studentPage.goto(postUrl);
    await pressButton(studentPage, 'Write answer');
    await fillField(studentPage, 'Your answer', 'My working is in the photo.');
    await attachPhoto(studentPage, await createSamplePhoto());
    await pressButton(studentPage, 'Submit');
    await expect(studentPage.getByText(/^Received .* · 1 file$/)).toBeVisible();
  });

  await test.step('end the assignment and grade the answer', async () => {
    await lecturerPage.reload();
    await pressButton(lecturerPage, 'End now');
    await lecturerPage.getByRole('dialog').getByRole('button', { name: 'End now' }).click();
    await pressButton(lecturerPage, /^Answers \(1\)/);
    await pressButton(lecturerPage, /Amira Benali/);
    await fillField(lecturerPage, 'Score', '92');
    await pressButton(lecturerPage, 'Save');
    await expect(lecturerPage.getByText('Saved by Mara Okafor')).toBeVisible();
  });

  await studentPage.reload();
  await expect(studentPage.getByText('92 / 100')).toBeVisible();
  await classmatePage.goto(postUrl);
  await pressButton(classmatePage, /^Classmates’ answers/);
  await expect(classmatePage.getByText('My working is in the photo.')).toBeVisible();
  await expect(classmatePage.getByText('92 / 100')).toHaveCount(0);
});
