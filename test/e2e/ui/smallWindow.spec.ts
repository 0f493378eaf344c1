import { randomUUID } from 'node:crypto';
import { createStudent } from '../../support/users';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const viewport = { width: 390, height: 240 };

test('a form scrolls to its first error', async ({ openApp }) => {
  const page = await openApp(null, '/sign-up', { viewport });

  await getButton(page, 'Sign up').click();

  await expect(page.getByRole('radiogroup', { name: 'Role' }).getByRole('alert')).toBeInViewport();
});

test('an error state scrolls to its last action', async ({ server, openApp }) => {
  const page = await openApp(await createStudent(server), `/forums/${randomUUID()}`, { viewport });

  await page.getByRole('heading', { name: 'Can’t open this' }).hover();
  await page.mouse.wheel(0, viewport.height);

  await expect(getButton(page, 'Retry')).toBeInViewport();
});
