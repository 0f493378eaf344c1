import { screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/ui/Button';
import { createFakeServices } from '../../fakes/fakeServices';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createFieldErrorResponse, CREDENTIALS_RESPONSE, findHomeTab } from './support';

async function submitSignIn(response) {
  const services = await renderApp();
  services.server.setResponse('POST /auth/signin', response);
  await typeText('Email', 'Mia.Roth@Uni.example ');
  await typeText('Password', 'open sesame');
  await pressControl('Sign in');
  return services;
}

test('signing in stores the token and opens Home', async () => {
  const { server, tokenVault } = await submitSignIn(CREDENTIALS_RESPONSE);

  expect(await findHomeTab()).toBeSelected();
  expect(await tokenVault.readToken()).toBe('new-token');
  expect(server.getRequests('POST /auth/signin')).toMatchObject([
    { body: { email: 'mia.roth@uni.example', password: 'open sesame' } },
  ]);
});

test('a wrong password is shown and the form keeps its text', async () => {
  await submitSignIn(createFieldErrorResponse('password', 'That email and password don’t match'));

  expect(await screen.findByText('That email and password don’t match')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('open sesame');
});

test('a sign-in that timed out can be retried', async () => {
  const { server } = await submitSignIn('timeout');
  server.setResponse('POST /auth/signin', CREDENTIALS_RESPONSE);

  await pressControl('Retry');

  expect(await findHomeTab()).toBeSelected();
});

test('the fields are marked for password managers', async () => {
  await renderApp();

  expect(screen.getByLabelText('Email')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test('a footer from the entry point can sign in', async () => {
  const credentials = { email: 'mia.roth@uni.example', password: 'open sesame' };
  const SignInFooter = ({ onSignIn }) => (
    <Button label="Mia" onPress={() => onSignIn(credentials)} />
  );
  const { server } = await renderApp({ services: { ...createFakeServices(), SignInFooter } });
  server.setResponse('POST /auth/signin', CREDENTIALS_RESPONSE);

  await pressControl('Mia');

  expect(await findHomeTab()).toBeSelected();
});

test('a forgotten password is reset for the address that was already typed', async () => {
  const { server } = await renderApp();
  server.setResponse('POST /auth/password/forgot', { body: { ticket: 'ticket-1' } });
  server.setResponse('POST /auth/password/reset', CREDENTIALS_RESPONSE);
  await typeText('Email', 'mia.roth@uni.example');

  await pressControl('Forgot password?');
  await pressControl('Send code');
  await typeText('6-digit code', '012345');
  await typeText('New password', 'a brand new password');
  await pressControl('Change password');

  expect(await findHomeTab()).toBeSelected();
  expect(server.getRequests('POST /auth/password/forgot')[0].body).toEqual({
    email: 'mia.roth@uni.example',
  });
});
