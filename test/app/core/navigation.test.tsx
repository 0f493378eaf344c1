import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';

test('a signed-out launch shows no tabs', async () => {
  await renderApp({ path: 'profile' });

  expect(screen.getByText('Quadside')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
});

test('a signed-in launch opens Home', async () => {
  await renderApp({ user: STUDENT });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await renderApp({ user: STUDENT });

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

test('a deep link opens its screen', async () => {
  await renderApp({ user: STUDENT, path: 'profile' });

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('an unknown link says so, and leads to Home', async () => {
  await renderApp({ user: STUDENT, path: 'no/such/screen' });
  expect(screen.getByText('Link not found')).toBeOnTheScreen();

  await pressControl('Back to Home');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('an unknown link leads a signed-out user to Sign in', async () => {
  await renderApp({ path: 'no/such/screen' });
  expect(screen.getByText('Link not found')).toBeOnTheScreen();

  await pressControl('Sign in');

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

test.each(['?source=mail', 'sign-in'])('the link /app/%s opens Home directly', async (path) => {
  await renderApp({ user: STUDENT, path });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a link whose id would alter an API path is unknown', async () => {
  const { server } = await renderApp({ user: STUDENT, path: 'forums/..%2Fme' });

  expect(screen.getByText('Link not found')).toBeOnTheScreen();
  expect(server.getRequests('GET /forums/../me')).toEqual([]);
});
