import { screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { buildAssignmentPost } from '../assignments/fixtures';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { STUDENT } from '../support/users';
import { buildPost } from './fixtures';
import { createForumServices, FEED_URL, FORUM, POST, setPostResponses } from './support';

const READ_ROUTE = `PUT /forums/${FORUM.id}/read`;

async function openFeed(services = createForumServices()) {
  await renderApp({ services, user: STUDENT, path: `forums/${FORUM.id}` });
  await screen.findByText('Mara Okafor');
  await advanceTime();
  return services.server;
}

test('the newest post shown is marked as read', async () => {
  const server = await openFeed(createForumServices({ ...POST, sequence: 7 }));
  expect(server.getRequests(READ_ROUTE).map(({ body }) => body)).toEqual([{ sequence: 7 }]);
});

test('a filtered feed marks nothing as read', async () => {
  const server = await openFeed();
  const newerPost = buildPost({ forumId: FORUM.id, sequence: 9, body: 'Newer post' });
  server.setResponse(`GET ${FEED_URL}`, createPageResponse([newerPost]));
  await pressControl('Info', 'radio');
  expect(screen.getByText('Newer post')).toBeOnTheScreen();
  expect(server.getRequests(READ_ROUTE)).toHaveLength(1);
});

test('long text is collapsed until "Show more" is pressed', async () => {
  await openFeed(createForumServices({ ...POST, body: `${'word '.repeat(100)}ending` }));
  expect(screen.queryByText(/ending/)).toBeNull();
  await pressControl('Show more');
  expect(screen.getByText(/ending/)).toBeOnTheScreen();
});

test('a post opens from the copy in the feed before its own response arrives', async () => {
  const server = await openFeed();
  server.setResponse(`GET /posts/${POST.id}/comments`, () => new Promise(() => {}));
  await pressControl('0 comments');
  expect(screen.getByText('Comments · 0')).toBeOnTheScreen();
});

test('the feed drops the part of a post that the server no longer sends', async () => {
  const { assignment, ...post } = {
    ...buildAssignmentPost({ title: 'Quiz 1' }),
    forumId: FORUM.id,
  };
  const server = await openFeed(createForumServices({ ...post, assignment }));
  setPostResponses(server, { ...post, body: '', deleted: true });
  await pressControl(/Quiz 1/);
  await pressControl('Back');
  expect(screen.getByText('Post removed')).toBeOnTheScreen();
  expect(screen.queryByText(/Quiz 1|\banswer/i)).toBeNull();
});

test('a member can neither edit nor delete the post of another', async () => {
  await openFeed();
  await pressControl('Post options');
  expect(screen.getByRole('menuitem', { name: /Share post/ })).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', { name: /Edit|Delete/ })).toBeNull();
});

test('a post that the owner deletes becomes "Post removed"', async () => {
  const ownedForum = { ...FORUM, membership: { ...FORUM.membership, role: 'owner' as const } };
  const server = await openFeed(createForumServices(POST, [], ownedForum));
  server.setResponse(`DELETE /posts/${POST.id}`, { body: { ...POST, body: '', deleted: true } });
  await pressControl('Post options');
  await pressControl('Delete post', 'menuitem');
  await pressControl('Delete');
  expect(await screen.findByText('Post removed')).toBeOnTheScreen();
  expect(screen.queryByText(POST.body)).toBeNull();
});

test.each([
  ['class', 1],
  ['discussion', 0],
] as const)('the feed of a %s has %d Assignment chips', async (type, expectedCount) => {
  await openFeed(createForumServices(POST, [], { ...FORUM, type }));
  expect(screen.queryAllByRole('radio', { name: 'Assignment' })).toHaveLength(expectedCount);
});
