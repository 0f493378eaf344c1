import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { createFieldErrorResponse, CREDENTIALS_RESPONSE, findHomeTab } from './support';

async function submitSignUp() {
  await pressControl('Create an account');
  await pressControl(/Lecturer/, 'radio');
  await typeText('Name', 'Mia Roth');
  await typeText('Email', 'mia.roth@uni.example');
  await typeText('Password', 'open sesame');
  await pressControl('Sign up');
}

async function openCodeScreen() {
  const services = await renderApp();
  services.server.setResponse('POST /auth/signup', { body: { ticket: 'ticket-1' } });
  services.server.setResponse('POST /auth/verify', CREDENTIALS_RESPONSE);
  await submitSignUp();
  return services;
}

async function restartApp(services) {
  await advanceTime();
  screen.unmount();
  await renderApp({ services });
}

test('an empty form marks every field and sends nothing', async () => {
  const { server } = await renderApp({ path: 'sign-up' });

  await pressControl('Sign up');

  expect(screen.getAllByText('This is required')).toHaveLength(3);
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/signup')).toEqual([]);
});

test('the sign-up carries the chosen role', async () => {
  const { server } = await openCodeScreen();

  expect(server.getRequests('POST /auth/signup')).toMatchObject([{ body: { role: 'lecturer' } }]);
});

test('the privacy policy cannot cover a sign-up that is being sent', async () => {
  const { server } = await renderApp();
  server.deferResponse('POST /auth/signup');

  await submitSignUp();

  expect(screen.getByRole('button', { name: 'How your data is used' })).toBeDisabled();
});

test('a code pasted with spaces is submitted without a press', async () => {
  const { server } = await openCodeScreen();

  await typeText('6-digit code', ' 012 345 ');

  expect(await findHomeTab()).toBeSelected();
  expect(server.getRequests('POST /auth/verify')).toMatchObject([
    { body: { ticket: 'ticket-1', code: '012345' } },
  ]);
});

test('an incorrect code is shown and is not submitted again', async () => {
  const { server } = await openCodeScreen();
  server.setResponse(
    'POST /auth/verify',
    createFieldErrorResponse('code', 'That code isn’t right'),
  );

  await typeText('6-digit code', '012345');

  expect(await screen.findByText('That code isn’t right')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
});

test('"Send again" requests a new code and clears the field', async () => {
  const { server } = await openCodeScreen();
  server.setResponse('POST /auth/resend', { status: 204 });
  await typeText('6-digit code', '012');

  await pressControl('Send again');

  expect(server.getRequests('POST /auth/resend')).toMatchObject([{ body: { ticket: 'ticket-1' } }]);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the code screen returns after a restart', async () => {
  const services = await openCodeScreen();

  await restartApp(services);
  await typeText('6-digit code', '012345');

  expect(await findHomeTab()).toBeSelected();
  expect(services.server.getRequests('POST /auth/verify')[0].body.ticket).toBe('ticket-1');
});

test('the password is not written to storage', async () => {
  const { storage } = await openCodeScreen();

  const storedText = [...storage.entries.values()].join();

  expect(storedText).toContain('ticket-1');
  expect(storedText).not.toContain('open sesame');
});

test('going back from the code screen shows the form as it was typed', async () => {
  await openCodeScreen();

  await pressControl('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia.roth@uni.example');
});

test('a code screen that the user left does not return after a restart', async () => {
  const services = await openCodeScreen();
  await pressControl('Back');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link to the code screen opens sign-in when no code is pending', async () => {
  await renderApp({ path: 'code' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
