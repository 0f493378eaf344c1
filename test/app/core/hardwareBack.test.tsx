import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildComment } from '../posts/fixtures';
import { createForumServices, POST } from '../posts/support';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const handlers = new Set<() => boolean>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

/** Calls the newest handler first, as Android does. Returns false if the app would close. */
async function pressBackButton() {
  let isHandled = false;
  act(() => {
    isHandled = [...handlers].reverse().some((handler) => handler());
  });
  await advanceTime(500);
  return isHandled;
}

test('opens the parent of a screen that a link launched', async () => {
  await renderApp({ user: STUDENT, path: 'profile/name' });

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('asks before discarding unsaved changes', async () => {
  await renderApp({ user: STUDENT, path: 'profile/name' });
  await typeText('Name', 'Jun Okafor');

  await pressBackButton();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('returns from another tab to Home', async () => {
  await renderApp({ user: STUDENT });
  await pressControl('Profile', 'tab');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('clears the search on Home', async () => {
  await renderApp({ user: STUDENT });
  await typeText('Search public forums', 'algo');

  await pressBackButton();

  expect(screen.getByLabelText('Search public forums')).toHaveDisplayValue('');
});

test('ends the editing of a comment and stays on its post', async () => {
  const services = createForumServices(POST, [buildComment(POST)]);
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });
  await pressControl('Comment options');
  await pressControl('Edit comment', 'menuitem');

  await pressBackButton();

  expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
});

test.each([
  ['Home', STUDENT],
  ['Sign in', undefined],
])('closes the app from %s', async (_screenName, user) => {
  await renderApp({ user });

  expect(await pressBackButton()).toBe(false);
});
