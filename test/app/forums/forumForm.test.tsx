import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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
