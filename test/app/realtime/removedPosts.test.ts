import type { FeedFilter, Post } from '@quadside/rules/posts/types';
import { forumsApi } from '../../../src/store/api/forumsApi';
import { flattenPages } from '../../../src/store/api/pagination';
import { postsApi } from '../../../src/store/api/postsApi';
import { mergeLatestPosts } from '../../../src/store/realtime/mergeLatestPosts';
import { startRealtime } from '../../../src/store/realtime/startRealtime';
import { createPageResponse } from '../../fakes/scriptedServer';
import { runPendingWork } from '../messages/fakeChat';
import { buildPost } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM } from '../posts/support';
import { createTestStore } from '../support/createTestStore';
import { STUDENT } from '../support/users';

const FEED_ROUTE = `GET ${FEED_URL}`;
const attachments = [
  { id: 'file-1', fileName: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 },
];
const OLDER_POST = buildPost({ forumId: FORUM.id, attachments });
const POST = buildPost({ forumId: FORUM.id, sequence: 2, body: 'Exam solutions', attachments });
const NEWER_POST = buildPost({ forumId: FORUM.id, sequence: 3, attachments });
const REMOVED_POST = { ...POST, body: '', attachments: [], deleted: true };

async function loadFeed(filter: FeedFilter, posts = [POST]) {
  const services = createForumServices(POST);
  const feedKey = { forumId: FORUM.id, filter };
  services.server.setResponse(FEED_ROUTE, createPageResponse(posts));
  const store = await createTestStore(services, STUDENT);
  startRealtime(store);
  const feedQuery = store.dispatch(postsApi.endpoints.listPosts.initiate(feedKey));
  await runPendingWork();
  const selectFeed = postsApi.endpoints.listPosts.select(feedKey);
  return {
    ...services,
    setPages: (firstPosts: Post[], secondPosts: Post[]) =>
      services.server.setResponse(FEED_ROUTE, ({ params }) =>
        params.cursor ? createPageResponse(secondPosts) : createPageResponse(firstPosts, 'cursor'),
      ),
    getStoredData: () => [...services.storage.entries.values()].join(),
    loadForums: () =>
      store.dispatch(forumsApi.endpoints.listForums.initiate(undefined, { forceRefetch: true })),
    refetchFeed: feedQuery.refetch,
    loadPost: () => store.dispatch(postsApi.endpoints.getPost.initiate(POST.id)),
    catchUp: () => store.dispatch(mergeLatestPosts(feedKey, posts[0]!.sequence)),
    emitRemoval: () =>
      services.socketClient.emit('post:removed', { post: REMOVED_POST, latestPostPreview: null }),
    getFeedPosts: () => flattenPages(selectFeed(store.getState()).data),
  };
}

test('a catch-up response that predates a removal does not restore the post', async () => {
  const client = await loadFeed('all');
  const respond = client.server.deferResponse(FEED_ROUTE);

  client.catchUp();
  client.emitRemoval();
  respond(createPageResponse([POST]));
  await runPendingWork();

  expect(client.getFeedPosts()).toEqual([REMOVED_POST]);
});

test('a post response that predates its removal does not restore it in the feed', async () => {
  const client = await loadFeed('all');
  const respond = client.server.deferResponse(`GET /posts/${POST.id}`);

  client.loadPost();
  client.emitRemoval();
  respond({ body: POST });
  await runPendingWork();

  expect(client.getFeedPosts()).toEqual([REMOVED_POST]);
});

test('catching up drops a removed post from the Files feed, and keeps later pages', async () => {
  const oldestPost = { ...OLDER_POST, id: 'oldest-post', sequence: 0 };
  const client = await loadFeed('files', [POST, OLDER_POST, oldestPost]);
  client.setPages([OLDER_POST], [oldestPost]);

  client.catchUp();
  await runPendingWork();

  expect(client.getFeedPosts()).toEqual([OLDER_POST, oldestPost]);
});

test.each([
  ['all', [REMOVED_POST, OLDER_POST]],
  ['files', [OLDER_POST]],
])(
  'catching up applies a removal beyond the first page of the %s feed',
  async (filter, olderPosts) => {
    const client = await loadFeed(filter, [NEWER_POST, POST, OLDER_POST]);
    client.setPages([NEWER_POST], olderPosts);

    client.catchUp();
    await runPendingWork();

    expect(client.getFeedPosts()).toEqual([NEWER_POST, ...olderPosts]);
    expect(client.getStoredData()).not.toContain(POST.body);
  },
);

test('catching up keeps a post that is newer than the response', async () => {
  const client = await loadFeed('files');
  const respond = client.server.deferResponse(FEED_ROUTE);

  client.catchUp();
  client.socketClient.emit('post:created', { post: NEWER_POST, forumName: FORUM.name });
  respond(createPageResponse([POST]));
  await runPendingWork();

  expect(client.getFeedPosts()).toEqual([NEWER_POST, POST]);
});

test.each(['catchUp', 'refetchFeed'] as const)(
  'a removal that %s discovers also erases the stored copy of the opened post',
  async (operation) => {
    const client = await loadFeed('all');
    client.loadPost();
    await runPendingWork();
    expect(client.getStoredData()).toContain(POST.body);

    client.server.setResponse(FEED_ROUTE, createPageResponse([REMOVED_POST]));
    client[operation]();
    await runPendingWork();

    expect(client.getStoredData()).not.toContain(POST.body);
  },
);

test.each([
  ['is erased once the complete list of forums omits it', null, false],
  ['is kept while it may be on a later page of the list', 'cursor', true],
])('the stored feed of a forum %s', async (_description, nextCursor, isStored) => {
  const client = await loadFeed('all');
  client.server.setResponse('GET /forums', createPageResponse([FORUM]));
  await client.loadForums();

  client.server.setResponse('GET /forums', createPageResponse([], nextCursor));
  await client.loadForums();
  await runPendingWork();

  expect(client.getStoredData().includes(POST.body)).toBe(isStored);
});
