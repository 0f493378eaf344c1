import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@quadside/rules/common/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildAnswer, createServicesWithAssignment, POST_PATH } from './fixtures';

const ANSWER_PATH = `${POST_PATH}/answer`;
const SEAL_ROUTE = `POST /${ANSWER_PATH}/seal`;
const HAND_IN_ROUTE = `PUT /${ANSWER_PATH}`;
const UPLOAD_ROUTE = 'POST /attachments';
const SEAL_ID = randomUUID();
const ATTACHMENT = {
  id: randomUUID(),
  fileName: 'proof.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  sha256: 'ab'.repeat(32),
  image: null,
};

function createSealResponse(lifetimeMs = 30 * MINUTE_MS) {
  const now = new Date();
  const expiresAt = addDuration(now, lifetimeMs).toISOString();
  return { body: { id: SEAL_ID, sealedAt: now.toISOString(), expiresAt } };
}

/** Submits an answer whose one file keeps uploading until `finishUpload` is called. */
async function submitDuringUpload(responsesByRoute = {}, text = 'The proof is attached.') {
  const services = createServicesWithAssignment();
  let resolveUpload;
  const responses = {
    [UPLOAD_ROUTE]: () => new Promise((resolve) => (resolveUpload = resolve)),
    [SEAL_ROUTE]: createSealResponse(),
    [HAND_IN_ROUTE]: { body: buildAnswer({ text, attachments: [ATTACHMENT] }) },
    ...responsesByRoute,
  };
  for (const [route, response] of Object.entries(responses)) {
    services.server.setResponse(route, response);
  }
  services.pickers.queueFiles([{ fileName: 'proof.pdf' }]);
  await renderApp({ services, user: STUDENT, path: ANSWER_PATH });
  fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
  await pressControl('Add file');
  await pressControl('Submit');

  async function finishUpload(response = { body: ATTACHMENT }) {
    resolveUpload(response);
    await advanceTime(100);
    await advanceTime(100);
  }
  return { services, server: services.server, finishUpload };
}

async function restartApp(services) {
  screen.unmount();
  await renderApp({ services, user: STUDENT });
}

test('a file-only answer is sealed, and not handed in, while the file uploads', async () => {
  const { services, server } = await submitDuringUpload({}, '');
  const [file] = services.localFiles.storedFiles.values();
  const sha256 = await services.localFiles.computeSha256(file);

  expect(screen.getByText('Time secured, uploading')).toBeVisible();
  expect(server.getRequests(SEAL_ROUTE)[0].body.files).toEqual([
    { fileName: 'proof.pdf', sizeBytes: 2048, sha256 },
  ]);
  expect(server.getRequests(HAND_IN_ROUTE)).toEqual([]);
});

test('the same upload completes the hand-in after the student leaves the editor', async () => {
  const { server, finishUpload } = await submitDuringUpload();
  await pressControl('Close');
  await finishUpload();

  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(server.getRequests(HAND_IN_ROUTE).map(({ body }) => body)).toMatchObject([
    { text: 'The proof is attached.', attachmentIds: [ATTACHMENT.id], sealId: SEAL_ID },
  ]);
});

test('a completed hand-in leaves no draft or file on the device', async () => {
  const { services, finishUpload } = await submitDuringUpload();
  await finishUpload();
  const storageKeys = await services.storage.getAllKeys();
  expect(storageKeys.filter((key) => key.startsWith('drafts:'))).toEqual([]);
  expect(services.localFiles.storedFiles.size).toBe(0);
});

test('the hand-in resumes under its seal after a restart', async () => {
  const { services, server } = await submitDuringUpload();
  server.setResponse(UPLOAD_ROUTE, { body: ATTACHMENT });
  await restartApp(services);

  expect(await screen.findByText('Answer handed in')).toBeOnTheScreen();
  expect(server.getRequests(SEAL_ROUTE)).toHaveLength(1);
});

test('the hand-in resumes after an expired session', async () => {
  const { services, server, finishUpload } = await submitDuringUpload({
    [HAND_IN_ROUTE]: createErrorResponse(401, 'unauthenticated', 'Sign in'),
  });
  await finishUpload();
  server.setResponse(HAND_IN_ROUTE, { body: buildAnswer() });
  await restartApp(services);
  expect(await screen.findByText('Answer handed in')).toBeOnTheScreen();
});

test('an interrupted upload starts again by itself', async () => {
  const { server, finishUpload } = await submitDuringUpload();
  await finishUpload(createErrorResponse(503, 'serviceUnavailable', 'Try again'));
  await advanceTime(5_000);
  await finishUpload();
  expect(server.getRequests(HAND_IN_ROUTE)).toHaveLength(1);
});

test('the time is not shown as secured until a retry of the seal is confirmed', async () => {
  const { server } = await submitDuringUpload({ [SEAL_ROUTE]: 'timeout' });
  expect(screen.getByText('Securing your time')).toBeVisible();
  server.setResponse(SEAL_ROUTE, createSealResponse());
  await advanceTime(5_000);

  expect(await screen.findByText('Time secured, uploading')).toBeVisible();
  const clientIds = server.getRequests(SEAL_ROUTE).map(({ body }) => body.clientId);
  expect(new Set(clientIds).size).toBe(1);
});

test('an expired seal is no longer shown as secured', async () => {
  await submitDuringUpload({ [SEAL_ROUTE]: () => createSealResponse(3_000) });
  await advanceTime(5_000);
  expect(screen.getByText('Still uploading, time no longer secured')).toBeVisible();
});

test.each([
  ['seal', SEAL_ROUTE],
  ['hand-in', HAND_IN_ROUTE],
])('a refused %s turns the answer back into a draft', async (_name, route) => {
  const { finishUpload } = await submitDuringUpload({
    [route]: createErrorResponse(409, 'sealSuperseded', 'You have submitted a newer answer'),
  });
  await finishUpload();
  expect(screen.getByText(/kept as a draft. You have submitted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The proof is attached.');
  expect(screen.getByRole('button', { name: 'Remove proof.pdf' })).toBeVisible();
});

test('a refused file is reported outside the editor', async () => {
  const { finishUpload } = await submitDuringUpload();
  await pressControl('Close');
  await finishUpload(createErrorResponse(415, 'fileIsExecutable', 'Programs can’t be attached'));
  expect(screen.getByText(/^Your answer isn’t handed in yet/)).toBeOnTheScreen();
});

test('an answer with a refused file cannot be submitted', async () => {
  await submitDuringUpload({
    [UPLOAD_ROUTE]: createErrorResponse(415, 'fileIsExecutable', 'Programs can’t be attached'),
  });
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('stopping returns to the editor with the text', async () => {
  await submitDuringUpload();
  await pressControl('Stop handing in');
  await pressControl('Stop');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The proof is attached.');
});

test('the receipt shows the exact size and checksum of each file', async () => {
  const answer = buildAnswer({ attachments: [ATTACHMENT] });
  const services = createServicesWithAssignment({ myAnswer: { ...answer, attachmentCount: 1 } });
  services.server.setResponse(`GET /${ANSWER_PATH}`, { body: answer });
  await renderApp({ services, user: STUDENT, path: ANSWER_PATH });
  await pressControl('Receipt');
  expect(screen.getByText('2,048 bytes · SHA-256')).toBeVisible();
  expect(screen.getByText(ATTACHMENT.sha256)).toBeVisible();
});

test('the text of a pending answer is formatted', async () => {
  await submitDuringUpload({}, 'The **proof** is attached.');
  expect(await screen.findByText('The proof is attached.')).toBeOnTheScreen();
});
