import { discardDraft, reloadDraft, saveDraft } from '../../../src/store/draftThunks';
import { serverUrlChanged } from '../../../src/store/preferencesSlice';
import { sessionExpired } from '../../../src/store/sessionSlice';
import { signOut, startSession } from '../../../src/store/sessionThunks';
import { createLocalAttachment } from '../../../src/utils/draftAttachments';
import { createFakeServices } from '../../fakes/fakeServices';
import { createTestStore } from '../support/createTestStore';
import { LECTURER, STUDENT } from '../support/users';

const DRAFT = { values: { text: 'Unsent answer' }, clientId: 'client-1' };

async function createStoreWithDraft() {
  const services = createFakeServices();
  const store = await createTestStore(services, STUDENT);
  await store.dispatch(saveDraft('answer:1', DRAFT));
  return { services, store };
}

test('a draft returns when the same user signs in after a 401', async () => {
  const { store } = await createStoreWithDraft();
  store.dispatch(sessionExpired());

  await store.dispatch(startSession({ token: 'next', user: STUDENT }));

  expect(store.getState().drafts).toEqual({ 'answer:1': DRAFT });
});

test('another user does not get the draft', async () => {
  const { store } = await createStoreWithDraft();
  store.dispatch(sessionExpired());

  await store.dispatch(startSession({ token: 'next', user: LECTURER }));

  expect(store.getState().drafts).toEqual({});
});

test('the same user id on another server does not get the draft', async () => {
  const { store } = await createStoreWithDraft();
  store.dispatch(sessionExpired());
  store.dispatch(serverUrlChanged('https://other.example'));

  await store.dispatch(startSession({ token: 'next', user: STUDENT }));

  expect(store.getState().drafts).toEqual({});
});

test('signing out deletes drafts and their files', async () => {
  const { services, store } = await createStoreWithDraft();
  services.pickers.queueFiles([{ fileName: 'answer.pdf' }]);
  await services.pickers.pickFiles({ maxCount: 1 });

  await store.dispatch(signOut(STUDENT.id));

  expect([...services.storage.entries.keys()].join()).not.toContain('drafts');
  expect(services.localFiles.storedFiles.size).toBe(0);
});

test('another user’s sign-out keeps the draft of an expired session', async () => {
  const { store } = await createStoreWithDraft();
  store.dispatch(sessionExpired());
  await store.dispatch(startSession({ token: 'next', user: LECTURER }));

  await store.dispatch(signOut(LECTURER.id));

  await store.dispatch(startSession({ token: 'last', user: STUDENT }));
  expect(store.getState().drafts).toEqual({ 'answer:1': DRAFT });
});

test('another user’s sign-out keeps only the files of an expired session', async () => {
  const services = createFakeServices();
  const store = await createTestStore(services, STUDENT);
  const saveDraftWithFile = (id: string) => {
    const file = { id, fileName: 'answer.pdf', mimeType: 'application/pdf', sizeBytes: 1 };
    services.localFiles.storedFiles.set(id, file);
    const values = { attachments: [createLocalAttachment(file, id)] };
    return store.dispatch(saveDraft('answer:1', { ...DRAFT, values }));
  };
  await saveDraftWithFile('student-file');
  store.dispatch(sessionExpired());
  await store.dispatch(startSession({ token: 'next', user: LECTURER }));
  await saveDraftWithFile('lecturer-file');

  await store.dispatch(signOut(LECTURER.id));

  expect([...services.localFiles.storedFiles.keys()]).toEqual(['student-file']);
});

test('a save that comes after sign-out stores nothing', async () => {
  const { services, store } = await createStoreWithDraft();
  await store.dispatch(signOut(STUDENT.id));

  await store.dispatch(saveDraft('answer:1', DRAFT));

  expect([...services.storage.entries.values()].join()).not.toContain('Unsent answer');
});

test('a discarded draft does not return after a restart', async () => {
  const { services, store } = await createStoreWithDraft();

  await store.dispatch(discardDraft('answer:1'));

  expect((await createTestStore(services)).getState().drafts).toEqual({});
});

test('two browser tabs keep each other’s drafts', async () => {
  const services = createFakeServices();
  const firstTab = await createTestStore(services, STUDENT);
  const secondTab = await createTestStore(services);

  await firstTab.dispatch(saveDraft('answer:1', DRAFT));
  await secondTab.dispatch(saveDraft('answer:2', DRAFT));

  const { drafts } = (await createTestStore(services)).getState();
  expect(Object.keys(drafts)).toEqual(['answer:1', 'answer:2']);
});

test('a corrupt draft does not affect the others', async () => {
  const { services, store } = await createStoreWithDraft();
  await store.dispatch(saveDraft('answer:2', DRAFT));
  const storageKey = [...services.storage.entries.keys()].find((key) => key.endsWith('answer:1'));
  services.storage.entries.set(storageKey!, '{"values":');

  expect((await createTestStore(services)).getState().drafts).toEqual({ 'answer:2': DRAFT });
});

test('a draft that storage fails to read does not end the session', async () => {
  const { services, store } = await createStoreWithDraft();
  await store.dispatch(saveDraft('answer:2', DRAFT));
  const { getItem } = services.storage;
  services.storage.getItem = (key) =>
    key.endsWith('answer:1') ? Promise.reject(new Error('NotReadableError')) : getItem(key);

  expect((await createTestStore(services)).getState().drafts).toEqual({ 'answer:2': DRAFT });
});

describe('a reload that another tab causes', () => {
  function findDraftStorageKey({ storage }) {
    return [...storage.entries.keys()].find((key) => key.endsWith('answer:1'));
  }

  test('keeps text that is typed during its read', async () => {
    const { services, store } = await createStoreWithDraft();
    const editedDraft = { ...DRAFT, values: { text: 'Unsent answer, continued' } };

    await Promise.all([
      store.dispatch(reloadDraft(findDraftStorageKey(services))),
      store.dispatch(saveDraft('answer:1', editedDraft)),
    ]);

    expect(store.getState().drafts).toEqual({ 'answer:1': editedDraft });
  });

  test('applies the latest draft when it overlaps an earlier reload', async () => {
    const { services, store } = await createStoreWithDraft();
    const storageKey = findDraftStorageKey(services);
    const latestDraft = { ...DRAFT, values: { text: 'Second edit' } };
    services.storage.entries.set(storageKey, JSON.stringify(latestDraft));
    jest
      .spyOn(services.storage, 'getItem')
      .mockResolvedValueOnce(JSON.stringify({ ...DRAFT, values: { text: 'First edit' } }));

    await Promise.all([
      store.dispatch(reloadDraft(storageKey)),
      store.dispatch(reloadDraft(storageKey)),
    ]);

    expect(store.getState().drafts).toEqual({ 'answer:1': latestDraft });
  });
});
