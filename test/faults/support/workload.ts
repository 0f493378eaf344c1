import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { createSocketClient } from '../../../src/services/socketClient';
import { createApiClient } from '../../support/apiClient';
import { createClassWithAssignment } from '../../support/assignments';
import { buildUploadForm } from '../../support/files';
import { openConversation } from '../../support/messages';
import type { TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import type { Deployment } from './deployment';

const REQUEST_INTERVAL_MS = 20;
export const RECOVERY_TIMEOUT_MS = 60_000;

/**
 * Two students hand in answers with a file, and message each other over sockets, until `stop`.
 * Requests alternate between the processes, and each is retried until it is acknowledged.
 */
export async function startWorkload(deployment: Deployment) {
  const { nodes } = deployment;
  const { student, classmate, post } = await createClassWithAssignment(deployment);
  const conversation = await openConversation(student, classmate);
  const failures: { operation: string; status: number }[] = [];
  let isStopping = false;
  let isAborted = false;
  onTestFinished(() => void (isAborted = true));

  /** `sendRequest` resolves to no status when the process is unreachable. */
  async function retryRequest(operation: string, sendRequest, firstAttempt = 0) {
    for (let attempt = firstAttempt; !isAborted; attempt += 1) {
      await sleep(REQUEST_INTERVAL_MS);
      const { status, body } = await sendRequest(attempt % nodes.length);
      if (status < 300) return body;
      if (status) failures.push({ operation, status });
    }
    return new Promise(() => {});
  }

  function prepareHttpRequest(user: TestUser, method: string, path: string, body?: unknown) {
    return (nodeIndex: number) =>
      createApiClient(nodes[nodeIndex].url, user.token)
        .sendRequest(method, path, body)
        .catch(() => ({}));
  }

  /** Like the app, learns of messages from events and from a catch-up after each connection. */
  function connectDevice(user: TestUser, serverUrl: string) {
    const client = createSocketClient();
    const receivedSequences = new Set<number>();

    async function fetchMissedMessages() {
      let after = 0;
      while (receivedSequences.has(after + 1)) after += 1;
      const path = `/conversations/${conversation.id}/changes?limit=100&after=${after}`;
      const page = await retryRequest('catch-up', prepareHttpRequest(user, 'GET', path));
      for (const { sequence } of page.items) receivedSequences.add(sequence);
      if (page.nextCursor) await fetchMissedMessages();
    }

    client.connect(
      { serverUrl, token: user.token, language: 'en' },
      {
        onConnect: fetchMissedMessages,
        onDisconnect: () => {},
        onConnectError: () => {},
        onTokenRefused: () => failures.push({ operation: 'connect', status: 401 }),
        onEvent: (name, payload) =>
          name === 'message:new' && receivedSequences.add(payload.sequence),
      },
    );
    onTestFinished(client.disconnect);
    return { user, client, receivedSequences };
  }

  const students = [student, classmate];
  const devices = students.flatMap((user) => nodes.map(({ url }) => connectDevice(user, url)));

  async function writeAnswer(user: TestUser, text: string, index: number) {
    const file = { fileName: 'answer.txt', mimeType: 'text/plain', content: text };
    const form = buildUploadForm(file, { clientId: randomUUID() });
    const upload = prepareHttpRequest(user, 'POST', '/attachments', form);
    const attachment = await retryRequest('upload', upload, index);
    const input = { text, attachmentIds: [attachment.id], clientId: randomUUID() };
    const handIn = prepareHttpRequest(user, 'PUT', `/posts/${post.id}/answer`, input);
    await retryRequest('answer', handIn, index + 1);
  }

  async function writeMessage(user: TestUser, text: string, index: number) {
    const input = { conversationId: conversation.id, clientId: randomUUID(), text };
    async function sendMessage(nodeIndex: number) {
      const { client } = devices.filter((device) => device.user === user)[nodeIndex];
      client.retryConnection();
      const { error } = await client.send('message:send', input);
      return { status: error ? error.status : 200 };
    }
    await retryRequest('message', sendMessage, index);
  }

  function startWriter(user: TestUser, writeText: typeof writeAnswer) {
    const acknowledgedTexts: string[] = [];
    async function runLoop() {
      for (let index = 0; !isStopping; index += 1) {
        const text = `Text ${index} of ${user.name}`;
        await writeText(user, text, index);
        acknowledgedTexts.push(text);
      }
    }
    return { user, acknowledgedTexts, completion: runLoop() };
  }

  const answerWriters = students.map((user) => startWriter(user, writeAnswer));
  const messageWriters = students.map((user) => startWriter(user, writeMessage));
  const writers = [...answerWriters, ...messageWriters];

  /** Resolves once every writer has begun and finished a write. */
  function waitForProgress() {
    const initialCounts = writers.map(({ acknowledgedTexts }) => acknowledgedTexts.length);
    return waitUntil(
      'every writer makes progress',
      () =>
        writers.every(
          ({ acknowledgedTexts }, index) => acknowledgedTexts.length >= initialCounts[index] + 2,
        ),
      RECOVERY_TIMEOUT_MS,
    );
  }

  await waitForProgress();
  return {
    answerWriters,
    messageWriters,
    devices,
    failures,
    waitForProgress,
    waitForFailure(operation: string) {
      const initialCount = failures.length;
      return waitUntil(`${operation} fails`, () =>
        failures.slice(initialCount).find((failure) => failure.operation === operation),
      );
    },
    async stop() {
      isStopping = true;
      await Promise.all(writers.map(({ completion }) => completion));
    },
  };
}

export type Workload = Awaited<ReturnType<typeof startWorkload>>;
