import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenVault } from '../tokenVault';

const SERVICE = 'app.quadside.token';

// The iOS keychain survives an uninstall, but the server address in AsyncStorage does not. Without
// this marker, a new installation could send the old token to a different server.
const INSTALLATION_MARKER_KEY = 'quadside.hasSavedToken';

export const keychainTokenVault: TokenVault = {
  async readToken() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) return null;
    // Android rejects once its keystore key is invalidated. Signing in again replaces the entry.
    const credentials = await getGenericPassword({ service: SERVICE }).catch(() => null);
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    await setGenericPassword('bearer', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
