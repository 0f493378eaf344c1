import { screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const AVATAR_URL = '/attachments/photo/thumbnail';
const MENU_CLOSE_MS = 1_000;
const PHOTO = { fileName: 'portrait.jpg', mimeType: 'image/jpeg' };

async function openProfile(avatarUrl: string | null = null) {
  const services = await renderApp({ user: { ...STUDENT, avatarUrl }, path: 'profile' });
  services.server.setResponse('POST /attachments', { body: { id: 'photo' } });
  services.server.setResponse('PATCH /me', ({ body }) => ({
    body: { ...STUDENT, avatarUrl: body.avatarId && `/attachments/${body.avatarId}/thumbnail` },
  }));
  return services;
}

function getImageUris() {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

test('a picked photo becomes the avatar, and its local copy is deleted', async () => {
  const { pickers, localFiles } = await openProfile();
  pickers.queueFiles([PHOTO]);

  await pressControl('Add profile photo');

  await screen.findByRole('button', { name: 'Change profile photo' });
  expect(getImageUris()).toEqual([expect.stringContaining(AVATAR_URL)]);
  expect(localFiles.storedFiles.size).toBe(0);
});

test('removing the photo restores the initials', async () => {
  await openProfile(AVATAR_URL);

  await pressControl('Change profile photo');
  await pressControl('Remove photo', 'menuitem');
  await advanceTime(MENU_CLOSE_MS);

  await screen.findByRole('button', { name: 'Add profile photo' });
  expect(getImageUris()).toEqual([]);
});

test('a failed upload is reported and leaves the account unchanged', async () => {
  const { pickers, server } = await openProfile();
  pickers.queueFiles([PHOTO]);
  server.setOffline(true);

  await pressControl('Add profile photo');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(server.getRequests('PATCH /me')).toEqual([]);
});

test('an unreadable photo is named', async () => {
  const { pickers } = await openProfile();
  pickers.queueFiles([], [{ fileName: 'portrait.heic', reason: 'unreadable' }]);

  await pressControl('Add profile photo');

  expect(await screen.findByText(/portrait.heic couldn’t be read/)).toBeOnTheScreen();
});

test('denied photo access links to the device’s settings', async () => {
  const { pickers } = await openProfile();
  pickers.queueResult({ status: 'permissionDenied' });

  await pressControl('Add profile photo');
  await screen.findByText(/isn’t allowed to use your photos/);
  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
