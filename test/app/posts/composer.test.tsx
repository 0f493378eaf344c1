import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildAssignmentPost } from '../assignments/fixtures';
import { buildMember } from '../forums/fixtures';
import { pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { LECTURER, STUDENT } from '../support/users';
import { buildAuthor } from './fixtures';
import { createForumServices, FEED_URL, FORUM, POST } from './support';

const FORUM_ROUTE = `GET /forums/${FORUM.id}`;
const CREATE_ROUTE = `POST ${FEED_URL}`;
const UPDATE_ROUTE = `PATCH /posts/${POST.id}`;
const SERVER_FAILURE = { status: 500 };
const OWN_POST = { ...POST, author: buildAuthor(), body: 'Room 2' };

function openComposer(services = createForumServices(), user = STUDENT) {
  return renderApp({ services, user, path: `forums/${FORUM.id}/compose` });
}

/** Posts "Room 2", which the server stores although the request times out. */
async function postWithLostResponse() {
  const services = await openComposer();
  services.server.setResponse(CREATE_ROUTE, 'timeout');
  await typeText('Text', OWN_POST.body);
  await pressControl('Post');
  services.server.setResponse(CREATE_ROUTE, { body: OWN_POST });
  return services;
}

test.each([
  ['offered to a lecturer', LECTURER, 1],
  ['hidden from a student', STUDENT, 0],
])('the Assignment kind is %s', async (_description, user, expectedCount) => {
  await openComposer(createForumServices(), user);
  expect(screen.queryAllByRole('radio', { name: 'Assignment' })).toHaveLength(expectedCount);
});

test('an empty post is refused beside its field', async () => {
  await openComposer();
  await pressControl('Post');
  expect(screen.getByText('Write something or attach a file')).toBeOnTheScreen();
});

test('choosing a kind does not by itself make a draft', async () => {
  await openComposer(createForumServices(), LECTURER);
  await pressControl('Assignment', 'radio');
  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
});

test('offline, the draft is saved and "Post" is disabled', async () => {
  const services = createForumServices();
  services.server.setOffline(true);
  await openComposer(services);
  await typeText('Text', 'Room 2');
  expect(screen.getByText('Offline · Draft saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test.each([
  ['Only members can post here', createErrorResponse(403, 'membershipRequired', '')],
  ['Archived · Read-only', { body: { ...FORUM, archivedAt: FORUM.createdAt } }],
])('a link to the composer shows "%s" and disables "Post"', async (message, forumResponse) => {
  const services = createForumServices();
  services.server.setResponse(FORUM_ROUTE, forumResponse);
  await openComposer(services);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('"Post" is disabled while a file uploads', async () => {
  const { server, pickers } = await openComposer();
  server.setResponse('POST /attachments', () => new Promise(() => {}));
  pickers.queueFiles([{ fileName: 'notes.pdf' }]);
  await pressControl('Add file');
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('"Post" is disabled while a picked file is being copied', async () => {
  const { pickers } = await openComposer();
  pickers.pickFiles = () => new Promise(() => {});
  await pressControl('Add file');
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('"Retry" does not post without a file that is still uploading', async () => {
  const { server, pickers } = await postWithLostResponse();
  server.deferResponse('POST /attachments');
  pickers.queueFiles([{ fileName: 'notes.pdf' }]);
  await pressControl('Add file');
  await pressControl('Retry');
  expect(screen.getByText('Wait until your files are attached')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('the kind cannot be changed while a post is being sent', async () => {
  const { server } = await openComposer();
  server.deferResponse(CREATE_ROUTE);
  await typeText('Text', OWN_POST.body);
  await pressControl('Post');
  expect(screen.getByRole('radio', { name: 'Event' })).toBeDisabled();
});

test('no mention is offered while a post is being sent', async () => {
  const { server } = await openComposer();
  server.setResponse(`GET /forums/${FORUM.id}/members`, createPageResponse([buildMember()]));
  server.deferResponse(CREATE_ROUTE);
  await typeText('Text', '@No');
  const selection = { start: 3, end: 3 };
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', { nativeEvent: { selection } });
  await screen.findByText('Noor Patel');
  await pressControl('Post');
  expect(screen.queryByText('Noor Patel')).toBeNull();
});

test('a change made while a post is being sent does not leave it as a draft', async () => {
  const { server, storage } = await openComposer();
  const respond = server.deferResponse(CREATE_ROUTE);
  await typeText('Text', OWN_POST.body);
  await pressControl('Post');
  await pressControl('Event', 'radio');
  respond({ body: OWN_POST });
  await screen.findByText('Posted');
  expect([...storage.entries.keys()].join()).not.toContain('drafts');
});

test('a draft sent again after a restart repeats its request and clientId', async () => {
  const services = await postWithLostResponse();
  screen.unmount();
  await openComposer(services);
  await pressControl('Post');
  const [firstBody, secondBody] = services.server.getRequests(CREATE_ROUTE).map(({ body }) => body);
  expect(firstBody).toMatchObject({ body: 'Room 2', clientId: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test('a draft changed after a lost response can replace the stored post', async () => {
  const { server } = await postWithLostResponse();
  await typeText('Text', 'Room 3');
  await pressControl('Post');
  await pressControl('Replace it');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ body: 'Room 3' });
});

test('a draft changed after a lost response can be posted beside the stored post', async () => {
  const { server } = await postWithLostResponse();
  await typeText('Text', 'Room 3');
  await pressControl('Post');
  await pressControl('Keep both');
  const [firstBody, , lastBody] = server.getRequests(CREATE_ROUTE).map(({ body }) => body);
  expect(lastBody.body).toBe('Room 3');
  expect(lastBody.clientId).not.toBe(firstBody.clientId);
});

test('a discarded draft does not return after a restart', async () => {
  const services = await openComposer();
  await typeText('Text', 'Room 2');
  await pressControl('Discard draft');
  await pressControl('Discard');
  screen.unmount();
  await openComposer(services);
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
});

test('an edit sends only the fields that were changed', async () => {
  const assignmentPost = buildAssignmentPost({ dueAt: '2999-01-15T12:00:30.500Z' });
  const post = { ...assignmentPost, id: POST.id, forumId: FORUM.id };
  const services = createForumServices(post);
  await renderApp({ services, user: LECTURER, path: `posts/${post.id}/edit` });
  await typeText('Title', 'Problem set 5');
  await pressControl('Save');
  const [{ body }] = services.server.getRequests(UPDATE_ROUTE);
  expect(body).toEqual({ assignment: { title: 'Problem set 5' } });
});

test('the post of another author does not open for editing', async () => {
  await renderApp({
    services: createForumServices(),
    user: STUDENT,
    path: `posts/${POST.id}/edit`,
  });
  expect(await screen.findByText('You can’t edit this post')).toBeOnTheScreen();
});

test('a link to a new assignment opens that kind before the class has loaded', async () => {
  const path = `forums/${FORUM.id}/compose?kind=assignment`;
  await renderApp({ services: createForumServices(), user: LECTURER, path });
  expect(screen.getByRole('radio', { name: 'Assignment' })).toBeChecked();
});

test('a draft opens beside the failure to load its forum', async () => {
  const services = await openComposer();
  await typeText('Text', 'Room 2');
  screen.unmount();
  for (const key of services.storage.entries.keys()) {
    if (key.includes('cache')) services.storage.entries.delete(key);
  }
  services.server.setResponse(FORUM_ROUTE, SERVER_FAILURE);
  await openComposer(services);
  expect(screen.getByText(/Couldn’t load the forum/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Room 2');
});

test('retrying a forum that failed to load adds the Assignment kind and keeps the text', async () => {
  const services = createForumServices();
  services.server.setResponse(FORUM_ROUTE, SERVER_FAILURE);
  await openComposer(services, LECTURER);
  await typeText('Text', 'Room 2');
  services.server.setResponse(FORUM_ROUTE, { body: FORUM });
  await pressControl('Retry');
  expect(screen.getByRole('radio', { name: 'Assignment' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Room 2');
});
