import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, POST, pressControl, typeText } from '../posts/support';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

const POST_ROUTE = `GET /posts/${POST.id}`;
const POST_URL = `https://campus.example/app/posts/${POST.id}`;

function createServicesWithExpiredToken() {
  const services = createForumServices();
  services.server.setResponse(POST_ROUTE, createErrorResponse(401, 'unauthenticated', 'Sign in'));
  return services;
}

async function submitSignIn({ server }: FakeServices, user = STUDENT) {
  server.setResponse(POST_ROUTE, { body: POST });
  server.setResponse('POST /auth/signin', { body: { token: 'next', user } });
  await typeText('Email', user.email);
  await typeText('Password', 'correct horse battery');
  await pressControl('Sign in');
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

test('a shared URL that reaches the running app survives signing in', async () => {
  const services = await renderApp({ services: createForumServices() });
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  handleUrl({ url: POST_URL });
  await submitSignIn(services);

  expect(screen.getByText(POST.body)).toBeOnTheScreen();
});

test('a reader can share the link of a post', async () => {
  const services = createForumServices();
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}` });

  await pressControl('Post options');
  await pressControl('Share post', 'menuitem');

  expect(services.sharing.shareLink.mock.calls).toMatchObject([[{ url: POST_URL }]]);
});
