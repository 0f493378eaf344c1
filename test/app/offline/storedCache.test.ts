import { baseApi } from '../../../src/store/api/baseApi';
import '../../../src/store/api/commentsApi';
import '../../../src/store/api/membershipsApi';
import { cachePost } from '../../../src/store/api/postsApi';
import { storedEndpoints } from '../../../src/store/cache/storedEndpoints';
import type { AppStore } from '../../../src/store/createAppStore';
import { saveDraft } from '../../../src/store/draftThunks';
import { sessionExpired } from '../../../src/store/sessionSlice';
import { signOut } from '../../../src/store/sessionThunks';
import type { FakeServices } from '../../fakes/fakeServices';
import { createErrorResponse, createPageResponse } from '../../fakes/scriptedServer';
import { buildComment, buildPost } from '../posts/fixtures';
import { createForumServices, FEED_URL, FORUM, POST } from '../posts/support';
import { createTestStore } from '../support/createTestStore';
import { STUDENT } from '../support/users';

const { endOwnMembership, getForum, getPost, listComments, listPosts } = baseApi.endpoints;
const FEED = { forumId: FORUM.id, filter: 'all' };
const COMMENT = buildComment(POST);
const DRAFT = { values: { body: 'Unsent post' }, clientId: 'client-1' };

function waitForWrites() {
  return jest.advanceTimersByTimeAsync(1_000);
}

function readStoredText({ storage }: FakeServices) {
  return [...storage.entries.values()].join();
}

function selectPost(store: AppStore, postId = POST.id) {
  return getPost.select(postId)(store.getState()).data;
}

async function createStoreWithPost() {
  const services = createForumServices(POST, [COMMENT]);
  const store = await createTestStore(services, STUDENT);
  await store.dispatch(listPosts.initiate(FEED, { subscribe: false }));
  await store.dispatch(getPost.initiate(POST.id, { subscribe: false }));
  await store.dispatch(listComments.initiate(POST.id, { subscribe: false }));
  await waitForWrites();
  expect(readStoredText(services)).toContain(POST.body);
  return { services, store };
}

test('drafts, the outbox and the newest posts survive reading 3,000 long posts', async () => {
  const body = '語'.repeat(5_000);
  const posts = Array.from({ length: 3_000 }, () => buildPost({ forumId: FORUM.id, body }));
  const services = createForumServices();
  services.server.setResponse(`GET ${FEED_URL}`, ({ params }) => {
    const start = Number(params.cursor);
    return createPageResponse(posts.slice(start, start + 20), String(start + 20));
  });
  const store = await createTestStore(services, STUDENT);
  await store.dispatch(saveDraft('outbox:1', DRAFT));

  for (let start = 0; start < posts.length; start += 20) {
    await store.dispatch(listPosts.initiate(FEED, { direction: 'forward' }));
    const openedPosts = posts
      .slice(start, start + 20)
      .map((post) => ({ endpointName: 'getPost', arg: post.id, value: post }));
    store.dispatch(baseApi.util.upsertQueryEntries(openedPosts));
    await waitForWrites();
  }
  await store.dispatch(saveDraft('compose:1', DRAFT));
  const restartedStore = await createTestStore(services);

  const state = restartedStore.getState();
  expect(state.drafts).toEqual({ 'outbox:1': DRAFT, 'compose:1': DRAFT });
  expect(listPosts.select(FEED)(state).data.pages[0].items).toEqual(posts.slice(0, 20));
  expect(selectPost(restartedStore, posts[2_999].id)).toEqual(posts[2_999]);
});

test('the budgets leave 2 MB of Android’s storage to drafts', () => {
  const budgets = Object.values(storedEndpoints).map((endpoint) => endpoint.maxKilobytes);

  expect(Math.max(...budgets)).toBeLessThan(2_000);
  expect(budgets.reduce((total, budget) => total + budget)).toBeLessThanOrEqual(4_096);
});

test('a draft that does not fit evicts the cache', async () => {
  const { services, store } = await createStoreWithPost();
  services.storage.limits.maxTotalBytes = services.storage.getTotalBytes();

  await store.dispatch(saveDraft('compose:1', DRAFT));

  expect((await createTestStore(services)).getState().drafts).toEqual({ 'compose:1': DRAFT });
});

test('a restored post stays readable however long it is unused', async () => {
  const { services } = await createStoreWithPost();
  const restartedStore = await createTestStore(services);

  await jest.advanceTimersByTimeAsync(60 * 60 * 1_000);

  expect(selectPost(restartedStore)).toEqual(POST);
});

test('a restored post is refetched even by a reader that accepts cached data', async () => {
  const { services } = await createStoreWithPost();
  services.server.setResponse(`GET /posts/${POST.id}`, { body: { ...POST, body: 'Edited' } });
  const restartedStore = await createTestStore(services);

  await restartedStore.dispatch(getPost.initiate(POST.id, { forceRefetch: false }));

  expect(selectPost(restartedStore).body).toBe('Edited');
});

test('the text and comments of a removed post leave the storage', async () => {
  const { services } = await createStoreWithPost();
  const restartedStore = await createTestStore(services);

  restartedStore.dispatch(cachePost({ ...POST, body: '', deleted: true }));
  await waitForWrites();

  expect(readStoredText(services)).not.toContain(POST.body);
  expect(readStoredText(services)).not.toContain(COMMENT.body);
});

test('a post that the server now refuses is not restored', async () => {
  const { services, store } = await createStoreWithPost();
  services.server.setResponse(`GET /posts/${POST.id}`, createErrorResponse(403, 'forbidden', 'No'));

  await store.dispatch(getPost.initiate(POST.id, { forceRefetch: true }));
  await waitForWrites();

  expect(selectPost(await createTestStore(services))).toBeUndefined();
});

test('a refused post is not stored again when its next request fails', async () => {
  const { services, store } = await createStoreWithPost();
  services.server.setResponse(`GET /posts/${POST.id}`, createErrorResponse(403, 'forbidden', 'No'));
  await store.dispatch(getPost.initiate(POST.id, { forceRefetch: true }));
  services.server.setOffline(true);

  await store.dispatch(getPost.initiate(POST.id, { forceRefetch: true }));
  await waitForWrites();

  expect(selectPost(await createTestStore(services))).toBeUndefined();
});

test('leaving a forum deletes its stored feed, posts and comments', async () => {
  const { services, store } = await createStoreWithPost();
  services.server.setResponse(`DELETE /forums/${FORUM.id}/members/${STUDENT.id}`, { status: 204 });

  await store.dispatch(endOwnMembership.initiate({ forumId: FORUM.id, userId: STUDENT.id }));
  await waitForWrites();

  expect(readStoredText(services)).not.toContain(POST.id);
});

test('a forum that the server now refuses takes its stored posts with it', async () => {
  const { services, store } = await createStoreWithPost();
  services.server.setResponse(`GET /forums/${FORUM.id}`, createErrorResponse(404, 'notFound', ''));

  await store.dispatch(getForum.initiate(FORUM.id));
  await waitForWrites();

  expect(readStoredText(services)).not.toContain(POST.id);
});

test('a new app version drops the cache and keeps the drafts', async () => {
  const { services, store } = await createStoreWithPost();
  await store.dispatch(saveDraft('compose:1', DRAFT));

  const updatedStore = await createTestStore({ ...services, appVersion: '2.0.0' });

  expect(readStoredText(services)).not.toContain(POST.body);
  expect(updatedStore.getState().drafts).toEqual({ 'compose:1': DRAFT });
});

test.each([
  ['a sign-out', signOut],
  ['a 401', sessionExpired],
])('%s deletes the cache and cancels its pending writes', async (_cause, endSession) => {
  const { services, store } = await createStoreWithPost();
  store.dispatch(cachePost({ ...POST, commentCount: 2 }));

  await store.dispatch(endSession());
  await waitForWrites();

  expect(readStoredText(services) + JSON.stringify(store.getState())).not.toContain(POST.id);
});
