import type { Page } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import { createEvent } from '../../support/events';
import { createForum } from '../../support/forums';
import { sendMessage, setUpConversation } from '../../support/messages';
import { createPost } from '../../support/posts';
import { createStudent } from '../../support/users';
import { expect, test } from '../support/fixtures';

declare const createdNotifications: Notification[];

/** Records each Notification. The permission is scripted, as the headless shell always denies it. */
async function stubNotifications(page: Page, permission: string, promptResult = permission) {
  await page.addInitScript(
    (settings) => {
      Object.assign(window, { createdNotifications: [] });
      window.Notification = class extends Notification {
        static permission = settings.permission as NotificationPermission;
        static async requestPermission() {
          return (this.permission = settings.promptResult as NotificationPermission);
        }
        constructor(title: string, options?: NotificationOptions) {
          super(title, options);
          createdNotifications.push(this);
        }
      };
    },
    { permission, promptResult },
  );
}

function listNotificationBodies(page: Page) {
  return page.evaluate(() => createdNotifications.map(({ body }) => body));
}

test('a message raises a notification that opens its chat, and a muted category raises none', async ({
  server,
  openApp,
}) => {
  const { sender, recipient, forum, conversation } = await setUpConversation(server);
  const page = await openApp(recipient, '/profile', {
    preparePage: (newPage) => stubNotifications(newPage, 'granted'),
  });
  await page.getByRole('switch', { name: 'New posts' }).click();
  // The first notification proves that the socket is connected.
  await expect(async () => {
    await sendMessage(sender, conversation, 'Hello');
    expect(await listNotificationBodies(page)).toContain('Hello');
  }).toPass();

  await createPost(sender, forum);
  await server.waitForJobs();
  await sendMessage(sender, conversation, 'See you at five');
  await expect
    .poll(async () => new Set(await listNotificationBodies(page)))
    .toEqual(new Set(['Hello', 'See you at five']));

  await page.evaluate(() => createdNotifications.at(-1)?.dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/app/messages/${conversation.id}`);
  await expect(page.getByRole('log').getByText('See you at five')).toBeVisible();
});

test('a member who is going is reminded an hour before the event', async ({ server, openApp }) => {
  const { sender, recipient, forum } = await setUpConversation(server);
  const post = await createEvent(sender, forum);
  const page = await openApp(recipient, `/posts/${post.id}`, {
    async preparePage(newPage) {
      await newPage.clock.install();
      await stubNotifications(newPage, 'granted');
    },
  });
  const eventList = page.waitForResponse(
    async (response) =>
      response.url().includes('/agenda') && (await response.text()).includes('"state":"going"'),
  );
  await page.getByText('Going', { exact: true }).click();
  await eventList;

  async function advanceClocks(durationMs: number) {
    server.clock.advanceBy(durationMs);
    await page.clock.fastForward(durationMs);
  }

  await page.clock.runFor(SECOND_MS);
  await advanceClocks(Date.parse(post.event.startsAt) - Date.now() - 65 * MINUTE_MS);
  expect(await listNotificationBodies(page)).toEqual([]);
  await advanceClocks(6 * MINUTE_MS);
  await expect
    .poll(() => listNotificationBodies(page))
    .toEqual([expect.stringContaining('Library 3.02')]);
});

test('refusing the permission after a join explains the limitation', async ({
  server,
  openApp,
}) => {
  const forum = await createForum(await createStudent(server));
  const page = await openApp(await createStudent(server), '/join', {
    preparePage: (newPage) => stubNotifications(newPage, 'default', 'denied'),
  });
  await page.getByLabel('Join code').fill(forum.joinCode);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByText('You won’t get alerts or reminders here')).toBeVisible();
});
