import type { Page } from '@playwright/test';
import { listMessageReports } from '../../../server/src/queries/admin/messageReports';
import { setUpClass } from '../../support/classes';
import { sendMessage, setUpConversation } from '../../support/messages';
import { createPost } from '../../support/posts';
import { chooseMenuItem, fillField, pressAndConfirm, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function submitReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();
}

test('a lecturer deletes a post that a student reported', async ({ server, openApp }) => {
  const { lecturer, student, classmate, forum } = await setUpClass(server);
  await createPost(classmate, forum, { body: 'Answers for sale' });
  const lecturerPage = await openApp(lecturer, `/forums/${forum.id}?tab=settings`);
  const studentPage = await openApp(student, `/forums/${forum.id}`);

  await chooseMenuItem(studentPage, 'Post options', 'Report post');
  await submitReport(studentPage, 'Cheating');
  await lecturerPage.getByText('1 to review').click();
  await expect(lecturerPage.getByRole('article')).toContainText('Answers for sale');
  await pressAndConfirm(lecturerPage, 'Delete');

  await expect(lecturerPage.getByText('Nothing to review')).toBeVisible();
  await expect(studentPage.getByText('Post removed')).toBeVisible();
});

test('a message is reported, and its sender blocked until unblocked', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  await sendMessage(sender, conversation, 'Answer me');
  const recipientPage = await openApp(recipient, `/messages/${conversation.id}`);
  const senderPage = await openApp(sender, `/messages/${conversation.id}`);

  await chooseMenuItem(recipientPage, 'Chat options', 'Report a message');
  await pressButton(recipientPage, 'Report message: Answer me');
  await submitReport(recipientPage, 'Harassment or hate');
  expect(await listMessageReports(server.createContext())).toContainEqual(
    expect.objectContaining({ text: 'Answer me', reason: 'harassment' }),
  );

  await chooseMenuItem(recipientPage, 'Chat options', 'Block messages');
  await pressButton(recipientPage, 'Block');
  await expect(recipientPage.getByText('You blocked Jun Lindqvist.')).toBeVisible();
  await fillField(senderPage, 'Message', 'Hello?');
  await pressButton(senderPage, 'Send');
  await expect(senderPage.getByText('This person isn’t accepting your messages')).toBeVisible();

  await pressButton(recipientPage, 'Unblock Jun Lindqvist');
  await expect(recipientPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await pressButton(senderPage, /Not sent/);
  await expect(recipientPage.getByRole('log').getByText('Hello?')).toBeVisible();
});
