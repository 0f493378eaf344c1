import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../../src/store/draftThunks';
import { createFakeServices } from '../../fakes/fakeServices';
import { createTestStore } from '../support/createTestStore';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

const DIALOG_CLOSE_MS = 1_000;

function openProfile(services = createFakeServices()) {
  return renderApp({ services, user: STUDENT, path: 'profile' });
}

async function openProfileWithDraft() {
  const services = createFakeServices();
  const store = await createTestStore(services, STUDENT);
  await store.dispatch(saveDraft('answer:1', { values: { text: 'My proof' }, clientId: '1' }));
  return openProfile(services);
}

/** Returns a function that answers the pending request for the account. */
async function openEditNameLink() {
  const services = createFakeServices();
  const respond = services.server.deferResponse('GET /me');
  await renderApp({ services, user: STUDENT, path: 'profile/name' });
  return async (name: string) => {
    respond({ body: { ...STUDENT, name } });
    await advanceTime();
  };
}

test('the profile shows a name that was changed on another device', async () => {
  const services = createFakeServices();
  services.server.setResponse('GET /me', { body: { ...STUDENT, name: 'Jun Berg' } });

  await openProfile(services);

  expect(screen.getByText('Jun Berg')).toBeOnTheScreen();
});

test('a link to Edit name shows a name that was changed on another device', async () => {
  const respondWithName = await openEditNameLink();

  await respondWithName('Jun Berg');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jun Berg');
});

test('a name that loads late does not replace typed text', async () => {
  const respondWithName = await openEditNameLink();
  await typeText('Name', 'Jun Holm');

  await respondWithName('Jun Berg');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jun Holm');
});

test('a saved name appears on the profile', async () => {
  const { server } = await openProfile();
  server.setResponse('PATCH /me', ({ body }) => ({ body: { ...STUDENT, ...body } }));

  await pressControl('Edit name');
  await typeText('Name', 'Jun Berg');
  await pressControl('Save');

  expect(await screen.findByText('Jun Berg')).toBeOnTheScreen();
});

test('a name that could not be saved stays in its field', async () => {
  const { server } = await openProfile();
  server.setOffline(true);

  await pressControl('Edit name');
  await typeText('Name', 'Jun Berg');
  await pressControl('Save');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jun Berg');
});

test('the chosen theme survives a restart', async () => {
  const services = await openProfile();
  await pressControl('Dark', 'radio');

  screen.unmount();
  await openProfile(services);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByText(STUDENT.name)).toHaveStyle({ color: '#FFFFFF' });
});

test('signing out without drafts asks nothing', async () => {
  const { tokenVault } = await openProfile();

  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await tokenVault.readToken()).toBeNull();
});

test('cancelling the warning about unsent drafts keeps the session', async () => {
  const { tokenVault } = await openProfileWithDraft();

  await pressControl('Sign out');
  expect(screen.getByText('Delete your unsent draft?')).toBeOnTheScreen();
  await pressControl('Cancel');
  await advanceTime(DIALOG_CLOSE_MS);

  expect(await tokenVault.readToken()).not.toBeNull();
});

test('confirming the warning signs out and deletes the drafts', async () => {
  const { storage } = await openProfileWithDraft();

  await pressControl('Sign out');
  await pressControl('Delete and sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await advanceTime();

  expect([...storage.entries.values()].join()).not.toMatch(/My proof|Lindqvist/);
});
