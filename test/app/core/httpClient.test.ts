import { createHttpClient } from '../../../src/services/httpClient';
import {
  createErrorResponse,
  createScriptedServer,
  type ScriptedResponse,
} from '../../fakes/scriptedServer';

async function sendScripted(response: ScriptedResponse, token: string | null = 'secret') {
  const server = createScriptedServer();
  server.setResponse('GET /me', response);
  const context = { serverUrl: 'https://campus.example', token, language: 'en' };
  const outcome = await createHttpClient(server.adapter).send({ url: '/me' }, context);
  return { ...outcome, config: server.getRequests('GET /me')[0].config };
}

test('a request carries the token, the language and a 15 s timeout', async () => {
  const { config } = await sendScripted({ body: {} });

  expect(config).toMatchObject({
    baseURL: 'https://campus.example',
    timeout: 15_000,
    headers: { Authorization: 'Bearer secret', 'Accept-Language': 'en' },
  });
});

test('a signed-out request has no Authorization header', async () => {
  const { config } = await sendScripted({ body: {} }, null);

  expect(config.headers.has('Authorization')).toBe(false);
});

test('an empty 204 response is a success', async () => {
  const { result } = await sendScripted({ status: 204 });

  expect(result.error).toBeUndefined();
});

test('a refusal keeps its status, code, message and fields', async () => {
  const fields = { name: 'This is required' };
  const { result } = await sendScripted(
    createErrorResponse(400, 'required', 'Invalid', { fields }),
  );

  expect(result.error).toEqual({
    kind: 'server',
    status: 400,
    code: 'required',
    message: 'Invalid',
    fields,
  });
});

const htmlPage = { body: '<html></html>', headers: { 'content-type': 'text/html' } };

test.each<[string, string, ScriptedResponse]>([
  ['a network error', 'offline', 'offline'],
  ['a timeout', 'timeout', 'timeout'],
  ['a 502 from a reverse proxy', 'offline', { ...htmlPage, status: 502 }],
  ['a 401 from a reverse proxy', 'unexpected', { ...htmlPage, status: 401 }],
  ['the 200 page of a captive portal', 'unexpected', htmlPage],
])('%s is reported as %s', async (_description, kind, response) => {
  const { result } = await sendScripted(response);

  expect(result.error).toEqual({ kind });
});
