import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { createFieldErrorResponse } from './support';

async function submitPasswordChange(response) {
  const services = await renderApp({ user: STUDENT, path: 'profile' });
  services.server.setResponse('PUT /me/password', response);
  await pressControl('Change password');
  await screen.findByLabelText('Current password');
  await typeText('Current password', 'my old password');
  await typeText('New password', 'my new password ');
  await pressControl('Save new password');
  return services;
}

test('both passwords are sent as typed, and the change is confirmed', async () => {
  const { server } = await submitPasswordChange({ status: 204 });

  expect(await screen.findByText(/Password changed/)).toBeOnTheScreen();
  expect(server.getRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'my old password',
    password: 'my new password ',
  });
});

test('a wrong current password is reported, and the new one stays in its field', async () => {
  const message = 'That isn’t your current password';
  await submitPasswordChange(createFieldErrorResponse('currentPassword', message));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('my new password');
});
