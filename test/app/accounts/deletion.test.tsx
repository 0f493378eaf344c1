import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../../src/store/draftThunks';
import { createFakeServices } from '../../fakes/fakeServices';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildMember, FORUM_ID } from '../forums/fixtures';
import { createTestStore } from '../support/createTestStore';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { createFieldErrorResponse } from './support';

const OWNED_CLASS = {
  id: FORUM_ID,
  type: 'class',
  name: 'Algorithms',
  successor: STUDENT,
  isLastMember: false,
  isLastTeacher: false,
  deletedAnswerCount: 0,
};
const EMPTY_CLASS = { ...OWNED_CLASS, successor: null, isLastMember: true, deletedAnswerCount: 12 };

async function openDeletion(forums: object[] = []) {
  const services = createFakeServices();
  const store = await createTestStore(services, LECTURER);
  await store.dispatch(saveDraft('compose:1', { values: { body: 'My draft' }, clientId: '1' }));
  services.server.setResponse('GET /me/deletion-preview', { body: { forums } });
  services.server.setResponse('DELETE /me', { status: 204 });
  await renderApp({ services, user: LECTURER, path: 'profile/delete' });
  await screen.findByLabelText('Type DELETE to confirm');
  return services;
}

async function submitDeletion(keyword = 'DELETE') {
  await typeText('Type DELETE to confirm', keyword);
  await pressControl('Delete my account');
  await advanceTime();
}

test.each(['', 'delete', 'DELET'])('the keyword %j deletes nothing', async (keyword) => {
  const { server } = await openDeletion();

  await submitDeletion(keyword);

  expect(screen.getByText('Type DELETE in capital letters')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('the space that a keyboard adds after the keyword is ignored', async () => {
  await openDeletion();

  await submitDeletion('DELETE ');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

test.each([
  ['success', { status: 204 }, 'Your account has been deleted'],
  ['401', createErrorResponse(401, 'unauthenticated', 'Sign in'), /If you can still sign in/],
])('a %s signs out and wipes the device', async (_outcome, response, expectedMessage) => {
  const { server, storage, tokenVault } = await openDeletion();
  server.setResponse('DELETE /me', response);

  await submitDeletion();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await tokenVault.readToken()).toBeNull();
  expect([...storage.entries.values()].join()).not.toMatch(/My draft|Okafor/);
});

test('the chosen successor is sent in place of the default one', async () => {
  const { server } = await openDeletion([OWNED_CLASS]);
  const member = buildMember();
  server.setResponse(`GET /forums/${FORUM_ID}/members`, createPageResponse([member]));

  await pressControl(new RegExp(STUDENT.name));
  await screen.findByText(member.user.name);
  await pressControl(new RegExp(member.user.name));
  await submitDeletion();

  expect(server.getRequests('DELETE /me')[0].body).toEqual({
    successors: [{ forumId: FORUM_ID, userId: member.userId }],
  });
});

test('the successor cannot be changed while the deletion is being sent', async () => {
  const { server } = await openDeletion([OWNED_CLASS]);
  server.deferResponse('DELETE /me');

  await submitDeletion();

  expect(screen.getByRole('button', { name: new RegExp(STUDENT.name) })).toBeDisabled();
});

test('when the successor has left, the screen shows that the class and its answers would go', async () => {
  const { server } = await openDeletion([OWNED_CLASS]);
  server.setResponse('DELETE /me', createFieldErrorResponse('successorId', 'Choose another owner'));
  server.setResponse('GET /me/deletion-preview', { body: { forums: [EMPTY_CLASS] } });

  await submitDeletion();

  expect(await screen.findByText(/12 answers and their scores will be deleted/)).toBeOnTheScreen();
  expect(screen.getByText('Choose another owner')).toBeOnTheScreen();
});
