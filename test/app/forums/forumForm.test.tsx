import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildForum, createServicesWithForums, TEACHING_OWNER } from './fixtures';

async function submitNewClass(name: string) {
  const services = createServicesWithForums();
  services.server.setResponse('POST /forums', { body: buildForum() });
  await renderApp({ services, user: LECTURER, path: 'create/class' });
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  return () => services.server.getRequests('POST /forums');
}

test.each([
  [2, 'Use at least 3 characters'],
  [81, 'Use at most 80 characters'],
])('a name of %i emoji is refused and kept', async (emojiCount, expectedError) => {
  const name = '😀'.repeat(emojiCount);
  const getCreateRequests = await submitNewClass(name);
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  expect(getCreateRequests()).toEqual([]);
});

test('a name of 80 emoji creates a private class', async () => {
  const name = '😀'.repeat(80);
  const getCreateRequests = await submitNewClass(name);
  await waitFor(() =>
    expect(getCreateRequests()).toMatchObject([
      { body: { type: 'class', name, visibility: 'private', clientId: expect.any(String) } },
    ]),
  );
});

test('an owner who does not teach cannot choose Public', async () => {
  const forum = buildForum({ membership: { ...TEACHING_OWNER, teaches: false } });
  const services = createServicesWithForums(forum);
  await renderApp({ services, user: STUDENT, path: `forums/${forum.id}/edit` });
  expect(await screen.findByRole('radio', { name: /Public/ })).toBeDisabled();
});

test('an edit does not revert a visibility that was changed on another device', async () => {
  const forum = buildForum({ membership: TEACHING_OWNER, visibility: 'public' });
  const services = createServicesWithForums(forum);
  await renderApp({ services, user: LECTURER, path: `forums/${forum.id}/edit` });
  await screen.findByLabelText('Description');

  await emitEvent(services, 'forum:updated', { ...forum, visibility: 'private' });
  await typeText('Description', 'Graphs and greedy methods');
  await pressControl('Save');

  const [request] = services.server.getRequests(`PATCH /forums/${forum.id}`);
  expect(request.body).toEqual({ description: 'Graphs and greedy methods' });
});

test('a visibility that is reverted after a lost response is sent again', async () => {
  const forum = buildForum({ membership: TEACHING_OWNER, visibility: 'private' });
  const services = createServicesWithForums(forum);
  const route = `PATCH /forums/${forum.id}`;
  services.server.setResponse(route, 'timeout');
  await renderApp({ services, user: LECTURER, path: `forums/${forum.id}/edit` });
  await pressControl(/Public/, 'radio');
  await pressControl('Save');

  await pressControl(/Private/, 'radio');
  await pressControl('Save');

  expect(services.server.getRequests(route)[1].body).toEqual({ visibility: 'private' });
});
