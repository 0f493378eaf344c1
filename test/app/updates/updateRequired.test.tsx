import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';

const POLICY = {
  minimumVersion: '1.1.0',
  androidUpdateUrl: 'https://store.example/android',
  iosUpdateUrl: 'https://store.example/ios',
};

function createServicesWithPolicy(overrides = {}) {
  const services = createFakeServices();
  services.server.setResponse('GET /version-policy', { body: { ...POLICY, ...overrides } });
  return services;
}

test('the app starts before the version check has finished', async () => {
  const services = createFakeServices();
  const respond = services.server.deferResponse('GET /version-policy');
  await renderApp({ services });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  respond({ body: POLICY });
  expect(await screen.findByText('Time to update')).toBeOnTheScreen();
});

test('a release at the minimum version is not asked to update', async () => {
  await renderApp({ services: createServicesWithPolicy({ minimumVersion: '1.0.0' }) });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the update button opens the link of this platform', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderApp({ services: createServicesWithPolicy(), user: LECTURER });
  fireEvent.press(screen.getByRole('button', { name: 'Get the update' }));
  expect(Linking.openURL).toHaveBeenCalledWith(POLICY.iosUpdateUrl);
});

test('without an update link the screen says where to update', async () => {
  await renderApp({ services: createServicesWithPolicy({ iosUpdateUrl: null }) });
  expect(screen.getByText('Update the app from where you installed it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get the update' })).toBeNull();
});

test('a signed-out user can switch to a server that supports this release', async () => {
  const services = createServicesWithPolicy();
  await renderApp({ services });
  services.server.setResponse('GET /health', { body: { status: 'ready' } });
  services.server.setResponse('GET /version-policy', { body: { minimumVersion: null } });

  fireEvent.press(screen.getByRole('button', { name: 'Choose another campus' }));
  const addressField = screen.getByDisplayValue('https://campus.example');
  fireEvent.changeText(addressField, 'other.example');
  fireEvent(addressField, 'submitEditing');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
