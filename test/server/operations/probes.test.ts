import { ConnectionRefusedError } from 'sequelize';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer({
  environment: {
    LOG_LEVEL: 'silent',
    MINIMUM_APP_VERSION: '0.9.0',
    IOS_UPDATE_URL: 'https://store.example/ios',
  },
});

test('without its database the server is live but not ready', async () => {
  vi.spyOn(server.db.sequelize, 'authenticate').mockRejectedValue(
    new ConnectionRefusedError(new Error('ECONNREFUSED')),
  );
  expect((await server.signedOut.get('/health/live')).status).toBe(200);
  expect((await server.signedOut.get('/health')).status).toBe(503);
});

test('the version policy reports the operator’s settings', async () => {
  expect((await server.signedOut.get('/version-policy')).body).toEqual({
    minimumVersion: '0.9.0',
    androidUpdateUrl: null,
    iosUpdateUrl: 'https://store.example/ios',
  });
});
