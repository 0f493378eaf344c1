import { fireEvent, screen } from '@testing-library/react-native';
import { mergeAssignment } from '../../../src/store/realtime/mergeAssignment';
import { createErrorResponse } from '../../fakes/scriptedServer';
import {
  AS_GRADER,
  buildAssignmentPost,
  createServicesWithAssignment,
  POST_PATH,
} from '../assignments/fixtures';
import { emitEvent } from '../support/emitEvent';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

const EXTENSION_PATH = `${POST_PATH}/extensions/${STUDENT.id}`;
const DUE_AT = '2099-03-31T12:00:59.999Z';
const NO_EXTENSION = { student: STUDENT, extension: null, isActive: false, request: null };
const EXTENDED = { extension: { dueAt: DUE_AT, closedAt: null }, deadline: DUE_AT };
const ENDED = { state: 'ended', handInRefusal: 'assignmentEnded', answersRefusal: null } as const;

async function sendRequestForm() {
  await pressControl(/Ask for more time/);
  fireEvent.changeText(await screen.findByLabelText('New due time'), '2099-03-31T12:00:00Z');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'I have been ill.');
  await pressControl('Send');
}

test('a request sends its reason and the end of the picked minute', async () => {
  const services = createServicesWithAssignment();
  const route = `PUT /${POST_PATH}/extension-request`;
  services.server.setResponse(`GET /${EXTENSION_PATH}`, { body: NO_EXTENSION });
  services.server.setResponse(route, { body: NO_EXTENSION });
  await renderApp({ services, user: STUDENT, path: POST_PATH });

  await sendRequestForm();

  expect(services.server.getRequests(route)[0].body).toMatchObject({
    dueAt: DUE_AT,
    reason: 'I have been ill.',
  });
});

test.each([
  ['is not sent again if the server holds it', 'I have been ill.', 1],
  ['is sent again if the server holds an earlier attempt', 'Ill', 2],
])('a request %s', async (_name, reason, expectedIdCount) => {
  const services = createServicesWithAssignment();
  const route = `PUT /${POST_PATH}/extension-request`;
  services.server.setResponse(`GET /${EXTENSION_PATH}`, { body: NO_EXTENSION });
  services.server.setResponse(route, { body: { request: { dueAt: DUE_AT, reason } } });
  await renderApp({ services, user: STUDENT, path: POST_PATH });

  await sendRequestForm();

  const clientIds = services.server.getRequests(route).map(({ body }) => body.clientId);
  expect(new Set(clientIds).size).toBe(expectedIdCount);
});

test('an extension for a student who has read the answers is confirmed first', async () => {
  const services = createServicesWithAssignment(AS_GRADER);
  const route = `PUT /${EXTENSION_PATH}`;
  const responses = [
    createErrorResponse(409, 'reopeningNotConfirmed', 'Confirm'),
    { body: NO_EXTENSION },
  ];
  services.server.setResponse(`GET /${EXTENSION_PATH}`, { body: NO_EXTENSION });
  services.server.setResponse(route, () => responses.shift());
  await renderApp({ services, user: LECTURER, path: EXTENSION_PATH });

  fireEvent.changeText(await screen.findByLabelText('New due time'), '2099-03-31T12:00:00Z');
  await pressControl('Give more time');
  expect(screen.getByText(/Jun Lindqvist has seen their classmates’ answers/)).toBeOnTheScreen();
  await pressControl('Give it anyway');

  expect(services.server.getRequests(route)[1].body).toEqual({
    dueAt: DUE_AT,
    confirmReopening: true,
  });
});

test('after the class’s deadline, End now names the students who still have time', async () => {
  const services = createServicesWithAssignment({ ...AS_GRADER, state: 'ended' });
  services.server.setResponse(`GET /${POST_PATH}/extension-summary`, {
    body: { extendedStudents: [STUDENT], pendingRequestCount: 0 },
  });
  await renderApp({ services, user: LECTURER, path: POST_PATH });
  await pressControl('End now');
  expect(screen.getByText(/also ends one student’s extension:\sJun Lindqvist/)).toBeOnTheScreen();
});

test('a granted extension reopens the assignment on the student’s screen', async () => {
  const services = createServicesWithAssignment(ENDED);
  await renderApp({ services, user: STUDENT, path: POST_PATH });

  const post = buildAssignmentPost(EXTENDED);
  services.server.setResponse(`GET /${POST_PATH}`, { body: post });
  await emitEvent(services, 'extension:decided', {
    postId: post.id,
    title: 'Problem set 4',
    decision: 'granted',
  });

  expect(await screen.findByRole('button', { name: 'Write answer' })).toBeOnTheScreen();
});

test('an edit that is sent to the whole class keeps the student’s extension', () => {
  const { assignment } = mergeAssignment(buildAssignmentPost(EXTENDED), buildAssignmentPost(ENDED));
  expect(assignment).toMatchObject({
    state: 'open',
    deadline: DUE_AT,
    handInRefusal: null,
    answersRefusal: 'availableAfterDeadline',
  });
});
