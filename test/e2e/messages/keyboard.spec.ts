import { setUpConversation } from '../../support/messages';
import { expect, test } from '../support/fixtures';

test('Enter sends a message, except with Shift or during a composition', async ({
  server,
  openApp,
}) => {
  const { sender, conversation } = await setUpConversation(server);
  const page = await openApp(sender, `/messages/${conversation.id}`);
  const input = page.getByRole('textbox', { name: 'Message' });

  await input.press('Enter');
  await input.pressSequentially('One');
  await input.press('Shift+Enter');
  await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await input.pressSequentially('Two');
  await input.press('Enter');

  await expect(input).toBeFocused();
  await expect(input).toHaveValue('');
  await expect
    .poll(async () => (await sender.get(`/conversations/${conversation.id}/messages`)).body.items)
    .toMatchObject([{ text: 'One\nTwo' }]);
});

test('the Send button returns the focus to the input', async ({ server, openApp }) => {
  const { sender, conversation } = await setUpConversation(server);
  const page = await openApp(sender, `/messages/${conversation.id}`);
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.fill('One');

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(input).toBeFocused();
});
