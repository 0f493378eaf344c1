import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildForum, createServicesWithForums, FORUM_ID } from './fixtures';

const FORUM_ROUTE = `GET /forums/${FORUM_ID}`;
const REQUEST = { forumId: FORUM_ID, forumName: 'Algorithms', status: 'pending' };

function renderWithPendingRequest(path: string) {
  const services = createServicesWithForums(buildForum());
  services.server.setResponse('POST /memberships', { body: REQUEST });
  services.server.setResponse(FORUM_ROUTE, createErrorResponse(403, 'requestPending', ''));
  return renderApp({ services, user: STUDENT, path });
}

function approveRequest(services: Awaited<ReturnType<typeof renderApp>>) {
  services.server.setResponse(FORUM_ROUTE, { body: buildForum() });
  const change = { ...REQUEST, previousStatus: 'pending', status: 'active' };
  return emitEvent(services, 'membership:changed', change);
}

test('an invitation that is opened while signed out says that it will open next', async () => {
  await renderApp({ path: 'join/K7QX4M' });
  expect(await screen.findByText(/your link will open next/)).toBeOnTheScreen();
});

test('an approved request leads into the class', async () => {
  const services = await renderWithPendingRequest('join/K7QX4M');
  await pressControl('Join');
  await approveRequest(services);

  await pressControl('Open class');

  expect(screen.getByRole('tab', { name: 'Posts' })).toBeSelected();
});

test('a class that is open while its request is pending loads on approval', async () => {
  const services = await renderWithPendingRequest(`forums/${FORUM_ID}`);
  await screen.findByText('Request pending');

  await approveRequest(services);

  expect(await screen.findByRole('tab', { name: 'Posts' })).toBeSelected();
});
