import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, POST } from '../posts/support';
import { getTestToken } from '../support/createTestStore';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { submitSignIn } from '../support/submitSignIn';
import { LECTURER, STUDENT } from '../support/users';

const POST_ROUTE = `GET /posts/${POST.id}/comments`;
const POST_URL = `https://campus.example/app/posts/${POST.id}`;

function createServicesWithExpiredToken() {
  const services = createForumServices();
  services.server.setResponse(POST_ROUTE, ({ config }) =>
    config.headers.Authorization === `Bearer ${getTestToken(STUDENT)}`
      ? createErrorResponse(401, 'unauthenticated', 'Sign in')
      : { body: { post: POST, items: [], nextCursor: null } },
  );
  return services;
}

test('a link opened with an expired token survives signing in', async () => {
  const services = createServicesWithExpiredToken();
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });

  await submitSignIn(services, LECTURER);

  expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
});

test.each([
  ['returns for the same user', STUDENT, 1],
  ['does not open for another user', LECTURER, 0],
])('the screen on which a session expired %s', async (_outcome, user, expectedCount) => {
  const services = createServicesWithExpiredToken();
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await pressControl(POST.body);

  await submitSignIn(services, user);

  expect(screen.queryAllByLabelText('Add a comment')).toHaveLength(expectedCount);
});

test('a token that has expired at launch leads to Home without an error', async () => {
  const logError = jest.spyOn(console, 'error');
  const services = await renderApp({ user: STUDENT });

  act(() => services.socketClient.refuseToken());
  await submitSignIn(services, STUDENT);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(logError).not.toHaveBeenCalled();
});

test('a shared URL that reaches the running app survives signing in', async () => {
  const services = await renderApp({ services: createForumServices() });
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  act(() => handleUrl({ url: POST_URL }));
  await submitSignIn(services, STUDENT);

  expect(screen.getByText(POST.body)).toBeOnTheScreen();
});

test('a feed row shares the link of its post', async () => {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: `forums/${POST.forumId}` });

  await pressControl('Share post');

  expect(services.sharing.shareLink.mock.calls).toMatchObject([[{ url: POST_URL }]]);
});

test('a reader can share the link of a post', async () => {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });

  await pressControl('Post options');
  await pressControl('Share post', 'menuitem');

  expect(services.sharing.shareLink.mock.calls).toMatchObject([[{ url: POST_URL }]]);
});
