import { expect, test } from 'vitest';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('the health route reports ready', async () => {
  expect(await server.signedOut.get('/health')).toMatchObject({ status: 200 });
});

test('an unknown path returns a 404 error body', async () => {
  expect(await server.signedOut.get('/missing')).toMatchObject({
    status: 404,
    body: { error: { code: 'notFound' } },
  });
});

test('the root path redirects to the browser app', async () => {
  const response = await fetch(server.url, { redirect: 'manual' });
  expect(response.headers.get('location')).toBe('/app/');
});
