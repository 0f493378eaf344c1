// Mocks of the native side of each library. Import this file before the code under test.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'quadside-device-'));
export const documentDirectory = path.join(rootDirectory, 'documents');
export const cacheDirectory = path.join(rootDirectory, 'cache');

/** The bytes that Android's content resolver delivers for each `content://` URI. */
export const contentByUri = new Map<string, Buffer>();

export const fileSystemModule = {
  getConstants: () => ({
    DocumentDirectoryPath: documentDirectory,
    CachesDirectoryPath: cacheDirectory,
  }),
  exists: async (filePath) => fs.existsSync(filePath),
  stat: async (filePath) => ({ size: fs.statSync(filePath).size }),
  readDir: async (directory) => fs.readdirSync(directory).map((name) => ({ name })),
  read: async (filePath, length, position) =>
    fs.readFileSync(filePath).toString('base64', position, position + length),
  hash: async (filePath, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  unlink: jest.fn(async (filePath) => fs.rmSync(filePath, { recursive: true })),
  mkdir: jest.fn(async (directory) => fs.mkdirSync(directory, { recursive: true })),
  copyFile: jest.fn(async (source, destination) =>
    fs.writeFileSync(destination, contentByUri.get(source) ?? fs.readFileSync(source)),
  ),
  downloadFile: jest.fn(),
  onDownloadResumable: jest.fn((_listener) => ({ remove() {} })),
};

export const documentPickerModule = {
  pick: jest.fn(),
  saveDocument: jest.fn(async (options) => options),
  writeDocuments: jest.fn(),
};

export const imagePickerModule = { launchImageLibrary: jest.fn() };

export const keychainModule = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};

Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  RNDocumentPicker: documentPickerModule,
  ImagePicker: imagePickerModule,
  RNKeychainManager: keychainModule,
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
});

export const CANCELLATION_ERROR = Object.assign(new Error('user canceled the document picker'), {
  code: 'OPERATION_CANCELED',
});

/** Writes a file to the cache directory and returns its percent-encoded URI. */
export function writeCacheFile(fileName: string, content: string | Buffer) {
  const filePath = path.join(cacheDirectory, fileName);
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function listFiles(directory: string) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

beforeEach(() => {
  jest.clearAllMocks();
  contentByUri.clear();
  fs.mkdirSync(documentDirectory, { recursive: true });
  fs.mkdirSync(cacheDirectory, { recursive: true });
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
