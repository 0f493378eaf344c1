import { STUDENT } from '../support/users';
import { createFakeChat, launchClient, runPendingWork } from './fakeChat';

const RATE_LIMITED = { status: 429, code: 'tooManyRequests', retryAfterSeconds: 30 };
const UNAVAILABLE = { status: 503, code: 'serviceUnavailable' };

async function sendRefusedMessage(error: object) {
  const chat = createFakeChat();
  const client = await launchClient(chat, STUDENT);
  chat.respondToSend.mockReturnValueOnce({ error: { kind: 'server', message: 'Wait', ...error } });
  await client.sendText('First');
  return { chat, client };
}

test('a rate-limited message waits for the delay that the server names', async () => {
  const { chat, client } = await sendRefusedMessage(RATE_LIMITED);

  await jest.advanceTimersByTimeAsync(29_000);
  expect(client.getOutbox()).toMatchObject([{ failureReason: null }]);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(chat.messages).toMatchObject([{ text: 'First' }]);
});

test.each([RATE_LIMITED, UNAVAILABLE])(
  'messages keep their order after a $status',
  async (error) => {
    const { chat, client } = await sendRefusedMessage({ ...error, retryAfterSeconds: undefined });

    await client.sendText('Second');
    await runPendingWork();

    expect(chat.messages).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  },
);
