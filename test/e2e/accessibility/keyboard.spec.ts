import type { Locator, Page } from '@playwright/test';
import { createClassWithAssignment, getOwnAnswer } from '../../support/assignments';
import { createForum } from '../../support/forums';
import { sendMessages, setUpConversation } from '../../support/messages';
import { createForumWithSurvey, getSurvey, getVoteCounts } from '../../support/surveys';
import { createStudent, TEST_PASSWORD } from '../../support/users';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has the focus, which proves that it is in the tab order. */
async function tabToControl(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

async function activateControl(control: Locator, key = 'Enter') {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

async function typeInField(page: Page, name: string, text: string) {
  await tabToControl(getField(page, name));
  await page.keyboard.insertText(text);
}

test.describe('by keyboard alone', () => {
  test('a student signs in, joins a forum and posts', async ({ server, openApp }) => {
    const student = await createStudent(server);
    const forum = await createForum(await createStudent(server, 'Amira Benali'));
    const page = await openApp(null);

    await typeInField(page, 'Email', student.email);
    await typeInField(page, 'Password', TEST_PASSWORD);
    await page.keyboard.press('Enter');
    await activateControl(getButton(page, 'Join by code'));
    await typeInField(page, 'Join code', forum.joinCode);
    await page.keyboard.press('Enter');
    await activateControl(getButton(page, 'New post'));
    await typeInField(page, 'Text', 'Hello, everyone.');
    await activateControl(getButton(page, 'Post'));

    await expect(page.getByRole('status')).toHaveText('Posted');
  });

  test('a student hands in an answer', async ({ server, openApp }) => {
    const { student, post } = await createClassWithAssignment(server);
    const page = await openApp(student, `/posts/${post.id}`);

    await activateControl(getButton(page, 'Write answer'));
    await typeInField(page, 'Your answer', 'Use a heap.');
    await activateControl(getButton(page, 'Submit'));

    await expect(page.getByText('Answer handed in')).toBeVisible();
    expect((await getOwnAnswer(student, post)).text).toBe('Use a heap.');
  });

  test('a member votes', async ({ server, openApp }) => {
    const { voter, forum, post } = await createForumWithSurvey(server);
    const page = await openApp(voter, `/forums/${forum.id}`);

    await tabToControl(page.getByRole('radio', { name: 'Yes' }));
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Space');

    await expect(page.getByRole('radio', { name: 'No, 1 vote' })).toBeChecked();
    await expect.poll(async () => getVoteCounts(await getSurvey(voter, post)).No).toBe(1);
  });

  test('a member chooses a mention with the arrow keys', async ({ server, openApp }) => {
    const { student, post } = await createClassWithAssignment(server);
    const page = await openApp(student, `/posts/${post.id}`);
    const suggestions = getButton(page, /^Mention /);
    await tabToControl(getField(page, 'Add a comment'));
    await page.keyboard.type('@');
    await expect(suggestions).toHaveCount(2);

    await page.keyboard.press('ArrowUp');
    await expect(suggestions.last()).toBeFocused();
    await page.keyboard.press('Escape');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(getField(page, 'Add a comment')).toHaveValue('@Mara Okafor ');
    await expect(getField(page, 'Add a comment')).toBeFocused();
  });

  test('a member copies their own message', async ({ server, openApp }) => {
    const { sender, conversation } = await setUpConversation(server);
    await sendMessages(sender, conversation, 1);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const page = await openApp(sender, `/messages/${conversation.id}`, { permissions });

    await activateControl(getButton(page, 'You: Message 1'));
    await expect(getButton(page.getByRole('dialog'), 'Close')).toBeFocused();
    await activateControl(page.getByRole('menuitem', { name: 'Copy text' }));

    await expect(page.getByRole('status')).toHaveText('Text copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Message 1');
  });
});

test.describe('the focus', () => {
  test('moves to a new screen’s heading and returns to the opener', async ({ server, openApp }) => {
    const owner = await createStudent(server);
    const forum = await createForum(owner);
    const page = await openApp(owner);
    const forumRow = getButton(page, /^Computing Society/);

    await activateControl(forumRow);
    await expect(page.getByRole('heading', { name: forum.name })).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');

    await expect(forumRow).toBeFocused();
    await expect(forumRow).toHaveCSS('outline', /solid 2px/);
  });

  test('skips a tab’s screen while another tab covers it', async ({ server, openApp }) => {
    const page = await openApp(await createStudent(server));
    await activateControl(page.getByRole('tab', { name: 'Profile' }));
    await expect(getButton(page, 'Sign out')).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).press('Enter');
    await expect(getButton(page, 'Enter a code')).toBeVisible();

    await page.keyboard.press('Shift+Tab');

    await expect(getButton(page, 'Enter a code')).toBeFocused();
  });

  test('skips the tab bar while a screen covers it', async ({ server, openApp }) => {
    const page = await openApp(await createStudent(server));
    await activateControl(getButton(page, 'Join by code'));
    await expect(getField(page, 'Join code')).toBeFocused();

    await getButton(page, /^(Back|Close)$/).press('Shift+Tab');

    await expect(page.locator('[role=tab]:focus')).toHaveCount(0);
  });

  test('stays in a dialog and returns after Escape', async ({ server, openApp }) => {
    const { lecturer, post } = await createClassWithAssignment(server);
    const page = await openApp(lecturer, `/posts/${post.id}`);
    const dialog = page.getByRole('dialog');

    await activateControl(getButton(page, 'End now'));
    await expect(getButton(dialog, 'Cancel')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(getButton(dialog, 'Cancel')).toBeFocused();
    await page.keyboard.press('Escape');

    await expect(dialog).toHaveCount(0);
    await expect(getButton(page, 'End now')).toBeFocused();
  });

  test('passes through a chat from the oldest message to the input', async ({
    server,
    openApp,
  }) => {
    const { sender, conversation } = await setUpConversation(server);
    await sendMessages(sender, conversation, 2);
    const page = await openApp(sender, `/messages/${conversation.id}`);

    await tabToControl(getButton(page, 'You: Message 1'));
    await page.keyboard.press('Tab');
    await expect(getButton(page, 'You: Message 2')).toBeFocused();
    await page.keyboard.press('Tab');

    await expect(getButton(page, 'Attach')).toBeFocused();
  });
});

test('a field error is an alert that describes the focused field', async ({ openApp }) => {
  const page = await openApp(null, '/forgot-password');

  await activateControl(getButton(page, 'Send code'));

  await expect(page.getByRole('alert')).toHaveText('This is required');
  await expect(getField(page, 'Email')).toHaveAccessibleDescription('This is required');
  await expect(getField(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await expect(getField(page, 'Email')).toBeFocused();
});
