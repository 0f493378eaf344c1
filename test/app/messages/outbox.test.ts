import fc from 'fast-check';
import { discardOutboxEntry } from '../../../src/store/messages/outboxEntries';
import { enqueueMessage, retryOutboxEntry } from '../../../src/store/messages/outboxThunks';
import { signOut } from '../../../src/store/sessionThunks';
import { createLocalAttachment } from '../../../src/utils/draftAttachments';
import { LECTURER, STUDENT } from '../support/users';
import {
  CONVERSATION_ID,
  createFakeChat,
  launchClient,
  runPendingWork,
  type FakeChat,
} from './fakeChat';

function getStoredTexts(chat: FakeChat) {
  return chat.messages.map(({ text }) => text);
}

function dropConnection(chat: FakeChat) {
  chat.setOnline(false);
  return { error: { kind: 'offline' } };
}

test('a message whose ack was lost is stored once, and the same text typed again is another', async () => {
  const chat = createFakeChat();
  const firstClient = await launchClient(chat, STUDENT);
  chat.respondToSend.mockImplementationOnce((input) => {
    chat.storeOwnMessage(input);
    return dropConnection(chat);
  });
  await firstClient.sendText('ok');
  await runPendingWork();
  expect(firstClient.getOutbox()).toMatchObject([{ failureReason: null }]);
  firstClient.stop();

  chat.setOnline(true);
  const client = await launchClient(chat);
  await client.sendText('ok');
  await runPendingWork();

  expect(getStoredTexts(chat)).toEqual(['ok', 'ok']);
  expect(client.getTexts()).toEqual(['ok', 'ok']);
  expect(client.getOutbox()).toEqual([]);
});

test('a message fails after three ack timeouts, and a retry reuses its client id', async () => {
  const chat = createFakeChat();
  const client = await launchClient(chat, STUDENT);
  for (let attempt = 0; attempt < 3; attempt++) {
    chat.respondToSend.mockReturnValueOnce({ error: { kind: 'timeout' } });
  }
  await client.sendText('ok');
  await runPendingWork();
  const [entry] = client.getOutbox();
  expect(entry?.failureReason).toMatch(/took too long/);

  client.store.dispatch(retryOutboxEntry(entry!));
  await runPendingWork();

  expect(chat.messages).toMatchObject([{ text: 'ok', clientId: entry?.clientId }]);
});

test('deleting a message aborts its upload, and the next message follows at once', async () => {
  const chat = createFakeChat();
  const { server, pickers } = chat.services;
  const client = await launchClient(chat, STUDENT);
  server.setResponse(
    'POST /attachments',
    ({ config }) =>
      new Promise((resolve) => config.signal.addEventListener('abort', () => resolve('offline'))),
  );
  pickers.queueFiles([{ fileName: 'lecture.mp4' }]);
  const { files } = await pickers.pickFiles({ maxCount: 1 });
  const attachments = [createLocalAttachment(files[0], 'upload-1')];
  await client.store.dispatch(enqueueMessage(CONVERSATION_ID, { text: '', attachments }));
  await client.sendText('Wrong file');
  await jest.advanceTimersByTimeAsync(0);

  client.store.dispatch(discardOutboxEntry(client.getOutbox()[0]));
  server.getRequests('POST /attachments')[0].config.onUploadProgress({ progress: 0.1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStoredTexts(chat)).toEqual(['Wrong file']);
});

test('the next user sends nothing that was queued before a sign-out', async () => {
  const chat = createFakeChat();
  const firstClient = await launchClient(chat, STUDENT);
  chat.setOnline(false);
  await firstClient.sendText('Private note');
  await firstClient.store.dispatch(signOut(STUDENT.id));
  await runPendingWork();
  firstClient.stop();

  chat.setOnline(true);
  await launchClient(chat, LECTURER);

  expect(chat.messages).toEqual([]);
  expect([...chat.services.storage.entries.values()].join()).not.toContain('Private note');
});

test('a message queued before a session expired is sent when its author signs in again', async () => {
  const chat = createFakeChat();
  const firstClient = await launchClient(chat, STUDENT);
  chat.setOnline(false);
  await firstClient.sendText('Still here');
  chat.services.socketClient.refuseToken();
  await runPendingWork();
  firstClient.stop();

  chat.setOnline(true);
  await launchClient(chat, STUDENT);

  expect(getStoredTexts(chat)).toEqual(['Still here']);
});

const stepArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant('send') },
  { weight: 2, arbitrary: fc.constantFrom('connect', 'wait') },
  { weight: 3, arbitrary: fc.constantFrom('drop', 'restart', 'receive', 'loseEvent', 'delete') },
);
const outcomeArbitrary = fc.constantFrom('ack', 'lostRequest', 'lostAck', 'ackTimeout');

/** Gives each send the next of `outcomes`, and acknowledges all later ones. */
function scriptOutcomes(chat: FakeChat, outcomes: string[]) {
  const timedOutClientIds = new Set<string>();
  chat.respondToSend.mockImplementation(async (input) => {
    const outcome = outcomes.shift();
    // Latency varies, so sends that overlapped would be stored out of order.
    await new Promise((resolve) => setTimeout(resolve, outcomes.length % 4));
    if (outcome === 'lostRequest') return dropConnection(chat);
    const message = chat.storeOwnMessage(input);
    if (outcome === 'lostAck') return dropConnection(chat);
    chat.emitChange(message);
    if (outcome !== 'ackTimeout' || timedOutClientIds.has(input.clientId))
      return { data: { message } };
    timedOutClientIds.add(input.clientId);
    return { error: { kind: 'timeout' } };
  });
}

async function checkDelivery(steps: string[], outcomes: string[]) {
  const chat = createFakeChat();
  const remainingOutcomes = [...outcomes];
  scriptOutcomes(chat, remainingOutcomes);
  let client = await launchClient(chat, STUDENT);
  const typedTexts: string[] = [];

  const stepRunners: Record<string, (text: string) => unknown> = {
    send(text) {
      typedTexts.push(text);
      return client.sendText(text);
    },
    async restart() {
      client.stop();
      jest.clearAllTimers();
      client = await launchClient(chat);
    },
    delete() {
      const message = chat.messages.find(({ clientId, deleted }) => !clientId && !deleted);
      if (message) chat.emitChange(chat.deleteMessage(message));
    },
    connect: () => chat.setOnline(true),
    drop: () => chat.setOnline(false),
    receive: (text) => chat.emitChange(chat.storeMessage(text)),
    loseEvent: (text) => chat.storeMessage(text),
    wait: runPendingWork,
  };
  for (const [index, step] of steps.entries()) await stepRunners[step]!(`Text ${index}`);
  await runPendingWork();
  remainingOutcomes.length = 0;
  chat.setOnline(false);
  chat.setOnline(true);
  await runPendingWork();
  client.stop();

  const ownMessages = chat.messages.filter(({ senderId }) => senderId === STUDENT.id);
  expect(ownMessages.map(({ text }) => text)).toEqual(typedTexts);
  expect(client.getTexts()).toEqual(getStoredTexts(chat));
  expect(client.getOutbox()).toEqual([]);
}

test('every message arrives once and in order through drops, lost acks and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      fc.array(outcomeArbitrary, { maxLength: 15, size: 'max' }),
      checkDelivery,
    ),
    { seed: 20_270_108, numRuns: 60 },
  );
});
