import { keychainModule } from './nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychainTokenVault } from '../../../src/services/device/keychainTokenVault';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  const credentialsByService = new Map();
  keychainModule.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) =>
      credentialsByService.set(service, { username, password }),
  );
  keychainModule.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => credentialsByService.get(service) ?? false,
  );
  keychainModule.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
    credentialsByService.delete(service),
  );
  await keychainTokenVault.saveToken('secret');
});

test('reads back the saved token', async () => {
  expect(await keychainTokenVault.readToken()).toBe('secret');
});

test('has no token after deletion', async () => {
  await keychainTokenVault.deleteToken();
  expect(await keychainTokenVault.readToken()).toBeNull();
});

test('binds the token to this device', () => {
  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('ignores a token left by a previous installation', async () => {
  await AsyncStorage.clear();
  expect(await keychainTokenVault.readToken()).toBeNull();
});

test('has no token when the entry cannot be decrypted', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Decryption failed'));
  expect(await keychainTokenVault.readToken()).toBeNull();
});
