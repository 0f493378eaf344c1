import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, setPostResponses } from '../posts/support';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import {
  buildAnswer,
  buildAssignmentPost,
  createServicesWithAssignment,
  POST_PATH,
} from './fixtures';

const ANSWER_PATH = `${POST_PATH}/answer`;
const HAND_IN_ROUTE = `PUT /${ANSWER_PATH}`;
const ENDED = { state: 'ended', handInRefusal: 'assignmentEnded', answersRefusal: null };

async function openMyAnswer(assignment = {}, answer = null) {
  const myAnswer = answer && { ...answer, attachmentCount: 0 };
  const services = createServicesWithAssignment({ myAnswer, ...assignment });
  services.server.setResponse(`GET /${ANSWER_PATH}`, { body: answer });
  services.server.setResponse(HAND_IN_ROUTE, ({ body }) => ({
    body: buildAnswer({ text: body.text }),
  }));
  await renderApp({ services, user: STUDENT, path: ANSWER_PATH });
  await advanceTime();
  return services;
}

test('a draft survives an expired session, marked as not handed in', async () => {
  const services = await openMyAnswer();
  services.server.setResponse(
    HAND_IN_ROUTE,
    createErrorResponse(401, 'unauthenticated', 'Sign in'),
  );
  await typeText('Your answer', 'Half a proof');
  await pressControl('Submit');
  expect(screen.queryByLabelText('Your answer')).toBeNull();

  screen.unmount();
  await renderApp({ services, user: STUDENT, path: ANSWER_PATH });
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Half a proof');
  expect(screen.getByText(/^Not handed in/)).toBeVisible();
});

test('handing in deletes the draft', async () => {
  const services = await openMyAnswer();
  await typeText('Your answer', 'Use Bellman–Ford.\n');
  const myAnswer = { ...buildAnswer(), attachmentCount: 0 };
  setPostResponses(services.server, buildAssignmentPost({ myAnswer }));
  await pressControl('Submit');
  expect(screen.getByRole('button', { name: 'Edit and resubmit' })).toBeVisible();
  expect(screen.queryByText(/draft/i)).toBeNull();
});

test('an unchanged answer cannot be resubmitted', async () => {
  await openMyAnswer({}, buildAnswer());
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeDisabled();
  await typeText('Your answer', 'Use Dijkstra.');
  expect(screen.getByRole('button', { name: 'Resubmit' })).toBeEnabled();
});

test.each([
  ['an unedited editor shows the new version', 'First', 'Second'],
  ['an edited editor keeps its text', 'First, edited', 'First, edited'],
])('after a hand-in on another device, %s', async (_name, typedText, expectedText) => {
  const answer = buildAnswer({ text: 'First' });
  const services = await openMyAnswer({}, answer);
  await typeText('Your answer', typedText);

  services.server.setResponse(`GET /${ANSWER_PATH}`, {
    body: { ...answer, text: 'Second', versionNumber: 2 },
  });
  await emitEvent(services, 'ownAnswer:changed', { postId: answer.postId });

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(expectedText);
});

test('Retry hands in no second copy once the stored version has arrived', async () => {
  const answer = buildAnswer({ text: 'First' });
  const services = await openMyAnswer({}, answer);
  const respond = services.server.deferResponse(HAND_IN_ROUTE);
  await typeText('Your answer', 'Second');
  await pressControl('Resubmit');
  services.server.setResponse(`GET /${ANSWER_PATH}`, {
    body: { ...answer, text: 'Second', versionNumber: 2 },
  });
  await emitEvent(services, 'ownAnswer:changed', { postId: answer.postId });

  respond('timeout');
  await advanceTime();
  await pressControl('Retry');

  expect(services.server.getRequests(HAND_IN_ROUTE)).toHaveLength(1);
});

test('"Submit" is disabled while a picked file is being copied', async () => {
  const { pickers } = await openMyAnswer();
  pickers.pickFiles = () => new Promise(() => {});
  await typeText('Your answer', 'See the PDF.');
  await pressControl('Add file');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('no file can be added while the answer is being sent', async () => {
  const { server } = await openMyAnswer();
  server.deferResponse(HAND_IN_ROUTE);
  await typeText('Your answer', 'See the PDF.');
  await pressControl('Submit');
  expect(screen.getByRole('button', { name: 'Add file' })).toBeDisabled();
});

test('edits made after a lost response are handed in under a new client id', async () => {
  const { server } = await openMyAnswer();
  const responses = [
    'timeout',
    { body: buildAnswer({ text: 'First' }) },
    { body: buildAnswer({ text: 'Second' }) },
  ];
  server.setResponse(HAND_IN_ROUTE, () => responses.shift());
  await typeText('Your answer', 'First');
  await pressControl('Submit');
  await typeText('Your answer', 'Second');
  await pressControl('Submit');

  const [lost, retried, resent] = server.getRequests(HAND_IN_ROUTE).map(({ body }) => body);
  expect(retried.clientId).toBe(lost.clientId);
  expect(resent.clientId).not.toBe(lost.clientId);
  expect(resent.text).toBe('Second');
});

test('a late answer is sent only after a confirmation', async () => {
  const { server } = await openMyAnswer({ state: 'ended', allowLate: true });
  await typeText('Your answer', 'Sorry for the delay');
  await pressControl('Submit');
  expect(server.getRequests(HAND_IN_ROUTE)).toHaveLength(0);
  await pressControl('Hand in');
  expect(server.getRequests(HAND_IN_ROUTE)).toHaveLength(1);
});

test('a late answer whose response was lost is not shown as an unsent draft', async () => {
  const { server } = await openMyAnswer({ state: 'ended', allowLate: true });
  const answer = buildAnswer({ late: true });
  const myAnswer = { ...answer, attachmentCount: 0 };
  await typeText('Your answer', answer.text);
  server.setResponse(HAND_IN_ROUTE, 'timeout');
  server.setResponse(`GET /${POST_PATH}`, { body: buildAssignmentPost({ ...ENDED, myAnswer }) });
  server.setResponse(`GET /${ANSWER_PATH}`, { body: answer });
  await pressControl('Submit');
  await pressControl('Hand in');

  expect(await screen.findByText(/^Received/)).toBeVisible();
  expect(screen.queryByText(/Not handed in/)).toBeNull();
});

test('at the deadline the editor becomes read-only, and the draft stays readable', async () => {
  const deadline = new Date(Date.now() + 4_000).toISOString();
  const { server } = await openMyAnswer({ deadline });
  await typeText('Your answer', 'Half a proof');
  server.setResponse(`GET /${POST_PATH}`, { body: buildAssignmentPost({ ...ENDED, deadline }) });
  await advanceTime(5_000);

  expect(await screen.findByText('Half a proof')).toBeVisible();
  expect(screen.queryByLabelText('Your answer')).toBeNull();
});

test('a score of 0 is shown with its feedback', async () => {
  await openMyAnswer(ENDED, buildAnswer({ score: 0, feedback: 'Wrong problem set' }));
  expect(screen.getByText('0 / 100')).toBeVisible();
  expect(screen.getByText('Wrong problem set')).toBeVisible();
});

test('a score stays with the earlier version that received it', async () => {
  const answer = buildAnswer({ versionNumber: 2 });
  const { server } = await openMyAnswer({}, answer);
  const firstVersion = buildAnswer({ text: 'First try', score: 60, gradedBy: LECTURER });
  server.setResponse(`GET /answers/${answer.id}/versions`, createPageResponse([firstVersion]));
  expect(screen.queryByText('60 / 100')).toBeNull();

  await pressControl('Earlier versions (1)');
  expect(screen.getByText('First try')).toBeVisible();
  expect(screen.getByText('60 / 100')).toBeVisible();
});

test('the editor shows the instructions on request', async () => {
  await openMyAnswer();
  await pressControl('Instructions');
  expect(screen.getByText(buildAssignmentPost().body)).toBeOnTheScreen();
});

test('a file that was handed in opens from the editor', async () => {
  const file = {
    id: 'proof',
    fileName: 'proof.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    image: null,
  };
  const { server, downloads } = await openMyAnswer({}, buildAnswer({ attachments: [file] }));
  server.setResponse('POST /attachments/proof/link', { body: { url: '/signed/proof' } });
  await pressControl('Open proof.pdf');
  expect(downloads.openedUrls).toEqual(['https://campus.example/signed/proof']);
});

test('the feed marks an assignment that was handed in', async () => {
  const post = buildAssignmentPost({ myAnswer: { ...buildAnswer(), attachmentCount: 0 } });
  await renderApp({
    services: createForumServices(post),
    user: STUDENT,
    path: `forums/${FORUM.id}`,
  });
  expect(await screen.findByText(/100 points · Handed in$/)).toBeOnTheScreen();
});
