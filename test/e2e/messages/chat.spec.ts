import type { Page } from '@playwright/test';
import { SAMPLE_PDF } from '../../support/files';
import { sendMessage, sendMessages, setUpConversation } from '../../support/messages';
import { expect, test } from '../support/fixtures';

async function typeAndSend(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('a message with a file is delivered, read, deleted and answered live', async ({
  server,
  openApp,
}) => {
  const { sender, recipient } = await setUpConversation(server);
  const recipientPage = await openApp(recipient, '/messages');
  const senderPage = await openApp(sender, '/messages/new');

  await senderPage.getByRole('button', { name: 'Amira Benali' }).click();
  await senderPage.getByRole('button', { name: 'Attach' }).click();
  const pendingChooser = senderPage.waitForEvent('filechooser');
  await senderPage.getByRole('menuitem', { name: 'Add file' }).click();
  const { fileName, mimeType, content } = SAMPLE_PDF;
  await (await pendingChooser).setFiles({ name: fileName, mimeType, buffer: content });
  await expect(senderPage.getByRole('button', { name: `Remove ${fileName}` })).toBeVisible();
  await typeAndSend(senderPage, 'My notes');

  await expect(recipientPage.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await recipientPage.getByRole('button', { name: 'Jun Lindqvist' }).click();
  await expect(recipientPage.getByRole('button', { name: `Open ${fileName}` })).toBeVisible();
  await expect(senderPage.getByText(/· Read$/)).toBeVisible();

  await senderPage.getByRole('button', { name: 'Message options' }).click();
  await senderPage.getByRole('menuitem', { name: 'Delete message' }).click();
  await senderPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getVisibleText(recipientPage, 'Message deleted')).toBeVisible();
  await expect(recipientPage.getByText('My notes')).toHaveCount(0);

  await typeAndSend(recipientPage, 'Thanks');
  await expect(senderPage.locator('[aria-live=polite]')).toHaveText('Amira Benali: Thanks');
});

test('messages written offline are sent in order when the connection returns', async ({
  server,
  openApp,
}) => {
  const { sender, conversation } = await setUpConversation(server);
  const page = await openApp(sender, `/messages/${conversation.id}`);
  await expect(page.getByText('Start the conversation')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await typeAndSend(page, 'First');
  await typeAndSend(page, 'Second');
  await expect(page.getByText('Waiting to send')).toHaveCount(2);
  await page.context().setOffline(false);

  await expect(page.getByText(/Waiting to send|Sending/)).toHaveCount(0);
  const { body } = await sender.get(`/conversations/${conversation.id}/messages`);
  expect(body.items).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

test('scrolling up loads older messages, which a new one does not move', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, conversation } = await setUpConversation(server);
  await sendMessages(sender, conversation, 120);
  const page = await openApp(recipient, `/messages/${conversation.id}`);
  await getVisibleText(page, 'Message 120').hover();

  const dayHeading = getVisibleText(page, /^(Today|Yesterday)$/).last();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(dayHeading).toBeInViewport({ ratio: 1, timeout: 100 });
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await sendMessage(sender, conversation, 'Just arrived');
  const scrollButton = page.getByRole('button', { name: '1 new message' });
  await expect(scrollButton).toBeVisible();
  await expect(dayHeading).toBeInViewport({ ratio: 1 });

  await scrollButton.click();
  await expect(getVisibleText(page, 'Just arrived')).toBeInViewport();
});
