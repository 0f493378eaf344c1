import { fireEvent, screen } from '@testing-library/react-native';
import {
  AS_GRADER,
  buildAssignmentPost,
  createServicesWithAssignment,
  POST_PATH,
} from '../assignments/fixtures';
import { emitEvent } from '../support/emitEvent';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';

const EXTENSION_PATH = `${POST_PATH}/extensions/${STUDENT.id}`;
const FRIDAY = '2099-03-27T12:00:59.999Z';
const SUNDAY = '2099-03-29T12:00:59.999Z';
const MONDAY = '2099-03-30T12:00:59.999Z';
const REQUEST = {
  dueAt: FRIDAY,
  reason: 'Ill',
  status: 'pending',
  requestedAt: '2099-03-20T12:00:00.000Z',
};
const REQUESTED = { student: STUDENT, extension: null, isActive: false, request: REQUEST };

async function openForm(user, path: string) {
  const services = createServicesWithAssignment(user === LECTURER ? AS_GRADER : {});
  services.server.setResponse(`GET /${EXTENSION_PATH}`, { body: REQUESTED });
  await renderApp({ services, user, path });
  await screen.findByLabelText('New due time');
  return services;
}

async function changeOnServer(services, changes: object) {
  services.server.setResponse(`GET /${EXTENSION_PATH}`, { body: { ...REQUESTED, ...changes } });
  await emitEvent(services, 'assignment:extensions', { postId: buildAssignmentPost().id });
}

describe('the lecturer’s form', () => {
  const grantRoute = `PUT /${EXTENSION_PATH}`;

  test('follows an extension that a co-lecturer gives', async () => {
    const services = await openForm(LECTURER, EXTENSION_PATH);
    await changeOnServer(services, {
      extension: { dueAt: MONDAY, closedAt: null },
      isActive: true,
      request: { ...REQUEST, status: 'granted' },
    });
    await pressControl('Change due time');
    expect(services.server.getRequests(grantRoute)[0].body).toEqual({ dueAt: MONDAY });
  });

  test('keeps the chosen time when the student sends a new request', async () => {
    const services = await openForm(LECTURER, EXTENSION_PATH);
    fireEvent.changeText(screen.getByLabelText('New due time'), '2099-03-29T12:00:00Z');
    await changeOnServer(services, {
      request: { ...REQUEST, dueAt: MONDAY, requestedAt: '2099-03-21T12:00:00.000Z' },
    });
    await pressControl('Give more time');
    expect(services.server.getRequests(grantRoute)[0].body).toEqual({ dueAt: SUNDAY });
  });

  test('cannot give time while a decline is being sent', async () => {
    const { server } = await openForm(LECTURER, EXTENSION_PATH);
    server.deferResponse(`POST /${EXTENSION_PATH}/decline`);
    await pressControl(/^Decline/);
    expect(screen.getByRole('button', { name: 'Give more time' })).toBeDisabled();
  });
});

test.each([
  ['an unedited request form shows the new reason', 'Ill', 'In hospital'],
  ['an edited request form keeps its reason', 'Very ill', 'Very ill'],
])('after a request from another device, %s', async (_name, typedReason, expectedReason) => {
  const services = await openForm(STUDENT, `${POST_PATH}/extension-request`);
  await typeText('Reason', typedReason);
  await changeOnServer(services, { request: { ...REQUEST, reason: 'In hospital' } });
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expectedReason);
});
