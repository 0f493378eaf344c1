import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

const stateStore = createStore('quadside-state', 'state');

/** Carries each changed key to the other tabs, since IndexedDB has no change events. */
export const storageChannel = new BroadcastChannel('quadside-state');

/** IndexedDB, because the offline cache can outgrow localStorage's 5 MB. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(stateStore),
  getItem: async (key) => (await get<string>(key, stateStore)) ?? null,
  async setItem(key, value) {
    await set(key, value, stateStore);
    storageChannel.postMessage(key);
  },
  async removeItem(key) {
    await del(key, stateStore);
    storageChannel.postMessage(key);
  },
};
