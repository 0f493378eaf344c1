import { validateInput } from '@quadside/rules/common/validation';
import { screen } from '@testing-library/react-native';
import { serverAddressSchema } from '../../../src/utils/serverAddress';
import { createFakeServices } from '../../fakes/fakeServices';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function submitAddress(address: string) {
  await typeText('Server address', address);
  await pressControl('Connect');
}

/** Submits the sign-in form and returns the URL of the server that received it. */
async function getSignInServerUrl({ server }) {
  await typeText('Email', 'mia.roth@uni.example');
  await typeText('Password', 'open sesame');
  await pressControl('Sign in');
  return server.getRequests('POST /auth/signin')[0].config.baseURL;
}

test.each([
  ['quadside.uni.example', 'https://quadside.uni.example'],
  [' Quadside.Uni.example/ ', 'https://quadside.uni.example'],
  ['quadside.uni.example.', 'https://quadside.uni.example'],
  ['HTTPS://quadside.uni.example/app/forums/1?tab=posts', 'https://quadside.uni.example'],
  ['quadside.uni.example:8443', 'https://quadside.uni.example:8443'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('the address %j means %s', (address, expectedUrl) => {
  expect(validateInput(serverAddressSchema, { address }).value).toEqual({ address: expectedUrl });
});

test.each(['', 'https://', 'my campus', 'mia.roth@uni.example', 'ftp://uni.example'])(
  'the address %j is refused',
  (address) => {
    expect(validateInput(serverAddressSchema, { address }).fieldErrors).toMatchObject({
      address: { code: 'invalidServerAddress' },
    });
  },
);

test('a phone without a server asks for one and then signs in there', async () => {
  const services = await renderApp({
    services: { ...createFakeServices(), defaultServerUrl: null },
  });
  services.server.setResponse('GET /health', { body: { status: 'ready' } });

  await submitAddress('quadside.uni.example');

  expect(await getSignInServerUrl(services)).toBe('https://quadside.uni.example');
});

test.each([
  ['other.example', 'offline', /Can’t reach that address/],
  ['http://192.0.2.1', { body: { status: 'ready' } }, /Try it without “http:\/\/”/],
  ['other.example', { body: { status: 'UP' } }, /isn’t a Quadside server/],
])('%s is not saved when its health check gives %j', async (address, response, expectedMessage) => {
  const services = await renderApp();
  services.server.setResponse('GET /health', response);
  await pressControl('Change server');

  await submitAddress(address);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await pressControl('Back');
  expect(await getSignInServerUrl(services)).toBe(services.defaultServerUrl);
});

test('a debug build accepts a plain HTTP address', async () => {
  const services = await renderApp({
    services: { ...createFakeServices(), defaultServerUrl: null, allowsPlainHttp: true },
  });
  services.server.setResponse('GET /health', { body: { status: 'ready' } });

  await submitAddress('http://127.0.0.1:3000');

  expect(await getSignInServerUrl(services)).toBe('http://127.0.0.1:3000');
});

test('a health check that finishes after the user has left saves nothing', async () => {
  const services = await renderApp();
  const respond = services.server.deferResponse('GET /health');
  await pressControl('Change server');
  await submitAddress('other.example');
  await pressControl('Back');

  respond({ body: { status: 'ready' } });
  await advanceTime();

  expect(await getSignInServerUrl(services)).toBe(services.defaultServerUrl);
});

test('an app with a fixed server offers no way to change it', async () => {
  await renderApp({
    services: { ...createFakeServices(), canChangeServer: false },
    path: 'server',
  });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change server' })).toBeNull();
});
