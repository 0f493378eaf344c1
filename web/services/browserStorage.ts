import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

const stateStore = createStore('quadside-state', 'state');

/** IndexedDB, because the offline cache can outgrow localStorage's 5 MB. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, stateStore)) ?? null,
  setItem: (key, value) => set(key, value, stateStore),
  removeItem: (key) => del(key, stateStore),
};
