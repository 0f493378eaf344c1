import { randomUUID } from 'node:crypto';
import type { AppServices } from '../../src/services/appServices';
import { createHttpClient } from '../../src/services/httpClient';
import { FakeDateTimeInput, FakeImage } from './fakeComponents';
import { createFakeDownloads, createFakeLocalFiles, createFakePickers } from './fakeFiles';
import { createFakeSocketClient } from './fakeSocketClient';
import { createMemoryStorage } from './fakeStorage';
import { createRecordingNotifier } from './recordingNotifier';
import { createScriptedServer } from './scriptedServer';

function createMemoryTokenVault() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async saveToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitChange: (isConnected: boolean) => listeners.forEach((listener) => listener(isConnected)),
  };
}

/** In-memory services, plus the scripted `server` that their real HTTP client talks to. */
export function createFakeServices() {
  const server = createScriptedServer();
  const localFiles = createFakeLocalFiles();
  const services = {
    httpClient: createHttpClient(server.adapter),
    socketClient: createFakeSocketClient(),
    tokenVault: createMemoryTokenVault(),
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    createUuid: () => randomUUID(),
    getPreferredLocales: () => ['en-GB'],
    pickers: createFakePickers(localFiles.storedFiles),
    localFiles,
    downloads: createFakeDownloads(),
    sharing: { shareLink: jest.fn().mockResolvedValue('sheetOpened') },
    copyToClipboard: jest.fn().mockResolvedValue(true),
    images: { Image: FakeImage, clearCache: jest.fn(async () => {}) },
    notifier: createRecordingNotifier(),
    DateTimeInput: FakeDateTimeInput,
    defaultServerUrl: 'https://campus.example' as string | null,
    canChangeServer: true as boolean,
    appVersion: '1.0.0',
  } satisfies AppServices;
  return { ...services, server };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
