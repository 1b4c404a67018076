import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecureStorage} from '../device/secureStorage';

const SERVICE = 'app.trenchlog.session';

// The iOS keychain outlives an uninstall, and this marker does not. Without it,
// whoever reinstalls the app would be signed in as its previous user.
const installationStorage = createAsyncStorage('installation');
const MARKER_KEY = 'ownsKeychainEntry';
const hasMarker = async () =>
  (await installationStorage.getItem(MARKER_KEY)) !== null;

export const secureStorage: SecureStorage = {
  async readSecret() {
    if (!(await hasMarker())) {
      return null;
    }
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword('session', secret, {
      service: SERVICE,
      // Uploads go on after the phone is locked, and a backup must not carry the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain rejected the write for service ${SERVICE}`);
    }
    if (!(await hasMarker())) {
      await installationStorage.setItem(MARKER_KEY, 'true');
    }
  },
  async deleteSecret() {
    await resetGenericPassword({service: SERVICE});
  },
};
