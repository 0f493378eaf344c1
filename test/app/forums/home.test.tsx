import { fireEvent, screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildForum, createServicesWithForums, FORUM_ID, TEACHING_OWNER } from './fixtures';

const PENDING_REQUEST = { forumId: FORUM_ID, forumName: 'Algorithms', status: 'pending' };

test('a student with no forums is prompted, and is not offered Create class', async () => {
  await renderApp({ services: createServicesWithForums(), user: STUDENT });
  expect(await screen.findByText('No classes or forums yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create forum' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create class' })).toBeNull();
});

test('a class shows its join code to its owner', async () => {
  const forum = buildForum({ membership: TEACHING_OWNER, latestPostPreview: 'Problem set 4' });
  await renderApp({ services: createServicesWithForums(forum), user: LECTURER });
  expect(await screen.findByText('CS 201 · Private · Code K7QX4M')).toBeOnTheScreen();
});

test('a member sees the latest post and the unread count', async () => {
  const forum = buildForum({ unreadCount: 5, latestPostPreview: 'Problem set 4' });
  await renderApp({ services: createServicesWithForums(forum), user: STUDENT });
  expect(await screen.findByText('Problem set 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 unread posts')).toBeOnTheScreen();
});

test('a pending request turns into the class once it is approved', async () => {
  const services = createServicesWithForums();
  services.server.setResponse('GET /memberships/pending', createPageResponse([PENDING_REQUEST]));
  await renderApp({ services, user: STUDENT });
  await screen.findByText('Request pending');

  services.server.setResponse('GET /memberships/pending', createPageResponse([]));
  services.server.setResponse('GET /forums', createPageResponse([buildForum()]));
  await emitEvent(services, 'membership:changed', {
    ...PENDING_REQUEST,
    previousStatus: 'pending',
    status: 'active',
  });

  expect(await screen.findByText('CS 201 · 184 members')).toBeOnTheScreen();
  expect(screen.queryByText('Request pending')).toBeNull();
});

test('joining from search shows Request pending when approval is needed', async () => {
  const services = createServicesWithForums();
  const result = { ...buildForum({ visibility: 'public' }), membershipStatus: null };
  services.server.setResponse('GET /forums/search', createPageResponse([result]));
  services.server.setResponse('POST /memberships', { body: PENDING_REQUEST });
  await renderApp({ services, user: STUDENT });

  fireEvent.changeText(await screen.findByLabelText('Search public forums'), 'algo');
  fireEvent.press(await screen.findByRole('button', { name: 'Join Algorithms' }));

  expect(await screen.findByText('Request pending')).toBeOnTheScreen();
});
