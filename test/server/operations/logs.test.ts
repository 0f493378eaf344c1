import { beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../../server/src/services/logger';
import { requestSignUp } from '../../support/accounts';
import { requireSuccess } from '../../support/apiClient';
import { SAMPLE_PDF, uploadFile } from '../../support/files';
import { sendMessage, setUpConversation } from '../../support/messages';
import { connectSocket } from '../../support/sockets';
import { createStudent, TEST_PASSWORD } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ services: { logger } });

beforeEach(() => void logLines.splice(0));

function waitForLogEntry(field: string, value: unknown) {
  return waitUntil(`an entry has ${field} ${value}`, () =>
    logLines.map((line) => JSON.parse(line)).find((entry) => entry[field] === value),
  );
}

test('a request is logged under the id that its response carries', async () => {
  const { headers } = await server.signedOut.get('/posts/123');
  expect(await waitForLogEntry('requestId', headers.get('x-request-id'))).toMatchObject({
    method: 'GET',
    route: '/posts/:id',
    status: 401,
    durationMs: expect.any(Number),
  });
});

test('a socket event is logged with its name and status', async () => {
  const socket = await connectSocket(server, await createStudent(server));
  await socket.send('message:send', {});
  expect(await waitForLogEntry('method', 'SOCKET')).toMatchObject({
    route: 'message:send',
    status: 400,
  });
});

test('a database error is logged with its request id and without the rejected value', async () => {
  const error = await server
    .selectRows('SELECT $1::uuid', ['private\ntext'])
    .catch((caught) => caught);
  vi.spyOn(server.db.sequelize, 'authenticate').mockRejectedValueOnce(error);
  const { headers } = await server.signedOut.get('/health');

  expect(await waitForLogEntry('msg', 'Request failed')).toMatchObject({
    requestId: headers.get('x-request-id'),
    err: { message: expect.stringContaining('uuid') },
  });
  expect(logLines.join()).not.toContain('private');
});

test('the log holds no token, code, address, signature or text of a user', async () => {
  const text = 'confidential';
  const { email, ticket, code } = await requestSignUp(server);
  const { token } = await requireSuccess(server.signedOut.post('/auth/verify', { ticket, code }));
  const { sender, conversation } = await setUpConversation(server);
  await sendMessage(sender, conversation, text);
  const socket = await connectSocket(server, sender);
  await socket.send('message:send', { conversationId: conversation.id, text });
  await socket.send(text);
  await sender.get(`/forums/search?q=${text}`);
  await sender.get(`/${text}`);
  const attachment = await uploadFile(sender);
  const link = await requireSuccess(sender.post(`/attachments/${attachment.id}/link`));
  const { pathname, search, searchParams } = new URL(link.url, server.url);
  const download = await server.signedOut.get(pathname + search);
  await waitForLogEntry('requestId', download.headers.get('x-request-id'));

  const log = logLines.join();
  const secrets = [email, ticket, token, sender.token, TEST_PASSWORD, text, SAMPLE_PDF.fileName];
  for (const secret of [...secrets, searchParams.get('signature') ?? '']) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
});
