import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { createForumServices, FORUM, POST } from '../posts/support';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildEventPost } from './fixtures';

const RSVP_ROUTE = `PUT /posts/${POST.id}/rsvp`;
const POST_IDS = { forumId: FORUM.id, postId: POST.id };
const GOING_POST = buildEventPost({ going: true, goingCount: 15 });

function openEvent(post = buildEventPost(), path = `posts/${post.id}`) {
  return renderApp({ services: createForumServices(post), user: STUDENT, path });
}

test('the feed shows the times of an event and how many are going', async () => {
  await openEvent(buildEventPost(), `forums/${FORUM.id}`);
  expect(await screen.findByText('Tue 13 Jan 2099, 17:00–19:00 · 14 going')).toBeOnTheScreen();
});

test('"Going" takes effect before the server responds', async () => {
  const { server } = await openEvent();
  server.deferResponse(RSVP_ROUTE);
  await pressControl('Going', 'radio');
  expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked();
  expect(screen.getByText('You and 14 others')).toBeOnTheScreen();
});

test('a stored response stays', async () => {
  const { server } = await openEvent();
  server.setResponse(RSVP_ROUTE, { body: GOING_POST });
  await pressControl('Going', 'radio');
  expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked();
});

test('a refused response is rolled back and explained', async () => {
  const { server } = await openEvent(GOING_POST);
  server.setResponse(RSVP_ROUTE, createErrorResponse(409, 'eventEnded', 'This event has ended'));
  await pressControl('Not going', 'radio');
  expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked();
  expect(screen.getByText('This event has ended')).toBeOnTheScreen();
});

test('a second response is sent only after the first, which does not replace it', async () => {
  const { server } = await openEvent();
  const respondToFirst = server.deferResponse(RSVP_ROUTE);
  await pressControl('Going', 'radio');
  await pressControl('Not going', 'radio');
  expect(server.getRequests(RSVP_ROUTE)).toHaveLength(1);

  server.deferResponse(RSVP_ROUTE);
  respondToFirst({ body: GOING_POST });
  await advanceTime(500);
  expect(server.getRequests(RSVP_ROUTE)[1].body).toEqual({ going: false });
  expect(screen.getByRole('radio', { name: 'Not going' })).toBeChecked();
});

test('an event that has ended offers no response', async () => {
  await openEvent(buildEventPost({ startsAt: '2020-01-01T10:00Z', endsAt: '2020-01-01T11:00Z' }));
  expect(await screen.findByText('Who was going')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
});

test('"Who’s going" lists the attendees', async () => {
  const { server } = await openEvent();
  const attendee = { id: 'noor', name: 'Noor Patel', avatarUrl: null, respondedAt: POST.createdAt };
  server.setResponse(`GET /posts/${POST.id}/attendees`, createPageResponse([attendee]));
  await pressControl(/Who’s going/);
  expect(screen.getByText('Noor Patel')).toBeOnTheScreen();
});

test('a live count changes only how many others are going', async () => {
  const { socketClient } = await openEvent(GOING_POST);
  await screen.findByText('You and 14 others');
  act(() => socketClient.emit('rsvp:count', { ...POST_IDS, goingCount: 21 }));
  expect(await screen.findByText('You and 20 others')).toBeOnTheScreen();
});

test('a response from another device is shown', async () => {
  const { socketClient } = await openEvent();
  await screen.findByText('14 people');
  act(() => socketClient.emit('rsvp:changed', { ...POST_IDS, going: true, goingCount: 15 }));
  expect(await screen.findByText('You and 14 others')).toBeOnTheScreen();
});

test('the viewer’s response survives a live edit of the event', async () => {
  const { socketClient } = await openEvent(GOING_POST);
  await screen.findByText('Library 3.02');
  const post = buildEventPost({ location: 'Room 2.14', goingCount: 15 });
  act(() => socketClient.emit('post:updated', { post, latestPostPreview: null }));
  await screen.findByText('Room 2.14');
  expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked();
});

test('the address of an online event is a link', async () => {
  await openEvent(buildEventPost({ location: 'https://meet.uni.example/graphs' }));
  expect(await screen.findByRole('link', { name: /meet.uni.example/ })).toBeOnTheScreen();
});

test('"(you)" is not part of an attendee’s name, which may be truncated', async () => {
  const services = createForumServices(GOING_POST);
  const attendee = { ...STUDENT, respondedAt: POST.createdAt };
  services.server.setResponse(`GET /posts/${POST.id}/attendees`, createPageResponse([attendee]));
  await renderApp({ services, user: STUDENT, path: `posts/${POST.id}/attendees` });
  expect(await screen.findByText('(you)')).not.toHaveProp('numberOfLines');
});
